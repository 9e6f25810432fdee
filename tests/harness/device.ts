import { randomUUID } from 'node:crypto';

import { openTill } from '@companion/till';

/** What one membership has on a phone, in memory. */
export const emptyStores = () => ({
  rows: new Map(),
  pages: new Map(),
  attachments: new Map(),
  mirror: new Map(),
  carts: new Map(),
});

/**
 * The till's storage ports over those stores. Every access goes through `disk`, which may delay or
 * fail it: `read` and `write` for the databases, and `writeNow` for the quick stores.
 */
export function portsOver(stores, disk) {
  const rowsWhere = (test) => disk.read(() => [...stores.rows.values()].filter(test));
  const shelf = (name) => ({
    get: (key) => disk.read(() => stores[name].get(key)),
    keys: () => disk.read(() => [...stores[name].keys()]),
    save: (changes) =>
      disk.write(() => {
        for (const [key, value] of changes)
          if (value === null) stores[name].delete(key);
          else stores[name].set(key, value);
      }),
  });
  const keyValues = (name) => ({
    getString: (key) => stores[name].get(key),
    getAllKeys: () => [...stores[name].keys()],
    set: (key, value) => disk.writeNow(() => stores[name].set(key, value), { grows: true }),
    remove: (key) => disk.writeNow(() => stores[name].delete(key), { grows: false }),
  });
  return {
    journal: {
      commit: (rows) => disk.write(() => rows.forEach((row) => stores.rows.set(row.id, row))),
      get: (id) => disk.read(() => stores.rows.get(id)),
      open: () => rowsWhere((row) => row.open),
      ofShift: (id) => rowsWhere((row) => row.shiftId === id),
      after: async (place, limit) =>
        (await rowsWhere((row) => row.place > place))
          .sort((a, b) => (a.place < b.place ? -1 : 1))
          .slice(0, limit),
      prune: (before) =>
        disk.write(() => {
          for (const { id, settledAt } of stores.rows.values())
            if (settledAt > 0 && settledAt < before) stores.rows.delete(id);
        }),
    },
    pages: shelf('pages'),
    attachments: shelf('attachments'),
    mirror: keyValues('mirror'),
    carts: keyValues('carts'),
  };
}

/** A phone with a real clock that `skew` moves. Each `launch` opens a till on what was left behind. */
export function createDevice(api) {
  const device = { ...emptyStores(), full: false, skew: 0 };
  function writeNow(change, { grows } = { grows: true }) {
    if (device.full && grows) throw new Error('The disk is full');
    change();
  }
  async function write(change) {
    writeNow(change);
    await device.afterWrite?.();
  }
  const disk = { read: async (get) => get(), write, writeNow };
  let running;
  device.launch = async () => {
    running?.sync.pause();
    running = await openTill({
      ...portsOver(device, disk),
      api,
      keepsCatalogue: () => false,
      newId: randomUUID,
      random: () => 0.5,
      time: {
        wall: () => Date.now() + device.skew,
        monotonic: () => performance.now(),
        after(ms, run) {
          const timer = setTimeout(run, ms).unref();
          return () => clearTimeout(timer);
        },
      },
    });
    return running;
  };
  return device;
}
