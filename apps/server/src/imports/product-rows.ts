import {
  category,
  productDetails,
  toMilli,
  tracking,
  type Currency,
  type ProductDetails,
} from '@companion/core';

import { numberReaders, type NumberReaders } from './numbers';
import { checked, code, oneOf, rowReaders, type RowReader } from './readers';
import { readSheet } from './sheet';

import type { ReadOptions, Reading } from './reading';

const REQUIRED = ['sku', 'name', 'price'];
const KNOWN = [...REQUIRED, 'barcode', 'tax_percent', 'category', 'tracking', 'stock'];

/** A field that is undefined keeps its stored value. */
export interface ProductRow
  extends
    Pick<ProductDetails, 'sku' | 'name' | 'price'>,
    Partial<Pick<ProductDetails, 'barcode' | 'taxRate' | 'category' | 'tracking'>> {
  number: number;
  stockMilli: number;
}

function readRow(
  { cell, read, given }: RowReader,
  { amount, percent, quantity }: NumberReaders,
): Omit<ProductRow, 'number'> | undefined {
  const { shape } = productDetails;
  const sku = read('sku', code(shape.sku));
  const name = read('name', checked(shape.name));
  const price = read('price', amount);
  const rest = {
    barcode: cell('barcode') === '' ? null : given('barcode', code(shape.barcode)),
    taxRate: given('tax_percent', percent),
    category: given('category', oneOf(category.options)),
    tracking: given('tracking', oneOf(tracking.options)),
    stockMilli: toMilli(given('stock', quantity) ?? '0'),
  };
  if (sku === undefined || name === undefined || price === undefined) return undefined;
  return { sku, name, price, ...rest };
}

/** Checks every row of a product file. */
export async function readProductRows(
  bytes: Uint8Array,
  money: Currency,
  { decimal, progress }: ReadOptions = {},
): Promise<Reading<ProductRow>> {
  const layout = { required: REQUIRED, wants: (name: string) => KNOWN.includes(name) };
  const sheet = await readSheet(bytes, layout, progress);
  const { problems, notes, ignoredColumns } = sheet;
  const numbers = numberReaders(sheet, ['price', 'tax_percent', 'stock'], money, decimal);
  const readerOf = rowReaders(sheet);
  const bySku = new Map<string, ProductRow>();
  for (const line of sheet.rows) {
    const row = readRow(readerOf(line), numbers);
    if (!row) continue;
    const first = bySku.get(row.sku);
    if (first) {
      const cause = `Row ${first.number} has the same SKU.`;
      problems.add({ row: line.number, column: 'sku', value: row.sku, cause });
    } else bySku.set(row.sku, { number: line.number, ...row });
  }
  return { rows: [...bySku.values()], problems, notes: [...notes], ignoredColumns };
}
