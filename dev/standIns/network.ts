import { createStore } from 'zustand/vanilla';
import type { Network } from '../../src/services/network';

export interface SwitchableNetwork extends Network {
  isOnline(): boolean;
  setOnline(online: boolean): void;
}

/** Starts online. */
export function switchableNetwork(): SwitchableNetwork {
  const online = createStore<boolean>(() => true);
  return {
    isOnline: online.getState,
    setOnline: online.setState,
    watch(onChange) {
      onChange(online.getState());
      return online.subscribe(now => onChange(now));
    },
  };
}
