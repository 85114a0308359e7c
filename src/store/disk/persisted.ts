import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Folder } from './folder';

const STATE = 'state/';

/** Fills a store from its row, and saves each later change. */
export function keepSaved<State>(
  store: StoreApi<State>,
  folder: Folder,
  name: string,
  schema: ZodType<State>,
) {
  const saved = folder.read(name, schema);
  if (saved !== undefined) {
    store.setState(saved, true);
  }
  store.subscribe(state => folder.write(name, state));
}

/** Small stores for what stays on this phone. */
export function persistedStores(folder: Folder) {
  const stores = new Map<string, unknown>();

  return {
    /** The same name gives the same store. `setState` merges, so keep a list inside an object. */
    persisted<State>(
      name: string,
      schema: ZodType<State>,
      initial: NoInfer<State>,
    ): StoreApi<State> {
      if (!stores.has(name)) {
        const store = createStore<State>(() => initial);
        keepSaved(store, folder, STATE + name, schema);
        stores.set(name, store);
      }
      return stores.get(name) as StoreApi<State>;
    },

    /** The stores that have been saved to, in alphabetical order. */
    persistedNames: (prefix: string): string[] =>
      folder.names(STATE + prefix).map(name => name.slice(STATE.length)),
  };
}
