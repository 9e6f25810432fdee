import { searchWords, type Page } from '@companion/core';

import { readRow } from './rows';

import type { Parts } from './parts';
import type { Journal, JournalRow } from './ports';
import type { SaleRecord, ShiftEntry } from './records';

const KEPT_MS = 30 * 24 * 3_600_000;
const PAGE = 30;

/** Calls `visit` with the journal's entries, newest first, in batches, while it returns true. */
async function walk(
  journal: Journal,
  { from, size }: { from: string; size: number },
  visit: (rows: JournalRow[]) => boolean | Promise<boolean>,
): Promise<boolean> {
  for (let place = from; ;) {
    const rows = await journal.after(place, size);
    if (!(await visit(rows))) return false;
    if (rows.length < size) return true;
    place = rows.at(-1)?.place ?? '';
  }
}

/** This device's receipts, newest first, by receipt number, reference or product name. */
export async function searchHistory(
  journal: Journal,
  query: string,
  cursor = '',
): Promise<Page<SaleRecord>> {
  const words = searchWords(query);
  const found: JournalRow[] = [];
  await walk(journal, { from: cursor, size: words.length > 0 ? 500 : PAGE + 1 }, (rows) => {
    found.push(...rows.filter(({ search }) => search && words.every((w) => search.includes(w))));
    return found.length <= PAGE;
  });
  const rows = found.slice(0, PAGE);
  return {
    items: rows.map(readRow).filter((record) => record?.kind === 'sale'),
    nextCursor: found.length > PAGE ? (rows.at(-1)?.place ?? null) : null,
  };
}

export const sendAgain = (entry: ShiftEntry): ShiftEntry => ({
  ...entry,
  upload: 'pending',
  attempts: 0,
});

/** A server restored from a backup has lost what it acknowledged since, so all of it goes again. */
export function requeueHistory({ ports, ledger }: Parts): Promise<boolean> {
  return walk(ports.journal, { from: '', size: 500 }, (rows) =>
    ledger.commit(() =>
      rows
        .map((row) => ledger.items.get(row.id) ?? readRow(row))
        .filter((record) => record?.kind === 'sale' || record?.kind === 'cash')
        .filter(({ upload }) => upload === 'done')
        .map(sendAgain),
    ),
  );
}

/** `now` is the server's. The live shift's records stay, because its limits are derived from them. */
export function pruneHistory({ ports, ledger }: Parts, now: number): Promise<void> {
  const { terms } = ledger.usage;
  const before = Math.min(now - KEPT_MS, terms ? Date.parse(terms.preparedAt) : now);
  return ports.journal.prune(before).catch(() => undefined);
}
