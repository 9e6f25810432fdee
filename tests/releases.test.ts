import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';

import { RELEASES } from './harness/releases';
import { migrate, MIGRATIONS } from '../apps/server/src/db/migrate';
import { createBuilder } from '../apps/server/src/db/migrations/builder';
import { connectSqlite, openSqlite } from '../apps/server/src/db/open';

const OURS = "tbl_name not like 'kysely%'";
const column = (connection, query) => connection.prepare(query).pluck().all();
const schemaOf = (connection) =>
  column(connection, `select sql from sqlite_schema where ${OURS} order by name`);

describe.each(RELEASES)('the database of version $version', ({ database }) => {
  test('is still what its migrations build', async () => {
    const [released, rebuilt] = [new Sqlite(database), connectSqlite(':memory:')];
    const builder = createBuilder(openSqlite(rebuilt).db, 'sqlite');
    for (const name of column(released, 'select name from kysely_migration order by name'))
      await MIGRATIONS[name](builder);
    expect(schemaOf(rebuilt)).toEqual(schemaOf(released));
  });

  test('keeps every row through the later ones', async () => {
    const released = new Sqlite(database);
    const tables = column(
      released,
      `select name from sqlite_schema where type = 'table' and ${OURS}`,
    );
    const sizes = () =>
      tables.map((name) => `${name} ${column(released, `select count(*) from "${name}"`)}`);
    const before = sizes();
    await migrate(openSqlite(released));
    expect(sizes()).toEqual(before);
  });
});
