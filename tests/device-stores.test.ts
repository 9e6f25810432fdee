import 'fake-indexeddb/auto';

import Sqlite from 'better-sqlite3';
import { describe, expect, test, vi } from 'vitest';

import * as phone from '../apps/mobile/src/storage/till-stores.ts';
import * as browser from '../apps/mobile/src/storage/till-stores.web';

// The phone's own SQL runs on better-sqlite3, behind the few calls that it makes of expo-sqlite.
vi.mock('../apps/mobile/src/storage/secrets', () => ({
  storageKey: () => ({ key: 'k', tag: 't' }),
}));
vi.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const db = new Sqlite(':memory:');
    return {
      execAsync: async (text) => db.exec(text),
      getAllAsync: async (text, values) => db.prepare(text).all(values),
      runAsync: async (text, values) => db.prepare(text).run(values),
      async withTransactionAsync(work) {
        db.exec('begin');
        await work().then(
          () => db.exec('commit'),
          (error) => db.exec('rollback') && Promise.reject(error),
        );
      },
    };
  },
}));
vi.stubGlobal('isSecureContext', true);
vi.stubGlobal('navigator', {
  locks: { request: async (_name, _options, held) => held() },
  storage: { persist: async () => true },
});

const row = (id, shiftId, open) => ({ id, shiftId, open, body: `{"id":"${id}"}` });

describe.each([
  ['phone', phone],
  ['browser', browser],
])("the %s's stores", (_, { openTillStores }) => {
  test('find the latest commit by id, by shift and by being open', async () => {
    const { journal } = await openTillStores('finding');
    await Promise.all([
      journal.commit([row('a', 's1', 1), row('b', 's2', 1)]),
      journal.commit([row('a', 's1', 0)]),
    ]);
    expect(await journal.get('a')).toEqual(row('a', 's1', 0));
    expect(await journal.open()).toEqual([row('b', 's2', 1)]);
    expect(await journal.ofShift('s1')).toEqual([row('a', 's1', 0)]);
  });

  test('keep nothing of a commit that fails part-way', async () => {
    const { journal } = await openTillStores('failing');
    await expect(journal.commit([row('a', 's1', 1), row(null, 's1', 1)])).rejects.toThrow();
    expect(await journal.open()).toEqual([]);
  });

  test('replace and remove catalogue pages', async () => {
    const { pages } = await openTillStores('paging');
    await pages.save([
      ['0', 'old'],
      ['1', 'gone'],
    ]);
    await pages.save([
      ['0', 'new'],
      ['1', null],
    ]);
    expect(await pages.load()).toEqual([['0', 'new']]);
  });
});
