import { fold, searchWords } from '@companion/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Page, readProduct, toEntry } from './catalogue-page';

const text = fc.string({ unit: fc.constantFrom(...'abé1 \t\n\u001e\u001f"'), maxLength: 8 });

const productNamed = (name, n) => ({
  id: `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`,
  sku: 'S',
  barcode: null,
  name,
  price: n,
  taxRate: '0',
  kind: 'single',
  comboItems: [],
  tracking: 'none',
  category: 'general',
  archived: false,
});

test('a page finds what a plain filter finds as a search is typed and erased, and gives its entries back', () => {
  fc.assert(
    fc.property(fc.array(text, { minLength: 1 }), text, fc.nat(6), (names, query, limit) => {
      const products = names.map(productNamed);
      const page = new Page(Page.of(products.map(toEntry)).text);
      const typed = Array.from({ length: query.length + 1 }, (_, end) => query.slice(0, end));
      for (const words of [...typed, ...typed.toReversed()].map(searchWords)) {
        const wanted = products.filter(({ name }) =>
          words.every((word) => fold(name).includes(word)),
        );
        for (const most of [0, limit])
          expect(page.matches('words', words, most).map(readProduct)).toEqual(
            wanted.slice(0, most),
          );
      }
      expect(page.entries()).toEqual(products.map(toEntry));
    }),
    { seed: 5, numRuns: 500 },
  );
});
