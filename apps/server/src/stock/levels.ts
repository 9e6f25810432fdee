import { fromMilli, toMilli, type Product, type StockLevel } from '@companion/core';

import { demand, type Actor } from '../auth/actor';
import { selectIn } from '../db/bulk';
import { found } from '../refusal';
import { permittedLocations } from './locations';

type Held = (productId: string, locationId: string) => number;

/** Thousandths on hand, zero where a product has never been held. The caller has checked the ids. */
export async function levelsOf({ db }: Actor, productIds: string[]): Promise<Held> {
  const levels = await selectIn(productIds, (ids) =>
    db
      .selectFrom('stockLevels')
      .select(['productId', 'locationId', 'milli'])
      .where('productId', 'in', ids),
  );
  const held = new Map(levels.map((level) => [level.productId + level.locationId, level.milli]));
  return (productId, locationId) => held.get(productId + locationId) ?? 0;
}

/** A combo holds no stock of its own: it has as many whole ones as its components make. */
function combosOnHand(items: Product['comboItems'], locationId: string, held: Held): number {
  const makes = items.map(({ productId, qty }) => held(productId, locationId) / toMilli(qty));
  return Math.max(0, Math.floor(Math.min(...makes))) * 1000;
}

/** The stock of each of these that is the business's product, at every permitted location. */
export async function stockOf(
  actor: Actor,
  productIds: string[],
): Promise<Map<string, StockLevel[]>> {
  demand(actor, 'stock.view');
  const locations = await permittedLocations(actor).orderBy('number').execute();
  const rows = await selectIn(productIds, (ids) =>
    actor.db.selectFrom('products').select(['id', 'tenantId', 'comboItems']).where('id', 'in', ids),
  );
  const products = rows
    .filter((row) => row.tenantId === actor.tenantId)
    .map(({ id, comboItems }): Pick<Product, 'id' | 'comboItems'> => ({
      id,
      comboItems: JSON.parse(comboItems),
    }));
  const held = await levelsOf(
    actor,
    products.flatMap(({ id, comboItems }) => [id, ...comboItems.map((item) => item.productId)]),
  );
  return new Map(
    products.map(({ id: productId, comboItems }) => [
      productId,
      locations.map(({ id, name }) => ({
        productId,
        locationId: id,
        locationName: name,
        onHand: fromMilli(
          comboItems.length > 0 ? combosOnHand(comboItems, id, held) : held(productId, id),
        ),
      })),
    ]),
  );
}

export async function productStock(actor: Actor, productId: string): Promise<StockLevel[]> {
  return found((await stockOf(actor, [productId])).get(productId), 'product');
}
