import { addDays, format, parseISO } from 'date-fns';

import { scale } from '../decimal';
import { taxInside } from '../money';
import { lineTax, lineTotal } from '../selling/lines';
import { sentenceCase } from '../text';

import type { InvoiceDraftLine } from './forms';
import type { Product } from '../api/catalogue';
import type { Invoice, InvoiceLine, InvoiceStatus } from '../api/invoices';
import type { SaleLine } from '../api/sales';

const DAYS_TO_PAY = 30;

export const usualDueDate = (issueDate: string): string =>
  format(addDays(parseISO(issueDate), DAYS_TO_PAY), 'yyyy-MM-dd');

/** Where an issued invoice stands. One whose goods all came back unpaid for is void. */
export function settlementOf({
  total,
  paid,
  credited,
}: Pick<Invoice, 'total' | 'paid' | 'credited'>): Pick<Invoice, 'status' | 'balance'> {
  const balance = total - paid - credited;
  if (balance > 0) return { balance, status: paid > 0 ? 'partially_paid' : 'issued' };
  return { balance, status: credited > 0 && paid === 0 ? 'void' : 'paid' };
}

export const awaitsPayment = (status: InvoiceStatus): boolean =>
  status === 'issued' || status === 'partially_paid';

type Dated = Pick<Invoice, 'status' | 'dueDate'>;

/** `today` is the business's day, from `businessDay`. */
export const isOverdue = ({ status, dueDate }: Dated, today: string): boolean =>
  awaitsPayment(status) && dueDate < today;

export const invoiceStatusLabel = (invoice: Dated, today: string): string =>
  isOverdue(invoice, today) ? 'Overdue' : sentenceCase(invoice.status);

/** Why an invoice cannot be voided, if it cannot. */
export function voidObstacle({
  status,
  paid,
  saleId,
}: Pick<Invoice, 'status' | 'paid' | 'saleId'>): string | undefined {
  if (status === 'draft') return 'A draft is deleted, not voided.';
  if (status === 'void') return 'This invoice is already void.';
  if (saleId) return 'This invoice is for a credit sale. Void or refund the sale instead.';
  return paid > 0 ? 'This invoice has payments. Reverse them first.' : undefined;
}

/** A shelf price includes tax, and an invoice adds it, so the line takes the price net of tax. */
export const invoiceLineFor = ({
  id,
  name,
  price,
  taxRate,
}: Pick<Product, 'id' | 'name' | 'price' | 'taxRate'>): InvoiceDraftLine => ({
  productId: id,
  description: name,
  qty: '1',
  unitPrice: price - taxInside(price, taxRate),
  taxRate,
});

/** Net and tax are the receipt's own, so the totals agree; the unit price is rounded from them. */
export function creditSaleLine(line: SaleLine): InvoiceLine {
  const { productId, name, qty, taxRate, discount } = line;
  const tax = lineTax(line);
  const net = lineTotal(line) - tax;
  const description = discount ? `${name} (discounted)` : name;
  return { productId, description, qty, unitPrice: scale(net, 1, qty), taxRate, net, tax };
}

/** A refund first cancels what is still owed. Only the rest was ever paid, and is paid back. */
export function splitCreditRefund(
  amount: number,
  balance: number,
): { credited: number; paidBack: number } {
  const credited = Math.min(amount, balance);
  return { credited, paidBack: amount - credited };
}
