export interface Links {
  /** The link that launched the app, if one did. */
  initialUrl(): Promise<string | null>;
  /** Calls back with links that arrive while the app runs. Returns how to stop. */
  watch(onUrl: (url: string) => void): () => void;
  /** Opens a web page or the dialler. Rejects when the phone cannot. */
  open(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
