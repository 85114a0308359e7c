import { noop } from 'es-toolkit/function';
import type { Services } from '../../src/services';
import { scriptedDeviceLock } from './deviceLock';
import { memoryFiles } from './files';
import { recordingHaptics } from './haptics';
import { fixedHealth } from './health';
import { memoryKeychain } from './keychain';
import { switchableLifecycle } from './lifecycle';
import { recordingLinks } from './links';
import { switchableNetwork } from './network';
import { memoryNotifications } from './notifications';
import { scriptedRecorder } from './recorder';
import { silentSpeaker } from './speaker';
import { memoryStorage } from './storage';

/** A phone in memory. Whoever uses it adds the backend and the clock. */
export const createStandIns = () =>
  ({
    appleSignIn: null,
    deviceLock: scriptedDeviceLock(),
    files: memoryFiles(),
    haptics: recordingHaptics(),
    health: fixedHealth(),
    keychain: memoryKeychain(),
    lifecycle: switchableLifecycle(),
    links: recordingLinks(),
    locale: { languageTag: 'en-GB', region: 'GB', firstWeekday: 1 },
    network: switchableNetwork(),
    notifications: memoryNotifications(),
    recorder: scriptedRecorder(),
    speaker: silentSpeaker(),
    splash: { hide: noop },
    storage: memoryStorage(),
    systemUi: { setAppearance: noop, setNavigationBar: noop, focusScreenReader: noop },
  }) satisfies Omit<Services, 'backend' | 'clock'>;
