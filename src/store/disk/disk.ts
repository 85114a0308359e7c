import { chunk } from 'es-toolkit/array';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../services/storage';
import { oneAtATime } from '../oneAtATime';
import { backoffAfter, type Cancel, type Timer } from '../timer';

/** Each key of a call is a query variable, and SQLite before Android 12 allows 999. */
const KEYS_PER_CALL = 900;

/** No call both sets and removes, so a row is emptied along with the others, then removed. */
const REMOVED = '';

type Row = [key: string, text: string];

export type Disk = ReturnType<typeof createDisk>;

/**
 * Rows written in the same tick are stored in one transaction. Transactions are stored in order,
 * and one that fails is kept and tried again, so the disk always holds a state that the app was in.
 */
export function createDisk(storage: KeyValueStorage, timer: Timer) {
  const health = createStore(() => ({ failures: 0 }));
  const inTurn = oneAtATime();
  const thisTick = new Map<string, string>();
  let transactions: Row[][] = [];
  let cancelRetry: Cancel | undefined;

  async function commit(rows: Row[]) {
    await storage.setMany(Object.fromEntries(rows));
    const removed = rows.filter(([, text]) => text === REMOVED).map(([key]) => key);
    if (removed.length > 0) {
      await storage.removeMany(removed);
    }
  }

  async function commitAll(): Promise<boolean> {
    cancelRetry?.();
    try {
      while (transactions[0]) {
        await commit(transactions[0]);
        transactions.shift();
      }
    } catch {
      const failures = health.getState().failures + 1;
      cancelRetry = timer.after(backoffAfter(failures), flush);
      health.setState({ failures });
      return false;
    }
    health.setState({ failures: 0 });
    return true;
  }

  /** Resolves with whether everything written so far is stored. */
  function flush(): Promise<boolean> {
    transactions.push(...chunk([...thisTick], KEYS_PER_CALL));
    thisTick.clear();
    return inTurn(commitAll);
  }

  function write(key: string, text: string) {
    if (thisTick.size === 0) {
      void Promise.resolve().then(flush);
    }
    thisTick.set(key, text);
  }

  async function keysInChunks(matches: (key: string) => boolean) {
    return chunk((await storage.getAllKeys()).filter(matches), KEYS_PER_CALL);
  }

  async function read(prefix: string) {
    const rows = new Map<string, string>();
    for (const keys of await keysInChunks(key => key.startsWith(prefix))) {
      for (const [key, text] of Object.entries(await storage.getMany(keys))) {
        if (text !== null && text !== REMOVED) {
          rows.set(key.slice(prefix.length), text);
        }
      }
    }
    return rows;
  }

  async function erase(matches: (key: string) => boolean) {
    transactions = transactions
      .map(rows => rows.filter(([key]) => !matches(key)))
      .filter(rows => rows.length > 0);
    for (const keys of await keysInChunks(matches)) {
      await storage.removeMany(keys);
    }
  }

  return {
    health,
    flush,
    write,
    remove: (key: string) => write(key, REMOVED),
    /** The rows under a prefix, by the rest of their key. */
    read: (prefix: string) => inTurn(() => read(prefix)),
    /** Works on a full disk too, and drops what was still waiting to be stored under these keys. */
    erase(matches: (key: string) => boolean) {
      void flush();
      return inTurn(() => erase(matches));
    },
    async stop() {
      await flush();
      cancelRetry?.();
    },
  };
}
