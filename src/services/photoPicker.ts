/** Each URI is a temporary copy that can hold EXIF data, and the caller deletes it. */
export interface PhotoPicker {
  /** Opens the system's photo picker, which needs no permission. null if the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** The photo that was picked while Android had destroyed the activity. It is returned once. */
  getPendingPhoto(): Promise<string | null>;
}
