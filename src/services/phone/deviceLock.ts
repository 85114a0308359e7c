import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { DeviceLock } from '../deviceLock';
import TaskSwitcher from './specs/NativeTaskSwitcher';

const service = 'app.tidewren.lock';

const ownerOnly = (prompt: string) => ({
  service,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  authenticationPrompt: { title: prompt },
});

async function removeSecret() {
  await resetGenericPassword({ service });
}

/** The secret's value means nothing; being allowed to read it is the proof. */
async function renewSecret(prompt: string) {
  await removeSecret();
  await setGenericPassword('owner', 'confirmed', {
    ...ownerOnly(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    // Left to choose, the library stores it unguarded on an Android phone with no passcode.
    storage: STORAGE_TYPE.AES_GCM,
  });
}

export const deviceLock: DeviceLock = {
  isAvailable: isPasscodeAuthAvailable,
  enable: renewSecret,
  disable: removeSecret,

  async unlock(prompt) {
    try {
      // A phone destroys the secret when its passcode is turned off, which would lock its owner
      // out for good. With a new secret each time, setting a passcode again is enough.
      await renewSecret(prompt);
      return Boolean(await getGenericPassword(ownerOnly(prompt)));
    } catch {
      return false;
    }
  },

  hideInTaskSwitcher: hidden => TaskSwitcher?.setHidden(hidden),
};
