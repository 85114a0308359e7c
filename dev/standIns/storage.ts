import type { KeyValueStorage } from '../../src/services/storage';

// The limits of SQLite on the oldest Android that the app runs on.
const MOST_KEYS_PER_CALL = 999;
const LARGEST_ROW_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  /** What is stored, to look at or to damage. */
  rows: Map<string, string>;
  /** Cuts short each row whose key holds this text, so that it cannot be read. */
  damage(keyPart: string): void;
  /** A full disk refuses to set rows, but still reads and removes them. */
  setFull(full: boolean): void;
  /** A broken disk refuses every call. */
  setBroken(broken: boolean): void;
}

export function memoryStorage(): MemoryStorage {
  const rows = new Map<string, string>();
  let isFull = false;
  let isBroken = false;

  function check(keys: string[]) {
    if (isBroken) {
      throw new Error('disk I/O error');
    }
    if (keys.length > MOST_KEYS_PER_CALL) {
      throw new Error('too many SQL variables');
    }
  }

  return {
    rows,
    damage(keyPart) {
      [...rows]
        .filter(([key]) => key.includes(keyPart))
        .forEach(([key, text]) => rows.set(key, text.slice(0, -1)));
    },
    setFull(full) {
      isFull = full;
    },
    setBroken(broken) {
      isBroken = broken;
    },
    async getAllKeys() {
      check([]);
      return [...rows.keys()];
    },
    async getMany(keys) {
      check(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    async setMany(entries) {
      check(Object.keys(entries));
      if (isFull) {
        throw new Error('database or disk is full');
      }
      if (
        Object.values(entries).some(
          text => new TextEncoder().encode(text).length > LARGEST_ROW_BYTES,
        )
      ) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      Object.entries(entries).forEach(([key, text]) => rows.set(key, text));
    },
    async removeMany(keys) {
      check(keys);
      keys.forEach(key => rows.delete(key));
    },
  };
}
