import {
  addsUp,
  checkOfflineSale,
  discountTotal,
  LIMITS,
  snapshotOf,
  stockUnits,
  type OfflineTerms,
  type OfflineUsage,
  type Product,
  type Refusal,
  type RungSale,
  type SaleLine,
  type SaleUpload,
  type Snapshot,
} from '@companion/core';

import { may, type Actor } from '../auth/actor';
import { maySell, type ShiftRow } from '../shifts/access';

type Products = ReadonlyMap<string, Product>;

const UNKNOWN: Snapshot = {
  name: 'Unknown product',
  taxRate: '0',
  category: 'general',
  tracking: 'none',
  comboItems: [],
};

/** Fills in, from the catalogue, whatever a line's own copy of its product leaves out. */
export function withSnapshots(sale: SaleUpload, products: Products): RungSale {
  const lines = sale.lines.map((line): SaleLine => {
    const product = products.get(line.productId);
    const snapshot = product ? snapshotOf(product, (id) => products.get(id)) : UNKNOWN;
    // V8 takes a slow path for a second spread that adds keys.
    return Object.assign({}, snapshot, line);
  });
  return { ...sale, lines };
}

export const productIdsOf = (sale: SaleUpload): string[] =>
  sale.lines.flatMap((line) => [
    line.productId,
    ...(line.comboItems ?? []).map((item) => item.productId),
  ]);

export const onCredit = (sale: SaleUpload): boolean =>
  sale.payments.some(({ method }) => method === 'credit');

export function catalogueFlags(sale: RungSale, products: Products): string[] {
  const flags = new Set<string>();
  for (const line of sale.lines) {
    const product = products.get(line.productId);
    if (product && product.price !== line.unitPrice) flags.add('price_differs');
    if (product?.archived) flags.add('product_archived');
  }
  return [...flags];
}

/** A combo multiplies two quantities, which can pass what the ledger's integers hold. */
export const fitsLedger = (lines: readonly SaleLine[]): boolean =>
  [...stockUnits(lines).values()].every((milli) => milli <= LIMITS.quantity * 1000);

function checkContents(sale: RungSale, products: Products): Refusal | undefined {
  if (!productIdsOf(sale).every((id) => products.has(id))) return { code: 'unknown_product' };
  return addsUp(sale) && fitsLedger(sale.lines) ? undefined : { code: 'bad_totals' };
}

/** Judged by the terms that the shift was given and the time of the sale, not by today's. */
export function judgeOffline(
  sale: RungSale,
  products: Products,
  terms: OfflineTerms,
  usage: OfflineUsage,
): Refusal | undefined {
  if (onCredit(sale)) return { code: 'credit_offline' };
  return (
    checkContents(sale, products) ??
    checkOfflineSale(terms, usage, sale.lines, Date.parse(sale.createdAt))
  );
}

export const maySellOnline = (actor: Actor, shift: ShiftRow, sale: RungSale): boolean =>
  maySell(actor, shift) &&
  (discountTotal(sale.lines) === 0 || may(actor, 'pos.discount')) &&
  (!onCredit(sale) || may(actor, 'pos.credit'));

/** No receipt has been shown yet, so an online sale is held to today's catalogue. */
export function judgeOnline(
  sale: RungSale,
  products: Products,
  shift: ShiftRow,
): Refusal | undefined {
  if (shift.status === 'closed') return { code: 'shift_closed' };
  const wrong = checkContents(sale, products);
  return (
    wrong ?? (catalogueFlags(sale, products).length > 0 ? { code: 'price_changed' } : undefined)
  );
}
