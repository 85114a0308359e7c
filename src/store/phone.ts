import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import type { DeviceState } from './device';
import type { Disk } from './disk/disk';
import type { Timer } from './timer';

export type StoreServices = Pick<
  Services,
  'backend' | 'storage' | 'keychain' | 'clock' | 'network' | 'lifecycle'
>;

/** What is the same for every account on this phone. */
export interface Phone extends StoreServices {
  timer: Timer;
  disk: Disk;
  device: StoreApi<DeviceState>;
}
