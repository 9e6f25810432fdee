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
  const shown = products.length;
  const search = (text: string): void => setSearch({ query: text, limit: step });
  const more = (): void =>
    setSearch((last) => (shown === last.limit ? { ...last, limit: shown + step } : last));
  return { query, products, search, more };
}
