import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { noteSetAside, storageKey, storeNotes } from './secrets';

const DAMAGED = /file is not a database|disk image is malformed/;

export interface Database {
  all<Row>(text: string, ...values: SQLiteBindValue[]): Promise<Row[]>;
  write(statements: [text: string, values: SQLiteBindValue[]][]): Promise<void>;
}

/**
 * An encrypted database, opened on first use. It has one connection, used in turn, because
 * expo-sqlite's exclusive transactions would open another without the key. A file found damaged
 * is left as it is, and a new one takes its place from the next opening.
 */
export function database(name: string, schema: string): Database {
  const generation = storeNotes.getNumber(name) ?? 0;
  let connection: SQLiteDatabase | undefined;
  let last: Promise<unknown> = Promise.resolve();

  async function connect(): Promise<SQLiteDatabase> {
    const { key, tag } = storageKey();
    const db = await openDatabaseAsync(`${tag}.${name}.${generation}.db`);
    await db.execAsync(
      `pragma key = '${key}'; pragma journal_mode = wal; pragma synchronous = full; ${schema}`,
    );
    return db;
  }

  function inTurn<Value>(work: (db: SQLiteDatabase) => Promise<Value>): Promise<Value> {
    const result = last.then(async () => work((connection ??= await connect())));
    last = result.catch((error) => {
      if (!DAMAGED.test(String(error))) return;
      storeNotes.set(name, generation + 1);
      noteSetAside();
    });
    return result;
  }

  return {
    all: (text, ...values) => inTurn((db) => db.getAllAsync(text, values)),
    write: (statements) =>
      inTurn((db) =>
        db.withTransactionAsync(async () => {
          for (const [text, values] of statements) await db.runAsync(text, values);
        }),
      ),
  };
}
