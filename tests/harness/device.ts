import { randomUUID } from 'node:crypto';

import { openTill } from '@companion/till';

const keyValues = (map) => ({
  getString: (key) => map.get(key),
  set: (key, value) => map.set(key, value),
  remove: (key) => map.delete(key),
  getAllKeys: () => [...map.keys()],
});

/** A phone's storage and clock, in memory. Each `launch` opens a till on what was left behind. */
export function createDevice(api) {
  const device = {
    rows: new Map(),
    pages: new Map(),
    mirror: new Map(),
    carts: new Map(),
    full: false,
    skew: 0,
  };
  const rowsWhere = async (test) => [...device.rows.values()].filter(test);
  let running;
  device.launch = async () => {
    running?.sync.stop();
    running = await openTill({
      api,
      journal: {
        async commit(rows) {
          if (device.full) throw new Error('The disk is full');
          for (const row of rows) device.rows.set(row.id, row);
        },
        get: async (id) => device.rows.get(id),
        open: () => rowsWhere((row) => row.open),
        ofShift: (id) => rowsWhere((row) => row.shiftId === id),
      },
      pages: {
        load: async () => [...device.pages],
        save: async (changes) =>
          changes.forEach(([key, text]) =>
            text === null ? device.pages.delete(key) : device.pages.set(key, text),
          ),
      },
      mirror: keyValues(device.mirror),
      carts: keyValues(device.carts),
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
