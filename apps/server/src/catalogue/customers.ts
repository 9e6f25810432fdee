import { fold, type Customer, type Page, type PageQuery, type Permission } from '@companion/core';

import { demand, type Actor } from '../auth/actor';
import { byId, selectIn } from '../db/bulk';
import { matching, pageOf } from '../db/paging';
import { found } from '../refusal';
import { nowIso } from '../site';

import type { Row } from '../db/tables';

const EDITORS: Permission[] = ['invoice.draft', 'pos.credit', 'catalogue.manage'];

const customersOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('customers').selectAll().where('tenantId', '=', tenantId);

export function listCustomers(
  actor: Actor,
  query: PageQuery & { q?: string; archived?: boolean },
): Promise<Page<Customer>> {
  demand(actor, 'invoice.view', ...EDITORS);
  const customers = customersOf(actor)
    .where('archivedAt', query.archived ? 'is not' : 'is', null)
    .where(matching('search', query.q));
  return pageOf(customers, { by: 'search' }, query);
}

export async function findCustomer(actor: Actor, id: string): Promise<Row<'customers'>> {
  return found(await customersOf(actor).where('id', '=', id).executeTakeFirst(), 'customer');
}

/** The customers whom these records name. */
export async function loadCustomers(
  actor: Actor,
  records: readonly { customerId?: string }[],
): Promise<Map<string, Customer>> {
  const ids = records.flatMap((record) => record.customerId ?? []);
  return byId(await selectIn(ids, (some) => customersOf(actor).where('id', 'in', some)));
}

interface Details {
  name: string;
  email?: string | null;
}

/** True when the id was new. A customer who has it already changes only with `replace`. */
export async function storeCustomer(
  { db, tenantId }: Actor,
  id: string,
  { name, email = null }: Details,
  replace = false,
): Promise<boolean> {
  const details = { name, email, search: fold(`${name} ${email ?? ''}`) };
  if (replace) {
    await db
      .updateTable('customers')
      .set(details)
      .where((eb) => eb.and({ tenantId, id }))
      .execute();
  }
  const added = await db
    .insertInto('customers')
    .values({ id, tenantId, ...details })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

export async function addCustomer(
  actor: Actor,
  { name, email = null }: Details,
): Promise<Customer> {
  demand(actor, ...EDITORS);
  const customer = { id: actor.newId(), tenantId: actor.tenantId, name, email };
  await storeCustomer(actor, customer.id, customer);
  return customer;
}

export async function editCustomer(actor: Actor, id: string, details: Details): Promise<void> {
  demand(actor, 'catalogue.manage');
  await findCustomer(actor, id);
  await storeCustomer(actor, id, details, true);
}

/** An archived customer leaves the lists, and keeps their invoices. */
export async function archiveCustomer(actor: Actor, id: string, archived: boolean): Promise<void> {
  demand(actor, 'catalogue.manage');
  await findCustomer(actor, id);
  const archivedAt = archived ? nowIso(actor) : null;
  await actor.db.updateTable('customers').set({ archivedAt }).where('id', '=', id).execute();
}
