/** The phone's own voice. */
export interface Speaker {
  /** Replaces whatever is being said. Resolves when the speech ends or is stopped. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
