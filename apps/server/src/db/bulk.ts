import { chunks } from '@companion/core';
import { CompiledQuery } from 'kysely';

import type { Db } from './open';
import type { Row, Tables } from './tables';

const ROWS_AT_ONCE = 100;
const IDS_AT_ONCE = 500;

export interface Conflict<Column> {
  on: readonly Column[];
  /** Columns that take the new row's values. With none, the stored row stands. */
  update?: readonly Column[];
}

const quoted = (names: readonly string[]): string => names.map((name) => `"${name}"`).join(',');

const statements = new Map<string, string>();

/** Only names from the code reach this text; every value is a bound parameter. */
function insertText(
  numbered: boolean,
  table: string,
  columns: readonly string[],
  count: number,
  conflict?: Conflict<string>,
): string {
  const name = `${numbered} ${table} ${count} ${columns} ${conflict?.on} ${conflict?.update}`;
  const known = statements.get(name);
  if (known) return known;

  let parameter = 0;
  const tuple = (): string => `(${columns.map(() => (numbered ? `$${++parameter}` : '?'))})`;
  const changes = conflict?.update?.map((column) => `"${column}"=excluded."${column}"`);
  const onConflict = conflict
    ? ` on conflict (${quoted(conflict.on)}) do ${changes ? `update set ${changes}` : 'nothing'}`
    : '';
  const text = `insert into "${table}" (${quoted(columns)}) values ${Array.from({ length: count }, tuple)}${onConflict}`;
  statements.set(name, text);
  return text;
}

/** Inserts whole rows in chunks. Building these through Kysely costs more than running them. */
export async function insertRows<Table extends keyof Tables>(
  { db, engine }: { db: Db; engine: string },
  table: Table,
  rows: readonly Row<Table>[],
  conflict?: Conflict<keyof Row<Table> & string>,
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const chunk of chunks(rows, ROWS_AT_ONCE)) {
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(Reflect.get(row, column));
    const text = insertText(engine === 'postgres', table, columns, chunk.length, conflict);
    await db.executeQuery(CompiledQuery.raw(text, values));
  }
}

/** Runs an `in (…)` query over any number of ids, without repeats. */
export async function selectIn<Found>(
  ids: Iterable<string>,
  query: (some: string[]) => { execute(): Promise<Found[]> },
): Promise<Found[]> {
  const found: Found[][] = [];
  for (const some of chunks([...new Set(ids)], IDS_AT_ONCE))
    found.push(await query(some).execute());
  return found.flat();
}

export const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));
