import type { DeviceLock } from '../../src/services/deviceLock';

export interface ScriptedDeviceLock extends DeviceLock {
  hasPasscode: boolean;
  recognisesOwner: boolean;
  isEnabled: boolean;
  isHiddenInTaskSwitcher: boolean;
}

export function scriptedDeviceLock(): ScriptedDeviceLock {
  const lock: ScriptedDeviceLock = {
    hasPasscode: true,
    recognisesOwner: true,
    isEnabled: false,
    isHiddenInTaskSwitcher: false,
    isAvailable: async () => lock.hasPasscode,
    unlock: async () => lock.recognisesOwner,
    async enable() {
      lock.isEnabled = true;
    },
    async disable() {
      lock.isEnabled = false;
    },
    hideInTaskSwitcher(hidden) {
      lock.isHiddenInTaskSwitcher = hidden;
    },
  };
  return lock;
}
