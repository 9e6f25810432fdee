import { sql } from 'kysely';

import { MIGRATIONS } from '../db/migrate';

import type { Database } from '../db/open';

/** How a database's tables compare with this program's. Throws if they are newer. */
export async function schemaAge({ db, engine }: Database): Promise<'empty' | 'older' | 'current'> {
  const lookup =
    engine === 'postgres'
      ? sql`select 1 from pg_tables where schemaname = current_schema() and tablename = 'kysely_migration'`
      : sql`select 1 from sqlite_master where name = 'kysely_migration'`;
  if ((await lookup.execute(db)).rows.length === 0) return 'empty';

  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  if (rows.some(({ name }) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new Error(
      'It was written by a newer version of Business Companion. Upgrade this program. Nothing was changed.',
    );
  }
  if (rows.length === 0) return 'empty';
  return rows.length < Object.keys(MIGRATIONS).length ? 'older' : 'current';
}
