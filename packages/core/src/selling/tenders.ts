import { LIMITS } from '../limits';
import { sumOf } from '../lists';
import { fail, ok, type Result } from '../result';
import { lineTotal, saleTotal } from './lines';
import { referenceKey } from './mobile-money';

import type { SaleUpload, Tender } from '../api/sales';
import type { Currency } from '../money';
import type { Refusal } from './refusals';

export const tendered = (tenders: readonly Tender[], method: Tender['method']): number =>
  sumOf(tenders, (tender) => (tender.method === method ? tender.amount : 0));

/** Cash that stayed in the drawer. */
export const cashTaken = (sale: Pick<SaleUpload, 'payments' | 'change'>): number =>
  tendered(sale.payments, 'cash') - sale.change;

export const referenceKeys = (tenders: readonly Tender[]): string[] =>
  tenders.flatMap(({ method, reference = '' }) =>
    method === 'mobile_money' ? [referenceKey(reference)] : [],
  );

/** Cash must cover what mobile money leaves, only cash gives change, and credit stands alone. */
export function changeFor(total: number, tenders: readonly Tender[]): Result<number, Refusal> {
  if (referenceKeys(tenders).includes('')) return fail({ code: 'reference_required' });
  if (tenders.some(({ method }) => method === 'credit') && tenders.length > 1) {
    return fail({ code: 'credit_split' });
  }
  if (tenders.length > LIMITS.tenders) return fail({ code: 'too_many_tenders' });
  const paid = sumOf(tenders, (tender) => tender.amount);
  if (paid > LIMITS.amount) return fail({ code: 'too_large' });
  if (paid - tendered(tenders, 'cash') > total) return fail({ code: 'overpaid' });
  return paid < total ? fail({ code: 'underpaid' }) : ok(paid - total);
}

export function addsUp(sale: SaleUpload): boolean {
  const change = changeFor(sale.total, sale.payments);
  return (
    change.ok &&
    change.value === sale.change &&
    saleTotal(sale.lines) === sale.total &&
    sale.lines.every((line) => !line.discount || lineTotal(line) >= 0)
  );
}

/** The next round sums above an amount, as a customer would make them up from notes. */
export function roundSums(due: number, money: Currency, count = 3): number[] {
  const sums = new Set<number>();
  const smallest = Math.max(10 ** money.currencyDigits, 10 ** (String(due).length - 2));
  for (let unit = smallest; sums.size < count && unit < LIMITS.amount; unit *= 10) {
    for (const note of [unit * 5, unit * 10]) {
      if (due % note !== 0 || due === 0) sums.add(due - (due % note) + note);
    }
  }
  return [...sums].slice(0, count);
}
