import { fromMilli } from '../decimal';
import { discountTotal, saleTotal, stockUnits } from './lines';

import type { Refusal } from './refusals';
import type { Product } from '../api/catalogue';
import type { SaleLine } from '../api/sales';
import type { ShiftSummary } from '../api/shifts';

export const OFFLINE_HOURS = 12;

/** How far a clock may be wrong before it counts as set back. */
export const CLOCK_SLACK_MS = 5 * 60_000;

export type OfflineTerms = Pick<
  ShiftSummary,
  | 'offlineAllowed'
  | 'discountsAllowed'
  | 'allocationsRequired'
  | 'preparedAt'
  | 'offlineExpiresAt'
  | 'maxSaleAmount'
  | 'maxOfflineTotal'
>;

/** What the shift has used so far. */
export interface OfflineUsage {
  offlineTotal: number;
  /** Thousandths left of a product's allocation. */
  allocationLeft(productId: string): number;
}

type Traits = Pick<Product, 'category' | 'tracking'>;

/** Why an item needs a connection, as a word: `pharmacy`, `serial` and so on. */
function offlineBlock(item: Traits & { comboItems: readonly Traits[] }): string | undefined {
  const blocked = [item, ...item.comboItems].find(
    ({ category, tracking }) => category !== 'general' || tracking !== 'none',
  );
  return blocked && (blocked.category === 'general' ? blocked.tracking : blocked.category);
}

export function checkOfflineWindow(terms: OfflineTerms, at: number): Refusal | undefined {
  if (!terms.offlineAllowed) return { code: 'offline_disabled' };
  const inside =
    at < Date.parse(terms.offlineExpiresAt) && at >= Date.parse(terms.preparedAt) - CLOCK_SLACK_MS;
  return inside ? undefined : { code: 'offline_window' };
}

/** The rules for an offline sale, applied by the till before the receipt and by the server after. */
export function checkOfflineSale(
  terms: OfflineTerms,
  usage: OfflineUsage,
  lines: readonly SaleLine[],
  at: number,
): Refusal | undefined {
  const closed = checkOfflineWindow(terms, at);
  if (closed) return closed;

  const blocked = lines.find(offlineBlock);
  if (blocked) return { code: 'blocked_item', name: blocked.name };
  if (!terms.discountsAllowed && discountTotal(lines) > 0) return { code: 'discount_not_allowed' };

  const total = saleTotal(lines);
  const { maxSaleAmount, maxOfflineTotal } = terms;
  if (maxSaleAmount !== null && total > maxSaleAmount) {
    return { code: 'sale_limit', limit: maxSaleAmount };
  }
  if (maxOfflineTotal !== null && usage.offlineTotal + total > maxOfflineTotal) {
    return { code: 'offline_total', left: Math.max(0, maxOfflineTotal - usage.offlineTotal) };
  }

  if (!terms.allocationsRequired) return undefined;
  for (const [productId, wanted] of stockUnits(lines)) {
    const left = usage.allocationLeft(productId);
    if (wanted <= left) continue;
    const line = lines.find((candidate) => stockUnits([candidate]).has(productId));
    const name = line?.productId === productId ? line.name : `an item in ${line?.name}`;
    return { code: 'allocation', name, left: fromMilli(Math.max(0, left)) };
  }
  return undefined;
}
