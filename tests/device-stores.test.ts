import 'fake-indexeddb/auto';

import Sqlite from 'better-sqlite3';
import { describe, expect, test, vi } from 'vitest';

import * as phoneJournal from '../apps/mobile/src/storage/journal.ts';
import * as browserJournal from '../apps/mobile/src/storage/journal.web';
import * as phoneShelf from '../apps/mobile/src/storage/shelf.ts';
import * as browserShelf from '../apps/mobile/src/storage/shelf.web';
import { database } from '../apps/mobile/src/storage/sqlite';

// The phone's own SQL runs on better-sqlite3, behind the few calls that it makes of expo-sqlite.
vi.mock('../apps/mobile/src/storage/secrets', () => ({
  storageKey: () => ({ key: 'k', tag: 't' }),
  storeNotes: { getNumber: () => undefined },
}));
vi.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const db = new Sqlite(':memory:');
    return {
      execAsync: async (text) => db.exec(text),
      getAllAsync: async (text, values) => db.prepare(text).all(values),
      runAsync: async (text, values) => db.prepare(text).run(values),
    };
  },
}));
vi.stubGlobal('isSecureContext', true);
vi.stubGlobal('navigator', {
  locks: { request: async (_name, _options, held) => held() },
  storage: { persist: async () => true },
});

const row = (id, shiftId, open, rest) => ({
  id,
  shiftId,
  open,
  place: '',
  search: '',
  settledAt: 0,
  body: `{"id":"${id}"}`,
  ...rest,
});

describe.each([
  ['phone', phoneJournal, phoneShelf],
  ['browser', browserJournal, browserShelf],
])("the %s's stores", (_, { openJournal }, { openShelf }) => {
  test('find the latest commit by id, by shift and by being open', async () => {
    const journal = await openJournal('finding');
    await Promise.all([
      journal.commit([row('a', 's1', 1), row('b', 's2', 1)]),
      journal.commit([row('a', 's1', 0)]),
    ]);
    expect(await journal.get('a')).toEqual(row('a', 's1', 0));
    expect(await journal.open()).toEqual([row('b', 's2', 1)]);
    expect(await journal.ofShift('s1')).toEqual([row('a', 's1', 0)]);
  });

  test('keep nothing of a commit that fails part-way', async () => {
    const journal = await openJournal('failing');
    await expect(journal.commit([row('a', 's1', 1), row(null, 's1', 1)])).rejects.toThrow();
    expect(await journal.open()).toEqual([]);
  });

  test('list entries by place, and prune only what was settled early enough', async () => {
    const journal = await openJournal('pruning');
    const ids = async (place, limit) => (await journal.after(place, limit)).map(({ id }) => id);
    await journal.commit([
      row('unsent', 's', 1, { place: '3' }),
      row('old', 's', 0, { place: '1', settledAt: 99.5 }),
      row('recent', 's', 0, { place: '2', settledAt: 100 }),
      row('clock', '', 1),
    ]);
    expect([await ids('', 2), await ids('2', 2)]).toEqual([['old', 'recent'], ['unsent']]);
    await journal.prune(100);
    expect([await ids('', 9), (await journal.open()).length]).toEqual([['recent', 'unsent'], 2]);
  });

  test('replace and remove text and bytes on a shelf', async () => {
    const shelf = openShelf('paging');
    await shelf.save([
      ['0', 'old'],
      ['1', 'gone'],
      ['file', Uint8Array.of(0, 255)],
    ]);
    await shelf.save([
      ['0', '007'],
      ['1', null],
    ]);
    expect([await shelf.keys(), await shelf.get('0'), await shelf.get('1')]).toEqual([
      ['0', 'file'],
      '007',
      undefined,
    ]);
    expect([...(await shelf.get('file'))]).toEqual([0, 255]);
  });
});

test("a phone's write that SQLite rolls back by itself reports why", async () => {
  const db = database(
    'full',
    `create table notes (text);
     create trigger full before insert on notes begin select raise(rollback, 'disk is full'); end;`,
  );
  await expect(db.write([['insert into notes values (?)', ['a']]])).rejects.toThrow('disk is full');
});
