import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'app.tidewren.session';

export const keychain: Keychain = {
  async readToken() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },

  async saveToken(token) {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
