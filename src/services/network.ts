export interface Network {
  /** Calls back with the current state, then on each change. Returns how to stop. */
  watch(onChange: (online: boolean) => void): () => void;
}
