import { catalogueApi, type Product, type StockLevel } from '@companion/core';
import { useEffect, useState } from 'react';

import { whole } from '@/components/layout/List';
import { useCatalogueSearch } from '@/components/pickers/use-catalogue';
import { useList, type Listing } from '@/providers/reads';
import { useOnline } from '@/stores/connection';

/** A keyboard scanner types a whole code well within this, so it costs one request. */
const PAUSE_MS = 200;

export type Stocked = Product & { stock?: StockLevel[] };

/** Asks the server. Offline, a search falls back on the device's catalogue, which holds no stock. */
export function useStockSearch(locationId?: string) {
  const { query, search, products, more } = useCatalogueSearch(30);
  const [asked, setAsked] = useState('');
  const online = useOnline();
  useEffect(() => {
    const timer = setTimeout(() => setAsked(query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const served = useList(catalogueApi.products, { query: { q: asked, locationId } });
  const fromDevice = !online && !served.value && products.length > 0;
  const listing: Listing<Stocked> = fromDevice
    ? { ...whole(products, served.refresh), more }
    : served;
  return { query, search, listing, fromDevice };
}
