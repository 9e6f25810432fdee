import { code as isoCurrency } from 'currency-codes';

import { flag } from '../db/tables';
import { invalid } from '../refusal';

import type { Site } from '../site';
import type { Currency, Module, Permission, Role } from '@companion/core';

/** The three `create` functions check no permission: they are what a first owner, with no membership yet, is made of. */
export async function createUser(
  site: Site,
  person: { email: string; displayName: string; passwordHash: string | null },
): Promise<string> {
  const id = site.newId();
  await site.db
    .insertInto('users')
    .values({ ...person, id, deviceLockEnabled: 0, hideAmounts: 0 })
    .execute();
  return id;
}

export interface NewBusiness {
  name: string;
  currency: string;
  timeZone: string;
  modules: readonly Module[];
  offlineSellingEnabled: boolean;
  receiptHeader?: string;
  receiptFooter?: string;
}

export function currencyOf(code: string): Currency {
  const known = isoCurrency(code);
  if (!known) throw invalid('currency', 'Choose an ISO 4217 currency.');
  return { currency: known.code, currencyDigits: known.digits };
}

export async function createTenant(site: Site, business: NewBusiness): Promise<string> {
  const id = site.newId();
  await site.db
    .insertInto('tenants')
    .values({
      id,
      name: business.name,
      ...currencyOf(business.currency),
      timeZone: business.timeZone,
      modules: JSON.stringify(business.modules),
      workingDays: JSON.stringify([1, 2, 3, 4, 5]),
      offlineSellingEnabled: flag(business.offlineSellingEnabled),
      receiptHeader: business.receiptHeader ?? '',
      receiptFooter: business.receiptFooter ?? '',
      catalogueRevision: 0,
    })
    .execute();
  return id;
}

export interface NewMembership {
  id?: string;
  userId: string;
  tenantId: string;
  role: Role;
  grants?: readonly Permission[];
  locationIds?: readonly string[] | null;
}

export async function createMembership(
  site: Site,
  { id = site.newId(), userId, tenantId, role, grants = [], locationIds }: NewMembership,
): Promise<string> {
  await site.db
    .insertInto('memberships')
    .values({
      id,
      userId,
      tenantId,
      role,
      kind: role === 'employee' ? 'employee' : 'business',
      grants: JSON.stringify(grants),
      locationIds: locationIds ? JSON.stringify(locationIds) : null,
    })
    .execute();
  return id;
}
