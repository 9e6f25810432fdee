import { randomUUID } from 'node:crypto';

import { capturesApi, toIso, warehouseApi } from '@companion/core';
import sharp from 'sharp';

/** A document for the store. `items` maps a SKU to its quantity. A count is made just now. */
export const draftOf = (world, type, items, { shop = world.shop, ...changes } = {}) => ({
  id: randomUUID(),
  type,
  locationId: shop.storeId,
  ...(type === 'transfer_request' && { toLocationId: shop.warehouseId }),
  lines: Object.entries(items).map(([sku, qty]) => ({
    productId: shop.productId(sku),
    qty: String(qty),
    ...(type === 'count' && { countedAt: toIso(world.clock.now) }),
  })),
  ...changes,
});

export const submit = (world, body, as = world.shop.warehouse) =>
  world.call(as, warehouseApi.submit, { body });

export async function limitTo(world, { membership: { id } }, ...locationIds) {
  await world.site.db
    .updateTable('memberships')
    .set({ locationIds: JSON.stringify(locationIds) })
    .where('id', '=', id)
    .execute();
}

export const picture = (width = 40, height = 20) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const pdfHolding = (text) => Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);

export const upload = (world, body, as = world.shop.warehouse) =>
  world.call(as, capturesApi.upload, { query: { id: randomUUID() }, body });
