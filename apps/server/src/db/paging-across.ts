import { pageOf } from './paging';

import type { Page, PageQuery } from '@companion/core';
import type { SelectQueryBuilder } from 'kysely';

/**
 * One newest-first page over a few disjoint queries. No index orders an `in (…)` of their keys,
 * so each is paged by its own, and `among` is given the candidates' ids to page again.
 */
export async function newestAcross<
  DB,
  From extends keyof DB,
  Found extends { id: string; createdAt: string },
>(
  table: string,
  parts: SelectQueryBuilder<DB, From, Found>[],
  among: (ids: string[]) => SelectQueryBuilder<DB, From, Found>,
  query: PageQuery,
): Promise<Page<Found>> {
  const order = { by: 'createdAt', descending: true, table } as const;
  const pages: Page<Found>[] = [];
  for (const part of parts) pages.push(await pageOf(part, order, query));
  const filled = pages.filter((page) => page.items.length > 0);
  if (filled.length < 2) return filled[0] ?? { items: [], nextCursor: null };
  // A part with more to give has filled its page, so with a second part this page has a cursor too.
  return pageOf(among(filled.flatMap((page) => page.items.map((item) => item.id))), order, query);
}
