import { fromMilli, type StockLevel } from '@companion/core';

import { atPermittedLocation, demand, type Actor } from '../auth/actor';
import { selectIn } from '../db/bulk';
import { found } from '../refusal';
import { permittedLocations } from './locations';

/** Each product's stock at every permitted location, zero where it has never been held. */
export async function stockOf(
  actor: Actor,
  productIds: string[],
): Promise<Map<string, StockLevel[]>> {
  demand(actor, 'stock.view');
  const locations = await permittedLocations(actor).orderBy('number').execute();
  const levels = await selectIn(productIds, (ids) =>
    actor.db
      .selectFrom('stockLevels')
      .select(['productId', 'locationId', 'milli'])
      .where('productId', 'in', ids)
      .where('tenantId', '=', actor.tenantId)
      .where(atPermittedLocation(actor, 'locationId')),
  );
  const held = new Map(levels.map((level) => [level.productId + level.locationId, level.milli]));
  const at = (productId: string): StockLevel[] =>
    locations.map(({ id, name }) => ({
      productId,
      locationId: id,
      locationName: name,
      onHand: fromMilli(held.get(productId + id) ?? 0),
    }));
  return new Map(productIds.map((productId) => [productId, at(productId)]));
}

export async function productStock(actor: Actor, productId: string): Promise<StockLevel[]> {
  const stock = await stockOf(actor, [productId]);
  const product = await actor.db
    .selectFrom('products')
    .select('id')
    .where('id', '=', productId)
    .where('tenantId', '=', actor.tenantId)
    .executeTakeFirst();
  return found(product && stock.get(productId), 'product');
}
