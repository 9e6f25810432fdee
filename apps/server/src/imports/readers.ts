import { fail, ok, type Result } from '@companion/core';

import { textOf, type Cell, type Line } from './cells';

import type { Sheet } from './sheet';
import type { z } from 'zod';

export type Reader<Value> = (cell: string | number) => Result<Value>;

export const checked =
  <Value>(schema: z.ZodType<Value>): Reader<Value> =>
  (cell) => {
    const text = textOf(cell);
    // An unclosed quotation mark swallows the rows below it into one value.
    if (/[\r\n]/.test(text)) return fail('Keep it on one line, and check its quotation marks.');
    const parsed = schema.safeParse(text);
    return parsed.success
      ? ok(parsed.data)
      : fail(parsed.error.issues.map((issue) => issue.message).join(' '));
  };

/** A spreadsheet shows a long number as `4.00638E+12`, saves that in CSV, and keeps only 15 digits. */
const isRounded = (cell: string | number): boolean =>
  typeof cell === 'string'
    ? /^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(cell)
    : cell >= 1e15 || (cell >= 1e11 && Number(cell.toPrecision(6)) === cell);

export const code =
  <Value>(schema: z.ZodType<Value>): Reader<Value> =>
  (cell) =>
    isRounded(cell)
      ? fail('A spreadsheet has rounded this code. Format the column as text and enter it again.')
      : // `="0012"` is how other programs keep a spreadsheet from dropping the zeros.
        checked(schema)(textOf(cell).replace(/^="([^"]*)"$/, '$1'));

export const oneOf =
  <Value extends string>(options: readonly Value[]): Reader<Value> =>
  (cell) => {
    const option = options.find((name) => name === textOf(cell).toLowerCase());
    return option ? ok(option) : fail(`Use one of: ${options.join(', ')}.`);
  };

export interface RowReader {
  /** Undefined where the file has no such column. */
  cell(column: string): Cell | undefined;
  /** Undefined where the cell is wrong, which is then among the sheet's problems. */
  read<Value>(column: string, reader: Reader<Value>): Value | undefined;
  /** As `read`, but an empty cell is no problem. */
  given<Value>(column: string, reader: Reader<Value>): Value | undefined;
}

export function rowReaders({ columns, problems }: Sheet): (line: Line) => RowReader {
  const places = new Map(columns.map(({ name }, at) => [name, at]));
  return ({ number, values }) => {
    const cell: RowReader['cell'] = (column) => values[places.get(column) ?? -1];
    const read: RowReader['read'] = (column, reader) => {
      const value = cell(column) ?? '';
      const result = typeof value === 'object' ? fail(value.cause) : reader(value);
      if (result.ok) return result.value;
      problems.add({ row: number, column, value: textOf(value), cause: result.problem });
      return undefined;
    };
    return {
      cell,
      read,
      given: (column, reader) => ((cell(column) ?? '') === '' ? undefined : read(column, reader)),
    };
  };
}
