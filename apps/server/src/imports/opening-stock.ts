import { chunks } from '@companion/core';

import { selectIn } from '../db/bulk';
import { found, invalid } from '../refusal';
import { nowIso } from '../site';
import { named } from './named';
import { ROWS_A_STEP } from './sheet';
import { moveStock } from '../stock/ledger';
import { permittedLocations } from '../stock/locations';

import type { ProductRow } from './product-rows';
import type { Actor } from '../auth/actor';

/** The id of the location with this name, or else of the business's first store. */
export async function openingLocation(actor: Actor, name?: string): Promise<string> {
  const locations = await permittedLocations(actor).orderBy('number').execute();
  if (name !== undefined) return named(locations, name, 'location').id;
  const store = locations.find(({ type }) => type === 'store');
  if (!store)
    throw invalid('location', 'The business has no store. Name the location that holds the stock.');
  return store.id;
}

/** Products whose stock has ever moved or been counted here. It is too late for their opening stock. */
export async function stockedSkus({ db }: Actor, locationId: string): Promise<Set<string>> {
  const rows = await db
    .selectFrom('stockLevels')
    .innerJoin('products', 'products.id', 'stockLevels.productId')
    .select('sku')
    .where('locationId', '=', locationId)
    .execute();
  return new Set(rows.map((row) => row.sku));
}

/** Runs inside `write`, once the rows' products are saved. */
export async function postOpeningStock(
  actor: Actor,
  locationId: string,
  rows: readonly ProductRow[],
): Promise<void> {
  const { db, tenantId } = actor;
  const products = await selectIn(
    rows.map((row) => row.sku),
    (skus) =>
      db
        .selectFrom('products')
        .select(['sku', 'id'])
        .where('tenantId', '=', tenantId)
        .where('sku', 'in', skus),
  );
  const ids = new Map(products.map(({ sku, id }) => [sku, id]));
  const source = { locationId, kind: 'opening', sourceId: actor.newId(), at: nowIso(actor) };
  for (const some of chunks(rows, ROWS_A_STEP))
    await moveStock(
      actor,
      some.map((row) => ({
        ...source,
        productId: found(ids.get(row.sku), 'product'),
        milli: row.stockMilli,
      })),
    );
}
