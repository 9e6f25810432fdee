import { useState } from 'react';

import { useFromTill } from '@/providers/workspace';

import type { Product } from '@companion/core';

/** Searches the device's catalogue, `step` products at a time. A barcode is found in any of its forms. */
export function useCatalogueSearch(step: number) {
  const [{ query, limit }, setSearch] = useState({ query: '', limit: step });
  const products: Product[] = useFromTill(
    ({ catalogue }) => catalogue.revision,
    ({ catalogue }) => {
      const found = catalogue.search(query, limit);
      return found.length > 0 || !/\d{8}/.test(query) ? found : catalogue.byCode(query);
    },
  );
  return {
    query,
    products,
    search: (text: string): void => setSearch({ query: text, limit: step }),
    more(): void {
      if (products.length === limit) setSearch({ query, limit: limit + step });
    },
  };
}
