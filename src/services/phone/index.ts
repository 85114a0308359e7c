import { getTimeZone } from 'react-native-localize';
import type { Services } from '..';
import { createClock } from '../clock';
import { createAppleSignIn } from './appleSignIn';
import { backend } from './backend';
import { deviceLock } from './deviceLock';
import { createFiles } from './files';
import { haptics } from './haptics';
import { createHealth } from './health';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { readLocale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createRecorder } from './recorder';
import { createSpeaker } from './speaker';
import { splash } from './splash';
import { storage } from './storage';
import { systemUi } from './systemUi';
import { createUtcOffset } from './utcOffset';

const clock = createClock(() => new Date(), createUtcOffset(getTimeZone));

/** Call once, at launch: it also deletes the files that an earlier run left in the cache. */
export const createPhoneServices = (): Services => ({
  backend,
  storage,
  keychain,
  clock,
  locale: readLocale(),
  network: createNetwork(),
  lifecycle,
  links,
  haptics,
  recorder: createRecorder(),
  speaker: createSpeaker(),
  files: createFiles(),
  notifications: createNotifications(),
  deviceLock,
  splash,
  systemUi,
  appleSignIn: createAppleSignIn(),
  health: createHealth(clock),
});
