import { lineAmount, snapshotOf, type Product, type SaleLine } from '@companion/core';

import type { Catalogue } from './catalogue';

export const priced = (catalogue: Catalogue, item: Product): Omit<SaleLine, 'qty'> => ({
  productId: item.id,
  unitPrice: item.price,
  ...snapshotOf(item, (id) => catalogue.byId(id)),
});

/** A line whose price has changed, or, with no `to`, whose product is no longer sold. */
export interface PriceChange {
  name: string;
  from: number;
  to?: number;
}

/** Brings lines to today's catalogue. A discount never stays larger than its line. */
export function reprice(
  catalogue: Catalogue,
  lines: readonly SaleLine[],
): { lines: SaleLine[]; changes: PriceChange[] } {
  const changes: PriceChange[] = [];
  const current = lines.flatMap((line) => {
    const known = catalogue.byId(line.productId);
    const today = known?.archived ? undefined : known;
    if (today?.price !== line.unitPrice)
      changes.push({ name: line.name, from: line.unitPrice, to: today?.price });
    if (!today) return [];
    const discount = line.discount && Math.min(line.discount, lineAmount(line.qty, today.price));
    return { ...line, ...priced(catalogue, today), ...(line.discount ? { discount } : {}) };
  });
  return { lines: current, changes };
}
