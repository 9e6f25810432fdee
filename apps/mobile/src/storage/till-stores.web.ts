import { openDB } from 'idb';

import type { Ports } from '@companion/till';

/** Resolves once this tab is the only one with the till open, and keeps it so until the tab goes. */
function holdLock(name: string): Promise<void> {
  return new Promise((held, refused) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(3000) }, () => new Promise(() => held()))
      .catch(() =>
        refused(new Error('This till is open in another tab. Close that tab and try again.')),
      );
  });
}

export async function openTillStores(scope: string): Promise<Pick<Ports, 'journal' | 'pages'>> {
  if (!isSecureContext) throw new Error('Open this app at an https:// address to use the till.');
  await holdLock(scope);
  void navigator.storage.persist();
  const [journal, pages] = await Promise.all([
    openDB(`${scope}.journal`, 1, {
      upgrade(db) {
        const records = db.createObjectStore('records', { keyPath: 'id' });
        for (const index of ['shiftId', 'open']) records.createIndex(index, index);
      },
    }),
    openDB(`${scope}.catalogue`, 1, {
      upgrade: (db) => void db.createObjectStore('pages', { keyPath: 'key' }),
    }),
  ]);
  return {
    journal: {
      async commit(rows) {
        const writing = journal.transaction('records', 'readwrite', { durability: 'strict' });
        // A put that throws before it is queued would leave the others to commit.
        const puts = rows.map(async (row) => {
          try {
            return writing.store.put(row);
          } catch (error) {
            writing.abort();
            throw error;
          }
        });
        await Promise.all([...puts, writing.done]);
      },
      get: (id) => journal.get('records', id),
      open: () => journal.getAllFromIndex('records', 'open', 1),
      ofShift: (shiftId) => journal.getAllFromIndex('records', 'shiftId', shiftId),
    },
    pages: {
      load: async () => (await pages.getAll('pages')).map(({ key, text }) => [key, text]),
      async save(changes) {
        const { store, done } = pages.transaction('pages', 'readwrite');
        await Promise.all([
          done,
          ...changes.map(([key, text]) =>
            text === null ? store.delete(key) : store.put({ key, text }),
          ),
        ]);
      },
    },
  };
}
