import { type Location, type Register } from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { flag } from '../db/tables';
import { found, invalid } from '../refusal';
import { permittedLocations, usableLocation } from '../stock/locations';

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

export function everyLocation(actor: Actor): Promise<Location[]> {
  demand(actor, 'business.setup', 'catalogue.manage');
  return permittedLocations(actor).orderBy('number').execute();
}

export async function editLocation(
  actor: Actor,
  id: string,
  { name, type }: Pick<Location, 'name' | 'type'>,
): Promise<void> {
  demand(actor, 'business.setup');
  await usableLocation(actor, id);
  await actor.db.updateTable('locations').set({ name, type }).where('id', '=', id).execute();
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

export type RegisterSetup = RegisterDetails & { id: string; locationName: string };

const toRow = (details: RegisterDetails) => ({
  ...details,
  offlineEnabled: flag(details.offlineEnabled),
  allocationsRequired: flag(details.allocationsRequired),
});

export function addRegister(actor: Actor, details: RegisterDetails): Promise<string> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    await usableLocation(inside, details.locationId);
    const id = inside.newId();
    await inside.db
      .insertInto('registers')
      .values({
        ...toRow(details),
        id,
        tenantId: inside.tenantId,
        number: await nextNumber(inside, 'registers'),
      })
      .execute();
    return id;
  });
}

export async function everyRegister(actor: Actor): Promise<RegisterSetup[]> {
  demand(actor, 'business.setup');
  const rows = await actor.db
    .selectFrom('registers')
    .innerJoin('locations', 'locations.id', 'registers.locationId')
    .selectAll('registers')
    .select('locations.name as locationName')
    .where('registers.tenantId', '=', actor.tenantId)
    .orderBy('registers.number')
    .execute();
  return rows.map((row) => ({
    ...row,
    offlineEnabled: row.offlineEnabled === 1,
    allocationsRequired: row.allocationsRequired === 1,
  }));
}

export const findRegister = async (actor: Actor, id: string): Promise<RegisterSetup> =>
  found(
    (await everyRegister(actor)).find((register) => register.id === id),
    'register',
  );

/** A live shift keeps the terms that it was given; the next one gets these. */
export function editRegister(actor: Actor, id: string, details: RegisterDetails): Promise<void> {
  return write(actor, async (inside) => {
    const { locationId } = await findRegister(inside, id);
    await usableLocation(inside, details.locationId);
    const live = await inside.db
      .selectFrom('shifts')
      .select('id')
      .where('registerId', '=', id)
      .where('closedAt', 'is', null)
      .executeTakeFirst();
    if (live && locationId !== details.locationId)
      throw invalid('locationId', "Close this register's shift before moving it.");
    await inside.db.updateTable('registers').set(toRow(details)).where('id', '=', id).execute();
  });
}
