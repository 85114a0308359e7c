import type { Keychain } from '../../../src/services/keychain';

const KEY = 'token';

export const browserKeychain: Keychain = {
  readToken: async () => localStorage.getItem(KEY),
  saveToken: async token => localStorage.setItem(KEY, token),
  clearToken: async () => localStorage.removeItem(KEY),
};
