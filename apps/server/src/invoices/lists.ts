import {
  isOverdue,
  type Invoice,
  type InvoiceFilter,
  type ListedInvoice,
  type Page,
  type PageQuery,
  type Receivables,
} from '@companion/core';

import { invoicesOf, LISTED, loadInvoice, todayOf } from './rows';
import { demand, type Actor } from '../auth/actor';
import { mapPage, matching, pageOf } from '../db/paging';

function filtered(actor: Actor, status: InvoiceFilter | undefined, today: string) {
  const all = invoicesOf(actor);
  if (status === 'overdue') return all.where('stage', '=', 'issued').where('dueDate', '<', today);
  return status ? all.where('stage', '=', status) : all;
}

export async function listInvoices(
  actor: Actor,
  query: PageQuery & { q?: string; status?: InvoiceFilter },
): Promise<Page<ListedInvoice>> {
  demand(actor, 'invoice.view');
  const today = todayOf(actor);
  const page = await pageOf(
    filtered(actor, query.status, today)
      .select([...LISTED, 'position'])
      .where(matching('search', query.q)),
    query.status === 'overdue' ? { by: 'dueDate' } : { by: 'position', descending: true },
    query,
  );
  return mapPage(page, (row) => ({ ...row, position: undefined, overdue: isOverdue(row, today) }));
}

export function getInvoice(actor: Actor, id: string): Promise<Invoice> {
  demand(actor, 'invoice.view');
  return loadInvoice(actor, id);
}

export async function receivables(actor: Actor): Promise<Receivables> {
  demand(actor, 'invoice.view');
  const today = todayOf(actor);
  const owed = (status: InvoiceFilter): Promise<Receivables['overdue']> =>
    filtered(actor, status, today)
      .select((eb) => [
        eb.fn.countAll<number>().as('count'),
        eb.fn.coalesce(eb.fn.sum<number>('balance'), eb.lit(0)).as('total'),
      ])
      .executeTakeFirstOrThrow();
  return { today, outstanding: await owed('issued'), overdue: await owed('overdue') };
}
