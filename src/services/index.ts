import type { AxiosInstance } from 'axios';
import type { AppleSignIn } from './appleSignIn';
import type { Clock } from './clock';
import type { DeviceLock } from './deviceLock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { HealthSource } from './health';
import type { Keychain } from './keychain';
import type { Lifecycle } from './lifecycle';
import type { Links } from './links';
import type { Locale } from './locale';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Recorder } from './recorder';
import type { Speaker } from './speaker';
import type { Splash } from './splash';
import type { KeyValueStorage } from './storage';
import type { SystemUi } from './systemUi';

/** Everything outside the app's own code. `phone/` holds the real ones. */
export interface Services {
  /** An HTTP client that points at the Tidewren server. */
  backend: AxiosInstance;
  storage: KeyValueStorage;
  keychain: Keychain;
  clock: Clock;
  locale: Locale;
  network: Network;
  lifecycle: Lifecycle;
  links: Links;
  haptics: Haptics;
  recorder: Recorder;
  speaker: Speaker;
  files: Files;
  notifications: Notifications;
  deviceLock: DeviceLock;
  splash: Splash;
  systemUi: SystemUi;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  /** Null on Android. */
  health: HealthSource | null;
}
