import { isOverdue, plainAmount } from '@companion/core';

import { checkedPeriod, csvExport, text, type Columns, type CsvExport, type Period } from './csv';
import { demand, type Actor } from '../auth/actor';
import { pageOf } from '../db/paging';
import { invoicesOf, LISTED, todayOf, type InvoiceRow } from '../invoices/rows';

const AMOUNTS = ['subtotal', 'tax', 'total', 'paid', 'credited', 'balance'] as const;

/** One row for each invoice, drafts and void ones included, by issue date. */
export async function exportInvoices(actor: Actor, period: Period = {}): Promise<CsvExport> {
  demand(actor, 'invoice.view');
  const { from, to } = checkedPeriod(period);
  const { tenant } = actor.membership;
  const today = todayOf(actor);
  type Listed = Pick<InvoiceRow, (typeof LISTED)[number]>;
  const columns: Columns<Listed> = [
    ['number', ({ number }) => number ?? ''],
    ['status', ({ status }) => status],
    ['overdue', (row) => (isOverdue(row, today) ? 'yes' : 'no')],
    ['customer', ({ customerName }) => text(customerName)],
    ['email', ({ customerEmail }) => text(customerEmail)],
    ['issue_date', ({ issueDate }) => issueDate],
    ['due_date', ({ dueDate }) => dueDate],
    ['currency', () => tenant.currency],
    ...AMOUNTS.map((name) => [name, (row: Listed) => plainAmount(row[name], tenant)] as const),
    ['receipt', ({ receiptNumber }) => receiptNumber ?? ''],
    ['id', ({ id }) => id],
  ];
  let invoices = invoicesOf(actor).select([...LISTED, 'position']);
  if (from) invoices = invoices.where('issueDate', '>=', from);
  if (to) invoices = invoices.where('issueDate', '<=', to);
  return csvExport<Listed>(actor, 'invoices', columns, (query) =>
    pageOf(invoices, { by: 'position' }, query),
  );
}
