import { fold, type Customer, type Page, type PageQuery, type Permission } from '@companion/core';

import { demand, type Actor } from '../auth/actor';
import { matching, pageOf } from '../db/paging';
import { found } from '../refusal';

const EDITORS: Permission[] = ['invoice.draft', 'pos.credit', 'catalogue.manage'];

const customersOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('customers').selectAll().where('tenantId', '=', tenantId);

export function listCustomers(
  actor: Actor,
  query: PageQuery & { q?: string },
): Promise<Page<Customer>> {
  demand(actor, 'invoice.view', ...EDITORS);
  return pageOf(customersOf(actor).where(matching('search', query.q)), { by: 'search' }, query);
}

export async function findCustomer(actor: Actor, id: string): Promise<Customer> {
  return found(await customersOf(actor).where('id', '=', id).executeTakeFirst(), 'customer');
}

export async function addCustomer(
  actor: Actor,
  { name, email = null }: { name: string; email?: string | null },
): Promise<Customer> {
  demand(actor, ...EDITORS);
  const customer = { id: actor.newId(), tenantId: actor.tenantId, name, email };
  const search = fold(`${name} ${email ?? ''}`);
  await actor.db
    .insertInto('customers')
    .values({ ...customer, search })
    .execute();
  return customer;
}
