import { useState } from 'react';

import { useFromTill } from '@/providers/workspace';

import type { Product } from '@companion/core';

/** Searches the device's catalogue, `step` products at a time. A whole code finds its product first. */
export function useCatalogueSearch(step: number) {
  const [{ query, limit }, setSearch] = useState({ query: '', limit: step });
  const products: Product[] = useFromTill(
    ({ catalogue }) => catalogue.revision,
    ({ catalogue }) => {
      const found = catalogue.search(query, limit);
      return found.length > 0 ? found : catalogue.byCode(query);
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
