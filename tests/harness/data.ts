import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

export const readRows = (folder, name) =>
  parse(readFileSync(join(folder, name)), { columns: true });

const SYLLABLES = ['ka', 'mé', 'lo', 'ri', 'sun', 'ta', 'vo', 'ne', 'bi', 'zu', 'pa'];
const word = (n) => [...n.toString(11)].map((digit) => SYLLABLES[parseInt(digit, 11)]).join('');

/** Real names and barcodes when `RETAIL_DATA` names their folder, and generated ones otherwise. */
export function groceries(count) {
  const folder = process.env.RETAIL_DATA;
  if (folder) return readRows(folder, 'food-products.csv').slice(0, count);
  return Array.from({ length: count }, (_, n) => ({
    barcode: `0${290_000_000_000 + n}`,
    name: `${word((n * 7919) % 14_641)} ${word(n)} 500 g`,
  }));
}

/** A sheet to import, whose SKUs count up from `P0`, with 40 of each product in stock. */
export function productsCsv(products) {
  const rows = products.map(
    ({ barcode, name, price }, n) =>
      `P${n},${barcode},"${name.replaceAll('"', '""')}",${price ?? `${10 + (n % 490)}.50`},40`,
  );
  return ['sku,barcode,name,price,stock', ...rows].join('\n');
}
