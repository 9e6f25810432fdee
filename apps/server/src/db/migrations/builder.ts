import { sql, type CreateTableBuilder, type Kysely } from 'kysely';

import type { Engine } from '../open';

type ColumnType = 'text' | 'int' | 'bytes';

interface TableRules<Column extends string> {
  key?: Column[];
  /** Each entry maps columns of this table to the key of another. */
  references?: { columns: Column[]; table: string; key: string[] }[];
  /** SQL conditions. Quote camel-case names. */
  checks?: string[];
  indexes?: { columns: Column[]; unique?: true; where?: string }[];
}

export interface Builder {
  db: Kysely<unknown>;
  /** A type that ends in `?` allows null. */
  table<Column extends string>(
    name: string,
    columns: Record<Column, ColumnType | `${ColumnType}?`>,
    rules: TableRules<NoInfer<Column>>,
  ): Promise<void>;
}

// The "C" collation makes PostgreSQL order text by bytes, as SQLite does.
const TYPES: Record<Engine, Record<string, string>> = {
  sqlite: { text: 'text', int: 'integer', bytes: 'blob' },
  postgres: { text: 'text collate "C"', int: 'bigint', bytes: 'bytea' },
};

export const OF_TENANT = { columns: ['tenantId' as const], table: 'tenants', key: ['id'] };

export function createBuilder(db: Kysely<unknown>, engine: Engine): Builder {
  const table: Builder['table'] = async (name, columns, rules) => {
    let create: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, type] of Object.entries<string>(columns)) {
      const sqlType = sql.raw(TYPES[engine][type.replace('?', '')] ?? type);
      create = create.addColumn(column, sqlType, (it) => (type.endsWith('?') ? it : it.notNull()));
    }
    if (rules.key) create = create.addPrimaryKeyConstraint(`${name}_key`, rules.key);
    for (const [n, { columns: from, table: target, key }] of (rules.references ?? []).entries()) {
      create = create.addForeignKeyConstraint(`${name}_ref${n}`, from, target, key);
    }
    for (const [n, check] of (rules.checks ?? []).entries()) {
      create = create.addCheckConstraint(`${name}_check${n}`, sql.raw(check));
    }
    await create.execute();

    for (const [n, { columns: on, unique, where }] of (rules.indexes ?? []).entries()) {
      let index = db.schema.createIndex(`${name}_index${n}`).on(name).columns<string>(on);
      if (unique) index = index.unique();
      if (where) index = index.where(sql.raw<boolean>(where));
      await index.execute();
    }
  };
  return { db, table };
}
