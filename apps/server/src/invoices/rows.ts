import {
  businessDay,
  fold,
  isOverdue,
  settlementOf,
  sumOf,
  type Customer,
  type Invoice,
  type InvoiceLine,
  type Undoing,
} from '@companion/core';

import { insertRows } from '../db/bulk';
import { found } from '../refusal';
import { nowIso } from '../site';

import type { Actor } from '../auth/actor';
import type { Row } from '../db/tables';

export type InvoiceRow = Row<'invoices'>;

/** What a list shows of an invoice. */
export const LISTED = [
  'id',
  'tenantId',
  'number',
  'customerId',
  'customerName',
  'customerEmail',
  'status',
  'issueDate',
  'dueDate',
  'subtotal',
  'tax',
  'total',
  'paid',
  'credited',
  'balance',
  'saleId',
  'receiptNumber',
  'revision',
  'updatedAt',
] as const;

export const todayOf = (actor: Actor): string =>
  businessDay(actor.now(), actor.membership.tenant.timeZone);

export const invoicesOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('invoices').where('tenantId', '=', tenantId);

export const paymentsOf = ({ db, tenantId }: Actor, invoiceId: string) =>
  db
    .selectFrom('invoicePayments')
    .where('tenantId', '=', tenantId)
    .where('invoiceId', '=', invoiceId);

export const storedInvoice = (actor: Actor, id: string): Promise<InvoiceRow | undefined> =>
  invoicesOf(actor).selectAll().where('id', '=', id).executeTakeFirst();

export const invoiceRow = async (actor: Actor, id: string): Promise<InvoiceRow> =>
  found(await storedInvoice(actor, id), 'invoice');

export async function loadInvoice(actor: Actor, id: string): Promise<Invoice> {
  const query = invoicesOf(actor)
    .select([...LISTED, 'note', 'lines', 'voided'])
    .where('id', '=', id);
  const row = found(await query.executeTakeFirst(), 'invoice');
  const payments = await paymentsOf(actor, id).selectAll().orderBy('date').orderBy('id').execute();
  return {
    ...row,
    overdue: isOverdue(row, todayOf(actor)),
    lines: JSON.parse(row.lines),
    voided: row.voided && JSON.parse(row.voided),
    payments: payments.map((payment) => ({
      ...payment,
      reversal: payment.reversal && JSON.parse(payment.reversal),
    })),
  };
}

/** An invoice keeps its own copy of the customer, which stops changing once it is issued. */
export const billedTo = ({ id, name, email }: Customer) => ({
  customerId: id,
  customerName: name,
  customerEmail: email,
});

interface Contents extends Pick<Invoice, 'issueDate' | 'dueDate' | 'note'> {
  customer: Customer;
  lines: InvoiceLine[];
}

export function draftRow(actor: Actor, id: string, contents: Contents): InvoiceRow {
  const { customer, issueDate, dueDate, note, lines } = contents;
  const subtotal = sumOf(lines, (line) => line.net);
  const tax = sumOf(lines, (line) => line.tax);
  return {
    id,
    tenantId: actor.tenantId,
    sequence: null,
    number: null,
    ...billedTo(customer),
    addedCustomerId: null,
    status: 'draft',
    stage: 'draft',
    issueDate,
    dueDate,
    position: '',
    subtotal,
    tax,
    total: subtotal + tax,
    paid: 0,
    credited: 0,
    balance: subtotal + tax,
    saleId: null,
    receiptNumber: null,
    revision: 1,
    editId: null,
    createdAt: nowIso(actor),
    updatedAt: nowIso(actor),
    search: '',
    voided: null,
    note,
    lines: JSON.stringify(lines),
  };
}

/** An issued invoice, with the balance and status that its payments and credits give it. */
export const settled = (row: InvoiceRow): InvoiceRow => ({ ...row, ...settlementOf(row) });

export function undoing(actor: Actor, reason: string): string {
  const note: Undoing = { by: actor.user.displayName, at: nowIso(actor), reason };
  return JSON.stringify(note);
}

/** Works out the columns that lists filter, order and search by. */
const listable = (actor: Actor, row: InvoiceRow): InvoiceRow => ({
  ...row,
  stage: row.status === 'partially_paid' ? 'issued' : row.status,
  position: `${row.issueDate} ${row.createdAt}`,
  search: fold([row.number, row.customerName, row.customerEmail, row.receiptNumber].join(' ')),
  updatedAt: nowIso(actor),
});

export const insertInvoices = (actor: Actor, rows: InvoiceRow[]): Promise<void> =>
  insertRows(
    actor,
    'invoices',
    rows.map((row) => listable(actor, row)),
  );

/** Replaces a row that was read inside the same `write`, and answers with the invoice. */
export async function updateInvoice(actor: Actor, row: InvoiceRow): Promise<Invoice> {
  const { id, tenantId, ...changes } = listable(actor, row);
  await actor.db
    .updateTable('invoices')
    .set(changes)
    .where('tenantId', '=', tenantId)
    .where('id', '=', id)
    .execute();
  return loadInvoice(actor, id);
}
