import { searchWords, type Page, type PageQuery } from '@companion/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { invalid } from '../refusal';

const PAGE_SIZE = 50;

function readCursor(cursor: string, sample: z.ZodType<string | number>): [string | number, string] {
  try {
    const text = Buffer.from(cursor, 'base64url').toString();
    return z.tuple([sample, z.guid()]).parse(JSON.parse(text));
  } catch {
    throw invalid('cursor', 'That cursor is not one that this list gave.');
  }
}

export interface Order<Found> {
  /** A selected column that is never null. Back `(tenantId, …filters, column, id)` with an index. */
  by: keyof Found & string;
  descending?: boolean;
  numeric?: boolean;
  /** Needed when the query joins tables. */
  table?: string;
}

/** A page's rows, and one more if there are any. */
export function rowsAfter<DB, From extends keyof DB, Found extends { id: string }>(
  query: SelectQueryBuilder<DB, From, Found>,
  { by, descending, numeric, table }: Order<Found>,
  { cursor, limit = PAGE_SIZE }: PageQuery,
): Promise<Found[]> {
  const column = (name: string): RawBuilder<unknown> => sql.ref(table ? `${table}.${name}` : name);
  const direction = descending ? 'desc' : 'asc';
  let page = query.orderBy(column(by), direction).orderBy(column('id'), direction);
  if (cursor) {
    const [value, id] = readCursor(cursor, numeric ? z.int() : z.string().regex(/^[^\u0000]*$/));
    const past = sql.raw(descending ? '<' : '>');
    page = page.where(sql<boolean>`(${column(by)}, ${column('id')}) ${past} (${value}, ${id})`);
  }
  return page.limit(limit + 1).execute();
}

export function cutPage<Found extends { id: string }>(
  rows: Found[],
  { by }: Order<Found>,
  { limit = PAGE_SIZE }: PageQuery,
): Page<Found> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify([last[by], last.id])).toString('base64url')
      : null,
  };
}

/**
 * Pages by position in an index, so a deep page costs no more than the first. SQLite seeks by one
 * bound on each side, so past the first page the query must not bound where the column starts.
 */
export async function pageOf<DB, From extends keyof DB, Found extends { id: string }>(
  rows: SelectQueryBuilder<DB, From, Found>,
  order: Order<Found>,
  query: PageQuery,
): Promise<Page<Found>> {
  return cutPage(await rowsAfter(rows, order, query), order, query);
}

export const mapPage = <From, To>(page: Page<From>, view: (item: From) => To): Page<To> => ({
  items: page.items.map(view),
  nextCursor: page.nextCursor,
});

/** True where a column of folded text holds every word of the query. */
export function matching(column: string, query = ''): RawBuilder<boolean> {
  const tests = searchWords(query).map((word) => {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    return sql`${sql.ref(column)} like ${pattern} escape '!'`;
  });
  return tests.length > 0 ? sql<boolean>`(${sql.join(tests, sql` and `)})` : sql<boolean>`1 = 1`;
}
