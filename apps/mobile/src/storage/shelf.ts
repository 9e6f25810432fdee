import { database } from './sqlite';

import type { Shelf } from '@companion/till';

/** Each shelf is a database of its own, so that a large write never delays Pay. */
export function openShelf<Value extends string | Uint8Array>(name: string): Shelf<Value> {
  const db = database(name, 'create table if not exists shelf (key text primary key, value);');
  return {
    get: async (key) =>
      (await db.all<{ value: Value }>('select value from shelf where key = ?', key))[0]?.value,
    keys: async () =>
      (await db.all<{ key: string }>('select key from shelf')).map(({ key }) => key),
    save: (changes) =>
      db.write(
        changes.map(([key, value]) =>
          value === null
            ? ['delete from shelf where key = ?', [key]]
            : ['replace into shelf values (?, ?)', [key, value]],
        ),
      ),
  };
}
