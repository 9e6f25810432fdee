import {
  category,
  fail,
  ok,
  parseAmount,
  parsePercent,
  parseQuantity,
  productDetails,
  toMilli,
  tracking,
  type Currency,
  type ProductDetails,
  type Result,
} from '@companion/core';

import { cellProblem, refuseIfAny } from './problems';
import { readSheet, type SheetRow } from './sheet';

import type { z } from 'zod';

const COLUMNS = {
  required: ['sku', 'name', 'price'],
  optional: ['barcode', 'tax_percent', 'category', 'tracking', 'stock'],
} as const;
type Column = (typeof COLUMNS)[keyof typeof COLUMNS][number];

/** A field that is undefined keeps its stored value. */
export interface ProductRow
  extends
    Pick<ProductDetails, 'sku' | 'name' | 'price'>,
    Partial<Pick<ProductDetails, 'barcode' | 'taxRate' | 'category' | 'tracking'>> {
  number: number;
  stockMilli: number;
}

type Reader<Value> = (text: string) => Result<Value>;

/** What a spreadsheet makes of a long code that it takes for a number: `4.00638E+12`. */
const ROUNDED = /^\d(?:[.,]\d+e\+?|e\+)\d+$/i;

const checked =
  <Value>(schema: z.ZodType<Value>): Reader<Value> =>
  (text) => {
    // An unclosed quotation mark swallows the rows below it into one value.
    if (/[\r\n]/.test(text)) return fail('Keep it on one line, and check its quotation marks.');
    const parsed = schema.safeParse(text);
    return parsed.success
      ? ok(parsed.data)
      : fail(parsed.error.issues.map((issue) => issue.message).join(' '));
  };

const code =
  <Value>(schema: z.ZodType<Value>): Reader<Value> =>
  (text) =>
    ROUNDED.test(text)
      ? fail('A spreadsheet has rounded this code. Format the column as text and enter it again.')
      : checked(schema)(text);

const oneOf =
  <Value extends string>(options: readonly Value[]): Reader<Value> =>
  (text) => {
    const option = options.find((name) => name === text.toLowerCase());
    return option ? ok(option) : fail(`Use one of: ${options.join(', ')}.`);
  };

/** Typed at a till, `1.200` is a weight. In a file it may as well be twelve hundred. */
const stock: Reader<string> = (text) =>
  /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)
    ? fail(
        `It could be read two ways. Write ${text.replace(/\D/, '')}, or ${text}0 for the decimal.`,
      )
    : parseQuantity(text);

function readRow(
  { number, cells }: SheetRow<Column>,
  money: Currency,
  problems: string[],
): ProductRow | undefined {
  function read<Value>(column: Column, reader: Reader<Value>): Value | undefined {
    const text = cells[column] ?? '';
    const result = reader(text);
    if (result.ok) return result.value;
    problems.push(cellProblem(number, column, text, result.problem));
    return undefined;
  }
  const given = <Value>(column: Column, reader: Reader<Value>): Value | undefined =>
    cells[column] ? read(column, reader) : undefined;

  const { shape } = productDetails;
  const sku = read('sku', code(shape.sku));
  const name = read('name', checked(shape.name));
  const price = read('price', (text) => parseAmount(text, money));
  const rest = {
    barcode: cells.barcode === '' ? null : given('barcode', code(shape.barcode)),
    taxRate: given('tax_percent', parsePercent),
    category: given('category', oneOf(category.options)),
    tracking: given('tracking', oneOf(tracking.options)),
    stockMilli: toMilli(given('stock', stock) ?? '0'),
  };
  if (sku === undefined || name === undefined || price === undefined) return undefined;
  return { number, sku, name, price, ...rest };
}

/** Checks every row of a product file, and refuses the file if any is wrong. */
export function readProductRows(
  bytes: Uint8Array,
  money: Currency,
): { rows: ProductRow[]; ignoredColumns: string[] } {
  const { rows, problems, ignoredColumns } = readSheet<Column>(bytes, COLUMNS);
  const bySku = new Map<string, ProductRow>();
  for (const sheetRow of rows) {
    const row = readRow(sheetRow, money, problems);
    if (!row) continue;
    const first = bySku.get(row.sku);
    if (first)
      problems.push(
        cellProblem(row.number, 'sku', row.sku, `Row ${first.number} has the same SKU.`),
      );
    else bySku.set(row.sku, row);
  }
  refuseIfAny(problems);
  return { rows: [...bySku.values()], ignoredColumns };
}
