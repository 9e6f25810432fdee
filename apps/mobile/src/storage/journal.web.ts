import { openDB } from 'idb';

import { writeWhole } from './transaction';

import type { Journal } from '@companion/till';

const held = new Set<string>();

/** Resolves once this tab is the only one with the till open, and keeps it so until the tab goes. */
function holdLock(name: string): Promise<void> {
  return new Promise((granted, refused) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(3000) }, () => new Promise(() => granted()))
      .catch(() =>
        refused(new Error('This workspace is open in another tab. Close that tab and try again.')),
      );
  });
}

export async function openJournal(scope: string): Promise<Journal> {
  if (!isSecureContext) throw new Error('Open this app at an https:// address to use it.');
  if (!held.has(scope)) await holdLock(scope);
  held.add(scope);
  void navigator.storage.persist();
  const db = await openDB(`${scope}.journal`, 1, {
    upgrade(created) {
      const records = created.createObjectStore('records', { keyPath: 'id' });
      for (const index of ['shiftId', 'open', 'place', 'settledAt'])
        records.createIndex(index, index);
    },
  });
  return {
    commit: (rows) => writeWhole(db, 'records', rows, (store, row) => store.put(row)),
    get: (id) => db.get('records', id),
    open: () => db.getAllFromIndex('records', 'open', 1),
    ofShift: (shiftId) => db.getAllFromIndex('records', 'shiftId', shiftId),
    after: (place, limit) =>
      db.getAllFromIndex('records', 'place', IDBKeyRange.lowerBound(place, true), limit),
    async prune(before) {
      const range = IDBKeyRange.bound(0, before, true, true);
      const ids = await db.getAllKeysFromIndex('records', 'settledAt', range);
      if (ids.length > 0) await writeWhole(db, 'records', ids, (store, id) => store.delete(id));
    },
  };
}
