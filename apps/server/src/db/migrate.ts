import { Migrator, sql, type Kysely } from 'kysely';

import { accountsAndTill } from './migrations/0001-accounts-and-till';
import { office } from './migrations/0002-office';
import { invoices } from './migrations/0003-invoices';
import { warehouse } from './migrations/0004-warehouse';
import { captures } from './migrations/0005-captures';
import { people } from './migrations/0006-people';
import { createBuilder, type Builder } from './migrations/builder';

import type { Database } from './open';

/** A released migration never changes. Add a new one at the end. */
export const MIGRATIONS: Record<string, (builder: Builder) => Promise<void>> = {
  '0001-accounts-and-till': accountsAndTill,
  '0002-office': office,
  '0003-invoices': invoices,
  '0004-warehouse': warehouse,
  '0005-captures': captures,
  '0006-people': people,
};

export async function migrate({ db, engine }: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, build]) => [
      name,
      { up: (connection: Kysely<unknown>) => build(createBuilder(connection, engine)) },
    ]),
  );
  // Unless told which schema, Kysely takes another schema's migration tables for its own.
  const schema =
    engine === 'postgres'
      ? await sql<{ name: string }>`select current_schema() as name`.execute(db)
      : undefined;
  const migrator = new Migrator({
    db,
    migrationTableSchema: schema?.rows[0]?.name,
    provider: { getMigrations: async () => migrations },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
