import { fromMilli, scale, toMilli } from '../decimal';
import { addTo } from '../lists';
import { fail, ok, type Result } from '../result';
import { lineTotal, stockUnits } from './lines';

import type { Payback, RefundRequest, SaleLine } from '../api/sales';

interface Refundable {
  lines: readonly SaleLine[];
  paybacks: readonly Pick<Payback, 'lines'>[];
}

/** Thousandths already paid back, by line index. */
export function refundedMilli({ paybacks }: Refundable): Map<number, number> {
  const refunded = new Map<number, number>();
  for (const { index, qty } of paybacks.flatMap((payback) => payback.lines)) {
    addTo(refunded, index, toMilli(qty));
  }
  return refunded;
}

export interface PricedRefund {
  lines: Payback['lines'];
  /** Thousandths of each product that would go back on the shelf. */
  units: Map<string, number>;
}

/**
 * Each refund is the rounded running share less the share before it, so partial refunds
 * add up to exactly what was paid and taken from stock, and never to more.
 */
export function priceRefund(
  sale: Refundable,
  wanted: RefundRequest['lines'],
): Result<PricedRefund> {
  const refunded = refundedMilli(sale);
  const priced: PricedRefund = { lines: [], units: new Map() };
  for (const { index, qty } of wanted) {
    const line = sale.lines[index];
    if (!line) return fail('That line is not on this sale.');
    const sold = toMilli(line.qty);
    const before = refunded.get(index) ?? 0;
    const after = before + toMilli(qty);
    if (after > sold)
      return fail(`Only ${fromMilli(sold - before)} of ${line.name} is left to refund.`);
    refunded.set(index, after);

    const share = (whole: number): number => scale(whole, after, sold) - scale(whole, before, sold);
    priced.lines.push({ index, qty, amount: share(Math.max(0, lineTotal(line))) });
    for (const [productId, milli] of stockUnits([line]))
      addTo(priced.units, productId, share(milli));
  }
  return ok(priced);
}
