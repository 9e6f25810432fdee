import { setImmediate } from 'node:timers/promises';

import { businessDay, field, type Page, type PageQuery } from '@companion/core';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';

import { validated } from '../refusal';

import type { Actor } from '../auth/actor';

const ROWS_AT_ONCE = 500;

/** Rows are fetched as `pieces` is read. Permissions are checked before it is handed over. */
export interface CsvExport {
  fileName: string;
  pieces: AsyncIterable<string>;
}

/** A spreadsheet would run text that starts like a formula; after an apostrophe it stays text. */
export const text = (value: string | null = ''): string =>
  (value ?? '').replace(/^(?=[\s']*[=+@-])/, "'");

/** A leading tab is invisible, and keeps a spreadsheet from making `0012` a number or `3-4` a date. */
export const code = (value: string | null = ''): string =>
  value && /^\d/.test(value) ? `\t${value}` : text(value);

/** Each heading with its cell. What a user typed must pass through `text` or `code`. */
export type Columns<Item> = (readonly [heading: string, cell: (item: Item) => string])[];

export function csvExport<Item>(
  actor: Actor,
  name: string,
  columns: Columns<Item>,
  load: (query: PageQuery) => Promise<Page<Item>>,
): CsvExport {
  // Some spreadsheets split at semicolons and tabs too, which could lay bare a formula.
  const lines = (rows: string[][]): string =>
    stringify(rows, { record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ });
  async function* pieces(): AsyncGenerator<string> {
    // Without the byte-order mark, Excel does not read the file as UTF-8.
    yield `\ufeff${lines([columns.map(([heading]) => heading)])}`;
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await load({ cursor, limit: ROWS_AT_ONCE });
      yield lines(items.map((item) => columns.map(([, cell]) => cell(item))));
      cursor = nextCursor ?? undefined;
      // SQLite answers without yielding, so a fast download would keep every till waiting.
      await setImmediate();
    } while (cursor);
  }
  const today = businessDay(actor.now(), actor.membership.tenant.timeZone);
  return { fileName: `${name}-${today}.csv`, pieces: pieces() };
}

const period = z
  .object({ from: field.day.optional(), to: field.day.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last day is before the first.',
  });

/** The business's days, both included. */
export type Period = z.infer<typeof period>;

export const checkedPeriod = (input: Period): Period => validated(period, input);
