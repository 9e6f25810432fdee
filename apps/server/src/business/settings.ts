import { MODULES, type Module, type Tenant } from '@companion/core';
import { sql } from 'kysely';

import { createMembership, createTenant, currencyOf } from './accounts';
import { addLocation, addRegister } from './places';
import { demand, write, type Actor } from '../auth/actor';
import { actFor } from '../auth/memberships';
import { flag } from '../db/tables';
import { invalid } from '../refusal';
import { transact, type Site } from '../site';

export type BusinessBasics = Pick<Tenant, 'name' | 'currency' | 'timeZone'>;
export type BusinessSettings = Omit<Tenant, 'id' | 'currencyDigits'> & { modules: Module[] };

/** Tables whose rows hold amounts, which another currency would silently change the meaning of. */
const PRICED = ['products', 'shifts', 'invoices', 'payslips'] as const;

/** A business with one store and one till. Returns its owner's membership id. */
export function openBusiness(site: Site, userId: string, basics: BusinessBasics): Promise<string> {
  return transact(site, async (inside) => {
    const business = { ...basics, modules: MODULES, offlineSellingEnabled: true };
    const tenantId = await createTenant(inside, business);
    const membershipId = await createMembership(inside, { userId, tenantId, role: 'owner' });
    const owner = await actFor(inside, membershipId);
    await addRegister(owner, {
      name: 'Till 1',
      locationId: await addLocation(owner, { name: 'Main store', type: 'store' }),
      offlineEnabled: true,
      allocationsRequired: false,
      maxSaleAmount: null,
      maxOfflineTotal: null,
    });
    return membershipId;
  });
}

export function addBusiness(actor: Actor, basics: BusinessBasics): Promise<string> {
  demand(actor, 'business.setup');
  return openBusiness(actor, actor.user.id, basics);
}

const anyOf = (
  { db, tenantId }: Actor,
  table: (typeof PRICED)[number] | 'registers' | 'approvals' | 'sales' | 'invitations',
) => db.selectFrom(table).select('id').where('tenantId', '=', tenantId).limit(1);

const exists = async (query: { executeTakeFirst(): Promise<unknown> }): Promise<boolean> =>
  (await query.executeTakeFirst()) !== undefined;

export async function isCurrencyFixed(actor: Actor): Promise<boolean> {
  for (const table of PRICED) if (await exists(anyOf(actor, table))) return true;
  const limits = anyOf(actor, 'registers').where(
    sql<boolean>`coalesce("maxSaleAmount", "maxOfflineTotal") is not null`,
  );
  const requests = anyOf(actor, 'approvals').where(sql<boolean>`amount is not null`);
  return (await exists(limits)) || exists(requests);
}

export function editBusiness(actor: Actor, settings: BusinessSettings): Promise<void> {
  demand(actor, 'business.setup');
  if (settings.workingDays.length === 0) throw invalid('workingDays', 'Choose at least one day.');
  return write(actor, async (inside) => {
    const tenant = inside.db.selectFrom('tenants').where('id', '=', inside.tenantId);
    const { currency } = await tenant.select('currency').executeTakeFirstOrThrow();
    const changed = settings.currency !== currency;
    if (changed && (await isCurrencyFixed(inside)))
      throw invalid('currency', `Amounts are already recorded in ${currency}, so it is fixed.`);
    await inside.db
      .updateTable('tenants')
      .set({
        ...settings,
        ...(changed && currencyOf(settings.currency)),
        modules: JSON.stringify(settings.modules),
        workingDays: JSON.stringify(settings.workingDays),
        offlineSellingEnabled: flag(settings.offlineSellingEnabled),
      })
      .where('id', '=', inside.tenantId)
      .execute();
  });
}

/** How far a new business has come towards its first sale. */
export async function progressOf(
  actor: Actor,
): Promise<Record<'products' | 'receipt' | 'people' | 'sale', boolean>> {
  demand(actor, 'business.setup');
  const { receiptHeader, receiptFooter } = actor.membership.tenant;
  const others = actor.db
    .selectFrom('memberships')
    .select('id')
    .where('tenantId', '=', actor.tenantId)
    .where('userId', '!=', actor.user.id);
  return {
    products: await exists(anyOf(actor, 'products')),
    receipt: receiptHeader + receiptFooter !== '',
    people: (await exists(others)) || (await exists(anyOf(actor, 'invitations'))),
    sale: await exists(anyOf(actor, 'sales')),
  };
}
