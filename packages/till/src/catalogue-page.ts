import { fold, gtinsOf, product, type Product } from '@companion/core';
import { z } from 'zod';

import { readStored } from './records';

/** Products are stored as their values in this order, because a launch reads every byte. */
const FIELDS = [
  'id',
  'sku',
  'barcode',
  'name',
  'price',
  'taxRate',
  'comboItems',
  'tracking',
  'category',
  'kind',
  'archived',
] as const;
const storedProduct = z
  .array(z.unknown())
  .transform((values): unknown =>
    Object.fromEntries(FIELDS.map((name, index) => [name, values[index]])),
  )
  .pipe(product);

export const readProduct = (json: string): Product | undefined => readStored(storedProduct, json);

/**
 * A product as one line: folded text to search, exact codes, then its JSON. An archived one is
 * found by its id alone, because a combo may still hold it.
 */
export function toEntry(item: Product): string {
  const [sku, barcode] = [item.sku, item.barcode ?? ''];
  const codes = item.archived ? [] : [fold(sku), fold(barcode), ...gtinsOf(barcode)];
  return [
    item.archived ? '' : fold(`${item.name} ${sku} ${barcode}`),
    `\t${[item.id, ...codes].join('\t')}\t`,
    JSON.stringify(FIELDS.map((name) => item[name])),
  ].join('\u001f');
}

export const idOfEntry = (entry: string): string => entry.split('\t', 2)[1] ?? '';

export type Column = 'words' | 'codes';

/**
 * Products in name order, as three columns of lines in one string. A launch parses none of it,
 * and a search jumps from hit to hit, so both cost little more than reading the text.
 */
export class Page {
  private readonly columns: Record<Column | 'products', string>;
  /** The last words that no line held. A search that only adds letters to them skips this page. */
  private readonly missed: Partial<Record<Column, string[]>> = {};

  constructor(readonly text: string) {
    const [words = '', codes = '', products = ''] = text.split('\u001e');
    this.columns = { words, codes, products };
  }

  static of(entries: string[]): Page {
    const cells = entries.map((entry) => entry.split('\u001f'));
    const column = (index: number): string => cells.map((cell) => `${cell[index]}\n`).join('');
    return new Page([0, 1, 2].map(column).join('\u001e'));
  }

  entries(): string[] {
    const [words = [], codes, products] = Object.values(this.columns).map((lines) =>
      lines.split('\n'),
    );
    return words
      .slice(0, -1)
      .map((text, line) => [text, codes?.[line], products?.[line]].join('\u001f'));
  }

  /** The JSON of products whose line holds every word. The first word should be the rarest. */
  matches(column: Column, words: string[], limit: number): string[] {
    const narrows = this.missed[column]?.every((old) => words.some((word) => word.includes(old)));
    if (limit === 0 || narrows) return [];
    const found = this.scan(column, words, limit);
    if (found.length === 0) this.missed[column] = words;
    return found;
  }

  private scan(column: Column, [first = '', ...others]: string[], limit: number): string[] {
    const { [column]: lines, products } = this.columns;
    const after = (text: string, from: number): number =>
      text.indexOf('\n', from) + 1 || text.length;
    const found: string[] = [];
    // The starts of the same line in the two columns.
    let [line, json] = [0, 0];
    for (let from = 0; found.length < limit && from < lines.length;) {
      const hit = lines.indexOf(first, from);
      if (hit < 0) break;
      const start = lines.lastIndexOf('\n', hit - 1) + 1;
      from = after(lines, hit);
      if (lines[hit] === '\n') continue;
      if (!others.every((word) => lines.slice(start, from).includes(word))) continue;
      for (; line < start; line = after(lines, line)) json = after(products, json);
      found.push(products.slice(json, after(products, json)));
    }
    return found;
  }
}
