export interface ConnectivityPort {
  /** Calls `onChange` with the current state, and again whenever it changes. */
  watchOnline(onChange: (isOnline: boolean) => void): () => void;
}
