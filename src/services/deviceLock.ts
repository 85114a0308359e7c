/** The phone's own biometrics or passcode. */
export interface DeviceLock {
  /** False when the phone has no passcode, and on Android 10 or older. */
  isAvailable(): Promise<boolean>;
  /** Stores the secret that `unlock` reads. The phone may ask the user to confirm. */
  enable(prompt: string): Promise<void>;
  disable(): Promise<void>;
  /** True only when the phone confirmed its owner; an error counts as false. */
  unlock(prompt: string): Promise<boolean>;
  /** Android takes its task-switcher picture before the app can draw a cover, so it is told ahead. */
  hideInTaskSwitcher(hidden: boolean): void;
}
