/** Inactive is on screen but not in use: in the task switcher, or under a system prompt. */
export type AppActivity = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  /** Calls back on each change. Returns how to stop. */
  watch(onChange: (activity: AppActivity) => void): () => void;
}
