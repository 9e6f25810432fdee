import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { connectSqlite, openPostgres, openSqlite } from '../db/open';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** An empty schema on the test PostgreSQL server, with the URL that selects it. */
export async function scratchSchema() {
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = openPostgres(POSTGRES_URL).db;
  await sql`create schema ${sql.id(schema)}`.execute(admin);
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  async function drop() {
    await sql`drop schema ${sql.id(schema)} cascade`.execute(admin);
    await admin.destroy();
  }
  return { url: url.href, schema, drop };
}

/** In-memory SQLite, or PostgreSQL when `TEST_DATABASE_URL` is set. */
export async function scratchDatabase() {
  const scratch = POSTGRES_URL ? await scratchSchema() : undefined;
  const database = scratch ? openPostgres(scratch.url) : openSqlite(connectSqlite(':memory:'));
  async function close() {
    await database.db.destroy();
    await scratch?.drop();
  }

  /** Every row of every table, as sorted text. */
  async function dump() {
    const tables = (await database.db.introspection.getTables()).filter(
      (table) => table.schema === scratch?.schema,
    );
    const contents = {};
    for (const { name } of tables) {
      const rows = await database.db.selectFrom(name).selectAll().execute();
      contents[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return contents;
  }
  return { database, close, dump };
}
