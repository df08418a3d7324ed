export interface Network {
  /** Reports the current state as soon as it is known, then every change. Makes no request. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
