import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDevice, type DeviceState } from './device';
import { createDisk } from './disk/disk';
import { openFolder } from './disk/folder';
import { claimFormat } from './disk/format';
import { keepSaved } from './disk/persisted';
import { oneAtATime } from './oneAtATime';
import type { StoreServices } from './phone';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferences';
import { NO_SESSION, savedSessionSchema } from './session/savedSession';
import { createSession, type SessionState } from './session/sessionStore';
import { systemTimer, type Timer } from './timer';

export interface Stores {
  session: StoreApi<SessionState>;
  device: StoreApi<DeviceState>;
  preferences: StoreApi<Preferences>;
  /** Loads what the phone holds. It never waits for the network, and never rejects. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createStores(services: StoreServices, timer: Timer = systemTimer): Stores {
  const disk = createDisk(services.storage, timer);
  const device = createDevice(services, timer);
  const preferences = createStore(() => DEFAULT_PREFERENCES);
  const savedSession = createStore(() => NO_SESSION);
  const session = createSession({ ...services, timer, disk, device: device.store }, savedSession);
  const inTurn = oneAtATime();
  let isPhoneLoaded = false;

  async function load() {
    if (!(await claimFormat(disk))) {
      session.store.setState({ status: 'unreadable', unreadableBecause: 'newerFormat' });
      return;
    }
    if (!isPhoneLoaded) {
      const folder = await openFolder(disk, 'phone/');
      keepSaved(preferences, folder, 'preferences', preferencesSchema);
      keepSaved(savedSession, folder, 'session', savedSessionSchema);
      isPhoneLoaded = true;
    }
    await session.restore();
  }

  async function start() {
    device.start();
    try {
      await load();
    } catch {
      session.store.setState({ status: 'unreadable', unreadableBecause: 'readFailed' });
    }
  }

  async function stop() {
    device.stop();
    await session.stop();
    await disk.stop();
  }

  return {
    session: session.store,
    device: device.store,
    preferences,
    start: () => inTurn(start),
    stop: () => inTurn(stop),
  };
}
