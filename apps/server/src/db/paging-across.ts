import { cutPage, rowsAfter, type Order } from './paging';

import type { Page, PageQuery } from '@companion/core';
import type { SelectQueryBuilder } from 'kysely';

const compare = <Value>(one: Value, other: Value): number =>
  Number(one > other) - Number(one < other);

/**
 * One page over a few disjoint queries. No index orders an `in (…)` of their keys, so each is paged
 * by its own and they are merged here. Order by numbers or ASCII, which sort here as they do there.
 */
export async function pageAcross<DB, From extends keyof DB, Found extends { id: string }>(
  parts: SelectQueryBuilder<DB, From, Found>[],
  order: Order<Found>,
  query: PageQuery,
): Promise<Page<Found>> {
  const { by, descending } = order;
  const rows: Found[] = [];
  for (const part of parts) rows.push(...(await rowsAfter(part, order, query)));
  rows.sort((one, other) => compare(one[by], other[by]) || compare(one.id, other.id));
  return cutPage(descending ? rows.reverse() : rows, order, query);
}
