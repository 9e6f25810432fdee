import { scale, toMilli } from '../decimal';
import { addTo, sumOf } from '../lists';
import { lineAmount, taxInside } from '../money';
import { fold } from '../text';

import type { Product } from '../api/catalogue';
import type { PricedLine, RungSale, SaleLine, Snapshot } from '../api/sales';

export function snapshotOf(product: Product, find: (id: string) => Product | undefined): Snapshot {
  const { name, taxRate, category, tracking } = product;
  const comboItems = product.comboItems.map((item) => {
    const part = find(item.productId);
    return { ...item, category: part?.category ?? 'general', tracking: part?.tracking ?? 'none' };
  });
  return { name, taxRate, category, tracking, comboItems };
}

/** What the customer pays for a line: after its discount, tax included. */
export const lineTotal = (line: PricedLine): number =>
  lineAmount(line.qty, line.unitPrice) - (line.discount ?? 0);

export const lineTax = (line: SaleLine): number => taxInside(lineTotal(line), line.taxRate);

export const saleTotal = (lines: readonly PricedLine[]): number => sumOf(lines, lineTotal);

export const discountTotal = (lines: readonly PricedLine[]): number =>
  sumOf(lines, (line) => line.discount ?? 0);

/** Thousandths of each stocked product that the lines take. A combo counts as its components. */
export function stockUnits(lines: readonly SaleLine[]): Map<string, number> {
  const units = new Map<string, number>();
  for (const line of lines) {
    const milli = toMilli(line.qty);
    if (line.comboItems.length === 0) addTo(units, line.productId, milli);
    for (const item of line.comboItems) addTo(units, item.productId, scale(milli, item.qty));
  }
  return units;
}

export const receiptNumber = (shiftCode: string, sequence: number): string =>
  `${shiftCode}-${String(sequence).padStart(4, '0')}`;

/** What a sale is found by: its receipt number, its references and its products' names. */
export const saleSearchText = (number: string, { lines, payments }: RungSale): string =>
  fold(
    [
      number,
      ...payments.map((tender) => tender.reference ?? ''),
      ...lines.map((line) => line.name),
    ].join(' '),
  );
