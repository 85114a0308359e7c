import { createStore } from 'zustand/vanilla';
import type { AppActivity, Lifecycle } from '../../src/services/lifecycle';

export interface SwitchableLifecycle extends Lifecycle {
  setActivity(activity: AppActivity): void;
}

/** Starts active. As on a phone, only a change is reported. */
export function switchableLifecycle(): SwitchableLifecycle {
  const activity = createStore<AppActivity>(() => 'active');
  return {
    setActivity: activity.setState,
    watch: onChange => activity.subscribe(now => onChange(now)),
  };
}
