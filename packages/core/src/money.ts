import { onePlus, parseDecimal, scale, withDecimals } from './decimal';
import { sumOf } from './lists';

import type { Result } from './result';

/** The server supplies the ISO 4217 digits, because `Intl` differs for some currencies. */
export interface Currency {
  currency: string;
  currencyDigits: number;
}

export const parseAmount = (text: string, money: Currency): Result<number> =>
  parseDecimal(text, money.currencyDigits);

/** `1250.50`: the form that a field is filled with. */
export const plainAmount = (minor: number, money: Currency): string =>
  withDecimals(minor, money.currencyDigits);

/** `1,250.50` */
export const groupedAmount = (minor: number, money: Currency): string =>
  plainAmount(minor, money).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** `KES 1,250.50` */
export const formatAmount = (minor: number, money: Currency): string =>
  `${money.currency} ${groupedAmount(minor, money)}`;

export const lineAmount = (qty: string, unitPrice: number): number => scale(qty, unitPrice);

/** Tax added on top of a net amount, as on an invoice. */
export const taxOn = (net: number, rate: string): number => scale(net, rate);

/** Tax contained in a shelf price. */
export const taxInside = (gross: number, rate: string): number => scale(gross, rate, onePlus(rate));

export interface InvoiceTotals {
  lines: { net: number; tax: number }[];
  subtotal: number;
  tax: number;
  total: number;
}

export function invoiceTotals(
  lines: readonly { qty: string; unitPrice: number; taxRate: string }[],
): InvoiceTotals {
  const amounts = lines.map(({ qty, unitPrice, taxRate }) => {
    const net = lineAmount(qty, unitPrice);
    return { net, tax: taxOn(net, taxRate) };
  });
  const subtotal = sumOf(amounts, (line) => line.net);
  const tax = sumOf(amounts, (line) => line.tax);
  return { lines: amounts, subtotal, tax, total: subtotal + tax };
}
