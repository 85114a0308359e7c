import type { Keychain } from '../../src/services/keychain';

export function memoryKeychain(): Keychain {
  let saved: string | null = null;
  return {
    readToken: async () => saved,
    async saveToken(token) {
      saved = token;
    },
    async clearToken() {
      saved = null;
    },
  };
}
