import { atPermittedLocation, demand, may, mayUseLocation, type Actor } from '../auth/actor';
import { forbidden, found } from '../refusal';
import { stockOf } from '../stock/levels';
import { pageAtPermittedLocations } from '../stock/locations';

import type {
  Page,
  PageQuery,
  Permission,
  WarehouseDoc,
  WarehouseDocSummary,
  WarehouseLine,
} from '@companion/core';

const READERS: Permission[] = ['stock.draft', 'stock.post'];

export type StoredLine = Omit<WarehouseLine, 'onHand'>;
export type StoredDoc = WarehouseDocSummary & { lines: StoredLine[] };

const summariesOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('warehouseDocs as docs')
    .leftJoin('locations as destination', 'destination.id', 'docs.toLocationId')
    .innerJoin('locations as place', 'place.id', 'docs.locationId')
    .select([
      'docs.id',
      'docs.tenantId',
      'docs.number',
      'docs.type',
      'status',
      'locationId',
      'place.name as locationName',
      'toLocationId',
      'destination.name as toLocationName',
      'note',
      'lineCount',
      'submittedByName',
      'submittedAt',
      'decidedByName',
      'decidedAt',
      'comment',
    ])
    .where('docs.tenantId', '=', tenantId);

export function listDocs(
  actor: Actor,
  query: PageQuery & { status?: WarehouseDoc['status'] },
): Promise<Page<WarehouseDocSummary>> {
  demand(actor, ...READERS);
  let docs = summariesOf(actor).where((eb) =>
    eb.or([eb('toLocationId', 'is', null), atPermittedLocation(actor, 'toLocationId')]),
  );
  if (query.status) docs = docs.where('status', '=', query.status);
  return pageAtPermittedLocations(
    actor,
    docs,
    { by: 'number', numeric: true, descending: true, table: 'docs' },
    query,
  );
}

/** A document of this business (else 404), all of whose locations the actor may use (else 403). */
export async function usableDoc(actor: Actor, id: string): Promise<StoredDoc> {
  const row = await summariesOf(actor).select('lines').where('docs.id', '=', id).executeTakeFirst();
  const doc = found(row, 'document');
  const places = [doc.locationId, doc.toLocationId ?? doc.locationId];
  if (!places.every((place) => mayUseLocation(actor, place))) throw forbidden();
  return { ...doc, lines: JSON.parse(doc.lines) };
}

export async function getDoc(actor: Actor, id: string): Promise<WarehouseDoc> {
  demand(actor, ...READERS);
  const doc = await usableDoc(actor, id);
  const productIds = doc.lines.map((line) => line.productId);
  const stock = may(actor, 'stock.view') ? await stockOf(actor, productIds) : undefined;
  const lines = doc.lines.map((line) => {
    const here = stock?.get(line.productId)?.find((level) => level.locationId === doc.locationId);
    return { ...line, onHand: here?.onHand ?? null };
  });
  return { ...doc, lines };
}
