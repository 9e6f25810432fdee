import { fromMilli, toMilli, type Page, type PageQuery } from '@companion/core';

import { findRegister } from './places';
import { write, type Actor } from '../auth/actor';
import { loadProducts } from '../catalogue/products';
import { mapPage, pageOf } from '../db/paging';
import { found, invalid } from '../refusal';

/** Gives a register a fixed allocation of one product in place of its equal share; null ends that. */
export function overrideAllocation(
  actor: Actor,
  { registerId, productId, qty }: { registerId: string; productId: string; qty: string | null },
): Promise<void> {
  return write(actor, async (inside) => {
    const { db } = inside;
    await findRegister(inside, registerId);
    const product = found((await loadProducts(inside, [productId])).get(productId), 'product');
    if (product.kind === 'combo')
      throw invalid('sku', 'A combo uses the allocations of its components. Set those.');
    await db
      .deleteFrom('allocationOverrides')
      .where((eb) => eb.and({ registerId, productId }))
      .execute();
    if (qty === null) return;
    const milli = toMilli(qty);
    await db.insertInto('allocationOverrides').values({ registerId, productId, milli }).execute();
  });
}

export async function listOverrides(
  actor: Actor,
  registerId: string,
  query: PageQuery,
): Promise<Page<{ sku: string; name: string; qty: string }>> {
  await findRegister(actor, registerId);
  const overrides = actor.db
    .selectFrom('allocationOverrides')
    .innerJoin('products', 'products.id', 'allocationOverrides.productId')
    .select(['products.id', 'sku', 'name', 'search', 'milli'])
    .where('registerId', '=', registerId);
  const page = await pageOf(overrides, { by: 'search', table: 'products' }, query);
  return mapPage(page, ({ sku, name, milli }) => ({ sku, name, qty: fromMilli(milli) }));
}
