import { openDB, type IDBPDatabase } from 'idb';

import { writeWhole } from './transaction';

import type { Shelf } from '@companion/till';

export function openShelf<Value extends string | Uint8Array>(name: string): Shelf<Value> {
  let opening: Promise<IDBPDatabase> | undefined;
  const db = (): Promise<IDBPDatabase> =>
    (opening ??= openDB(name, 1, {
      upgrade: (created) => void created.createObjectStore('shelf'),
    }));
  return {
    get: async (key) => (await db()).get('shelf', key),
    keys: async () => (await (await db()).getAllKeys('shelf')).map(String),
    save: async (changes) =>
      writeWhole(await db(), 'shelf', changes, (store, [key, value]) =>
        value === null ? store.delete(key) : store.put(value, key),
      ),
  };
}
