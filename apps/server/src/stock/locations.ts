import { CATALOGUE_READERS, type Location, type Page, type PageQuery } from '@companion/core';
import { sql, type SelectQueryBuilder } from 'kysely';

import { atPermittedLocation, demand, mayUseLocation, type Actor } from '../auth/actor';
import { pageOf, type Order } from '../db/paging';
import { pageAcross } from '../db/paging-across';
import { forbidden, found } from '../refusal';

export const permittedLocations = (actor: Actor) =>
  actor.db
    .selectFrom('locations')
    .selectAll()
    .where('tenantId', '=', actor.tenantId)
    .where(atPermittedLocation(actor, 'id'));

export function listLocations(actor: Actor, query: PageQuery): Promise<Page<Location>> {
  demand(actor, ...CATALOGUE_READERS);
  return pageOf(permittedLocations(actor), { by: 'number', numeric: true }, query);
}

/** Pages the rows whose `locationId` the actor may use. Index them by it, so a quiet branch is quick. */
export function pageAtPermittedLocations<DB, From extends keyof DB, Found extends { id: string }>(
  { membership: { locationIds } }: Actor,
  rows: SelectQueryBuilder<DB, From, Found>,
  order: Order<Found>,
  query: PageQuery,
): Promise<Page<Found>> {
  if (!locationIds) return pageOf(rows, order, query);
  const parts = [...new Set(locationIds)].map((id) => rows.where(sql`"locationId"`, '=', id));
  return pageAcross(parts, order, query);
}

/** A location of this business (else 404) that the actor may use (else 403). */
export async function usableLocation(actor: Actor, id: string): Promise<Location> {
  const row = await actor.db
    .selectFrom('locations')
    .selectAll()
    .where('id', '=', id)
    .where('tenantId', '=', actor.tenantId)
    .executeTakeFirst();
  const location = found(row, 'location');
  if (!mayUseLocation(actor, id)) throw forbidden();
  return location;
}
