export interface Recording {
  /** Adds the audio to an upload. */
  attachTo(form: FormData, field: string): void;
  /** Deletes the audio from the phone. */
  discard(): Promise<void>;
}

export interface Recorder {
  /** Asks the user the first time. False when the microphone is not allowed. */
  requestPermission(): Promise<boolean>;
  /** `onLevel` gets the loudness, from 0 (silence) to 1, about ten times a second. */
  start(onLevel: (level: number) => void): Promise<void>;
  /** Leaves no audio behind when it rejects. */
  stop(): Promise<Recording>;
}
