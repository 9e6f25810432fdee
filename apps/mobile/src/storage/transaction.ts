import type { IDBPDatabase, IDBPObjectStore } from 'idb';

type Store = IDBPObjectStore<unknown, [string], string, 'readwrite'>;

/** One IndexedDB transaction, on disk when it resolves, of which all is kept or nothing. */
export async function writeWhole<Change>(
  db: IDBPDatabase,
  name: string,
  changes: Change[],
  apply: (store: Store, change: Change) => Promise<unknown>,
): Promise<void> {
  const writing = db.transaction(name, 'readwrite', { durability: 'strict' });
  // A request that throws before it is queued would leave the others to commit.
  const requests = changes.map(async (change) => {
    try {
      return apply(writing.store, change);
    } catch (error) {
      writing.abort();
      throw error;
    }
  });
  await Promise.all([...requests, writing.done]);
}
