import {
  addsUp,
  businessDay,
  creditSaleLine,
  splitCreditRefund,
  usualDueDate,
  type RungSale,
  type Sale,
} from '@companion/core';

import { issued, lastSequence, voided } from './issuing';
import {
  draftRow,
  insertInvoices,
  invoicesOf,
  settled,
  updateInvoice,
  type InvoiceRow,
} from './rows';
import { loadCustomers } from '../catalogue/customers';
import { selectIn } from '../db/bulk';
import { invalid } from '../refusal';

import type { Actor } from '../auth/actor';

// Each change here runs inside the `write` that changes the sale, under the sale's permission.

/** Issues an invoice for each accepted credit sale. The sale moves the stock; this moves none. */
export async function chargeAccounts(
  actor: Actor,
  sales: (RungSale & Pick<Sale, 'receiptNumber'>)[],
): Promise<void> {
  if (sales.length === 0) return;
  const customers = await loadCustomers(actor, sales);
  const last = await lastSequence(actor);
  const rows = sales.map((sale, index) => {
    const customer = customers.get(sale.customerId ?? '');
    // Only a rejected sale that a manager tries to accept can fail this.
    if (!customer || !addsUp(sale))
      throw invalid('outcome', 'It cannot be invoiced: it has no customer, or does not add up.');
    const issueDate = businessDay(
      Math.min(Date.parse(sale.createdAt), actor.now()),
      actor.membership.tenant.timeZone,
    );
    const draft = draftRow(actor, actor.newId(), {
      customer,
      issueDate,
      dueDate: usualDueDate(issueDate),
      note: '',
      lines: sale.lines.map(creditSaleLine),
    });
    const { id: saleId, receiptNumber } = sale;
    return issued({ ...draft, saleId, receiptNumber }, last + index + 1);
  });
  await insertInvoices(actor, rows);
}

const invoiceOfSale = (actor: Actor, saleId: string): Promise<InvoiceRow> =>
  invoicesOf(actor).selectAll().where('saleId', '=', saleId).executeTakeFirstOrThrow();

/** Voids a credit sale's invoice. False, with nothing changed, when it has payments. */
export async function releaseAccount(
  actor: Actor,
  saleId: string,
  reason: string,
): Promise<boolean> {
  const row = await invoiceOfSale(actor, saleId);
  if (row.paid > 0) return false;
  await updateInvoice(actor, voided(actor, row, reason));
  return true;
}

/** Takes a refund off the invoice's balance, and returns what is left to pay back in money. */
export async function creditAccount(actor: Actor, saleId: string, amount: number): Promise<number> {
  const row = await invoiceOfSale(actor, saleId);
  const { credited, paidBack } = splitCreditRefund(amount, row.balance);
  await updateInvoice(actor, settled({ ...row, credited: row.credited + credited }));
  return paidBack;
}

/** What each credit sale shows of its invoice, by the sale's id. */
export async function invoicesOfSales(
  actor: Actor,
  saleIds: string[],
): Promise<Map<string | null, Sale['invoice']>> {
  const rows = await selectIn(saleIds, (ids) =>
    invoicesOf(actor)
      .select(['saleId', 'id', 'number', 'customerName', 'balance'])
      .where('saleId', 'in', ids),
  );
  return new Map(
    rows.map(({ saleId, number, ...row }) => [saleId, { ...row, number: number ?? '' }]),
  );
}
