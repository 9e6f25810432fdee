import { toMilli, type Location, type Register } from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { loadProducts } from '../catalogue/products';
import { flag } from '../db/tables';
import { found } from '../refusal';
import { usableLocation } from '../stock/locations';

export async function nextNumber(
  { db, tenantId }: Actor,
  table: 'locations' | 'registers' | 'warehouseDocs',
): Promise<number> {
  const { last } = await db
    .selectFrom(table)
    .select((eb) => eb.fn.max<number | null>('number').as('last'))
    .where('tenantId', '=', tenantId)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

export function addLocation(
  actor: Actor,
  { name, type }: Pick<Location, 'name' | 'type'>,
): Promise<string> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    const id = inside.newId();
    const number = await nextNumber(inside, 'locations');
    await inside.db
      .insertInto('locations')
      .values({ id, tenantId: inside.tenantId, name, type, number })
      .execute();
    return id;
  });
}

export type RegisterDetails = Pick<
  Register,
  | 'name'
  | 'locationId'
  | 'offlineEnabled'
  | 'allocationsRequired'
  | 'maxSaleAmount'
  | 'maxOfflineTotal'
>;

export function addRegister(actor: Actor, details: RegisterDetails): Promise<string> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    await usableLocation(inside, details.locationId);
    const id = inside.newId();
    await inside.db
      .insertInto('registers')
      .values({
        ...details,
        id,
        tenantId: inside.tenantId,
        number: await nextNumber(inside, 'registers'),
        offlineEnabled: flag(details.offlineEnabled),
        allocationsRequired: flag(details.allocationsRequired),
      })
      .execute();
    return id;
  });
}

/** Gives a register a fixed allocation of one product, in place of its equal share. */
export function overrideAllocation(
  actor: Actor,
  { registerId, productId, qty }: { registerId: string; productId: string; qty: string },
): Promise<void> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    const { db, tenantId } = inside;
    found(
      await db
        .selectFrom('registers')
        .select('id')
        .where((eb) => eb.and({ id: registerId, tenantId }))
        .executeTakeFirst(),
      'register',
    );
    found((await loadProducts(inside, [productId])).get(productId), 'product');
    const milli = toMilli(qty);
    await db
      .insertInto('allocationOverrides')
      .values({ registerId, productId, milli })
      .onConflict((clash) => clash.columns(['registerId', 'productId']).doUpdateSet({ milli }))
      .execute();
  });
}
