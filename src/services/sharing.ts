export type SharedFileType = 'csv' | 'pdf' | 'zip';

export interface Sharing {
  /** Opens the share sheet. Resolves alike whether the user sent the file or cancelled. */
  shareFile(cachePath: string, type: SharedFileType): Promise<void>;
}
