import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type DialectAdapter,
  type SqliteDatabase,
} from 'kysely';
import pg from 'pg';

import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';
export type Db = Kysely<Tables>;

export interface Database {
  db: Db;
  engine: Engine;
}

const STATEMENTS_KEPT = 1000;

/** Kysely prepares every statement anew and begins deferred transactions; this mends both. */
function reusingStatements(connection: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => connection.close(),
    prepare(text) {
      // SQLite rolls back by itself on a full disk; a second rollback would hide that error.
      if (text === 'rollback' && !connection.inTransaction) return connection.prepare('select 1');
      let statement = statements.get(text);
      if (!statement) {
        if (statements.size >= STATEMENTS_KEPT) statements.clear();
        statement = connection.prepare(text === 'begin' ? 'begin immediate' : text);
        statements.set(text, statement);
      }
      return statement;
    },
  };
}

/** SQLite can roll back schema changes, so a migration that is interrupted leaves no trace. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new TransactionalSqliteAdapter();
  }
}

/** `source` is a file's path, `:memory:`, or a serialised database to work on in memory. */
export function connectSqlite(source: string | Buffer): Sqlite.Database {
  const connection = new Sqlite(source, { timeout: 60_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  return connection;
}

export function openSqlite(connection: Sqlite.Database): Database {
  const dialect = new EmbeddedDialect({ database: reusingStatements(connection) });
  return { db: new Kysely({ dialect }), engine: 'sqlite' };
}

export function openPostgres(url: string): Database {
  // pg hands over 64-bit integers and their sums as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 15_000 });
  // Unheard, a dropped connection would end the process. Its query fails, and the pool replaces it.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), engine: 'postgres' };
}
