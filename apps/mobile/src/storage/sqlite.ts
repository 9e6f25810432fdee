import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { noteSetAside, storageKey, storeNotes } from './secrets';

const DAMAGED = /file is not a database|disk image is malformed/;
const SET_ASIDE =
  "Some of this device's saved data is damaged, and has been set aside. Try again to go on with the sales that can be recovered.";

/** Given text, SQLCipher would stretch the key 256,000 times at each opening. Ours is random already. */
const rawKey = (key: string): string =>
  `x'${Array.from(key, (letter) => letter.charCodeAt(0).toString(16)).join('')}'`;

/** The library's own transactions report the failed rollback, in place of the damage that caused it. */
async function transact(db: SQLiteDatabase, statements: Statement[]): Promise<void> {
  await db.execAsync('begin');
  try {
    for (const [text, values] of statements) await db.runAsync(text, values);
    await db.execAsync('commit');
  } catch (error) {
    await db.execAsync('rollback').catch(() => undefined);
    throw error;
  }
}

type Statement = [text: string, values: SQLiteBindValue[]];

export interface Database {
  all<Row>(text: string, ...values: SQLiteBindValue[]): Promise<Row[]>;
  write(statements: Statement[]): Promise<void>;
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
    // Without `fullfsync`, iOS leaves a commit in the drive's cache.
    await db.execAsync(`pragma key = "${rawKey(key)}"; pragma journal_mode = wal;
      pragma synchronous = full; pragma fullfsync = on; ${schema}`);
    return db;
  }

  function inTurn<Value>(work: (db: SQLiteDatabase) => Promise<Value>): Promise<Value> {
    const result = last
      .then(async () => work((connection ??= await connect())))
      .catch((error) => {
        if (!DAMAGED.test(String(error))) throw error;
        storeNotes.set(name, generation + 1);
        noteSetAside();
        throw new Error(SET_ASIDE, { cause: error });
      });
    last = result.catch(() => undefined);
    return result;
  }

  return {
    all: (text, ...values) => inTurn((db) => db.getAllAsync(text, values)),
    write: (statements) => inTurn((db) => transact(db, statements)),
  };
}
