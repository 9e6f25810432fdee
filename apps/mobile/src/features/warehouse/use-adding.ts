import { useState } from 'react';

import { useCatalogueSearch } from '@/components/pickers/use-catalogue';
import { useWorkspace } from '@/providers/workspace';

import { withProduct, withScan, type Draft } from './draft';

import type { Editing } from './use-draft';
import type { Tone } from '@/theme';
import type { Product, Result } from '@companion/core';

/** Adds lines from the device's own catalogue, by search or scan. */
export function useAdding({ current, change }: Editing, onAdded: () => void) {
  const { till } = useWorkspace();
  const { query, products, search, more } = useCatalogueSearch(30);
  const [news, setNews] = useState<{ tone: Tone; message: string }>();
  /** The line whose quantity is to be typed next. */
  const [awaited, setAwaited] = useState<string>();

  function apply(outcome: Result<Draft>): boolean {
    if (outcome.ok) {
      change(outcome.value);
      onAdded();
      search('');
    }
    setNews(outcome.ok ? undefined : { tone: 'bad', message: outcome.problem });
    return outcome.ok;
  }
  function pick(product: Product): void {
    if (apply(withProduct(current(), product, till.now()))) setAwaited(product.id);
  }
  function scan(code: string, type?: string): void {
    const [only, other] = till.catalogue.byCode(code, type);
    if (other) {
      search(code);
      return setNews({ tone: 'waiting', message: 'Several products have that code. Choose one.' });
    }
    // A code that stayed in the field would be joined to a keyboard scanner's next one.
    search('');
    if (!only) return setNews({ tone: 'bad', message: `No product has the code ${code}.` });
    if (!apply(withScan(current(), only, till.now()))) return undefined;
    const qty = current().lines.at(-1)?.typed;
    return setNews({ tone: 'good', message: qty ? `${only.name}: ${qty}` : `Added ${only.name}` });
  }
  /** Enter after words leaves their results in view. After anything else it was a scan. */
  function enter(text: string): void {
    const words = till.catalogue.byCode(text).length === 0 && till.catalogue.search(text, 1)[0];
    if (text.trim() && !words) scan(text);
  }
  /** A quantity has the focus, and may soon differ from what the last scan reported. */
  function arrived(): void {
    setAwaited(undefined);
    setNews(undefined);
  }
  return { query, products, search, more, news, awaited, arrived, pick, scan, enter };
}
