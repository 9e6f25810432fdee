import { readStored, type Shelf } from '@companion/till';
import { z } from 'zod';

const VIEWS_KEPT = 300;
const savedView = z.object({ v: z.literal(1), savedAt: z.number(), body: z.unknown() });

/** Answers kept on disk to be read offline. They can always be fetched again, so faults are ignored. */
export function keptViews(shelf: Shelf<string>) {
  const remove = (keys: string[]): Promise<void> => shelf.save(keys.map((key) => [key, null]));
  return {
    read: async (url: string) => readStored(savedView, await shelf.get(url).catch(() => '')),
    async save(url: string, body: unknown): Promise<void> {
      try {
        // Single records are what pile up; the lists' first pages are few.
        const keys = await shelf.keys();
        if (keys.length > VIEWS_KEPT) await remove(keys.filter((key) => /[\da-f-]{36}/.test(key)));
        await shelf.save([[url, JSON.stringify({ v: 1, savedAt: Date.now(), body })]]);
      } catch {}
    },
    clear: (): Promise<void> =>
      shelf
        .keys()
        .then(remove)
        .catch(() => undefined),
  };
}
