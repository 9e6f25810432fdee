import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import { storageKey } from './secrets';

import type { JournalRow, Ports } from '@companion/till';

/** One connection, used in turn: expo-sqlite's exclusive transactions would open one without the key. */
async function openDatabase(name: string, schema: string) {
  const { key, tag } = storageKey();
  const db = await openDatabaseAsync(`${tag}.${name}.db`);
  await db.execAsync(
    `pragma key = '${key}'; pragma journal_mode = wal; pragma synchronous = full; ${schema}`,
  );
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const result = last.then(work, work);
    last = result;
    return result;
  }
  return {
    all: <Row>(text: string, ...values: string[]): Promise<Row[]> =>
      inTurn(() => db.getAllAsync<Row>(text, values)),
    write: (statements: [string, SQLiteBindValue[]][]): Promise<void> =>
      inTurn(() =>
        db.withTransactionAsync(async () => {
          for (const [text, values] of statements) await db.runAsync(text, values);
        }),
      ),
  };
}

export async function openTillStores(scope: string): Promise<Pick<Ports, 'journal' | 'pages'>> {
  const journal = await openDatabase(
    `${scope}.journal`,
    `create table if not exists records (id text not null primary key, shiftId text not null, open integer not null, body text not null);
     create index if not exists of_shift on records (shiftId);
     create index if not exists still_open on records (open);`,
  );
  const pages = await openDatabase(
    `${scope}.catalogue`,
    'create table if not exists pages (key text primary key, text text not null);',
  );
  return {
    journal: {
      commit: (rows) =>
        journal.write(
          rows.map((row) => [
            'replace into records values (?, ?, ?, ?)',
            [row.id, row.shiftId, row.open, row.body],
          ]),
        ),
      get: async (id) =>
        (await journal.all<JournalRow>('select * from records where id = ?', id))[0],
      open: () => journal.all('select * from records where open = 1'),
      ofShift: (shiftId) => journal.all('select * from records where shiftId = ?', shiftId),
    },
    pages: {
      load: async () =>
        (await pages.all<{ key: string; text: string }>('select * from pages')).map(
          ({ key, text }) => [key, text],
        ),
      save: (changes) =>
        pages.write(
          changes.map(([key, text]) =>
            text === null
              ? ['delete from pages where key = ?', [key]]
              : ['replace into pages values (?, ?)', [key, text]],
          ),
        ),
    },
  };
}
