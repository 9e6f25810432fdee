import { fold, LIMITS } from '@companion/core';

import { invalid } from '../refusal';
import { textOf, type Cell, type Grid, type Line } from './cells';
import { csvGrids } from './csv';
import { Problems } from './problems';
import { xlsxGrids } from './xlsx';

export interface Column {
  heading: string;
  /** `Tax %` and `TAX PERCENT` are both `tax_percent`. */
  name: string;
}

export interface Sheet {
  columns: Column[];
  rows: Line[];
  /** Starts with the rows that do not fit the header, which are left out of `rows`. */
  problems: Problems;
  /** What the person should know about how the file was read. */
  notes: Set<string>;
}

export interface Layout {
  required: readonly string[];
  /** Whether a column's cells are needed. The others are dropped as they are read. */
  wants(name: string): boolean;
}

/** Told how many rows have been read, and then saved, out of `total`. */
export type Progress = (stage: 'read' | 'saved', rows: number, total: number) => void;

export const ROWS_A_STEP = 10_000;
const HEADER_WITHIN = 50;
const LONGEST_HEADING = 200;
const MAX_CELLS = 2_000_000;

const columnName = (heading: string): string =>
  fold(heading.replace('%', ' percent'))
    .replace(/[^\p{L}\p{N}]+/gu, '_')
    .replace(/^_|_$/g, '');

const tooMuch = (what: string): Error =>
  invalid('file', `The file ${what}. Split it into smaller files.`);

async function gridsOf(bytes: Uint8Array): Promise<Grid[]> {
  if (bytes.length > LIMITS.fileBytes) throw tooMuch(`is over ${LIMITS.fileBytes / 2 ** 20} MB`);
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return buffer.toString('hex', 0, 4) === '504b0304' ? xlsxGrids(buffer) : csvGrids(buffer);
}

/** A grid's header is its first row that names every required column. */
async function findHeaders(grids: Grid[], required: readonly string[]) {
  const found: { grid: Grid; number: number; columns: Column[] }[] = [];
  let closest = required;
  for (const grid of grids) {
    await grid.scan(({ number, values }) => {
      if (found.at(-1)?.grid === grid) return;
      const columns = Array.from(values, (cell) => textOf(cell).slice(0, LONGEST_HEADING)).map(
        (heading) => ({
          heading,
          name: columnName(heading),
        }),
      );
      const missing = required.filter((name) => !columns.some((column) => column.name === name));
      if (missing.length < closest.length) closest = missing;
      if (missing.length === 0) found.push({ grid, number, columns });
    }, HEADER_WITHIN);
  }
  // Any delimiter finds a lone required column; the right one finds the most beside it.
  if (!grids[0]?.name) found.sort((a, b) => b.columns.length - a.columns.length);
  const [header, ...others] = found;
  if (header) return { header, skipped: others.flatMap(({ grid }) => grid.name ?? []) };
  throw invalid(
    'file',
    `The file needs a header row that names ${required.join(', ')}. Missing: ${closest.join(', ')}.`,
  );
}

/** A pass that keeps nothing, so that a file past the limits is refused before it fills memory. */
async function countRows(grid: Grid, after: number, width: number): Promise<number> {
  let count = 0;
  await grid.scan(({ number }) => {
    if (number > after && ++count > LIMITS.importRows)
      throw tooMuch(`has over ${LIMITS.importRows.toLocaleString('en')} rows`);
    if (count * width > MAX_CELLS)
      throw tooMuch(`has over ${MAX_CELLS.toLocaleString('en')} cells`);
  });
  if (count === 0) throw invalid('file', 'The file has no rows under its header.');
  return count;
}

/** Reads a CSV or xlsx file as spreadsheets save it. A row's values line up with `columns`. */
export async function readSheet(
  bytes: Uint8Array,
  { required, wants }: Layout,
  progress?: Progress,
): Promise<Sheet & { ignoredColumns: string[] }> {
  const { header, skipped } = await findHeaders(await gridsOf(bytes), required);
  const headed = header.columns.flatMap((column, at) => (column.heading ? { ...column, at } : []));
  const columns = headed.filter(({ name }) => wants(name));
  const names = new Set<string>();
  for (const { name } of columns) {
    if (names.has(name))
      throw invalid('file', `Row ${header.number} names the column ${name} twice.`);
    names.add(name);
  }
  const width = (headed.at(-1)?.at ?? 0) + 1;

  const total = await countRows(header.grid, header.number, columns.length);
  const unheaded = header.columns.flatMap(({ heading }, at) => (heading || at >= width ? [] : at));
  const notes = new Set(
    skipped.map((name) => `The sheet "${name}" was not read. Import it separately.`),
  );
  const rows: Line[] = [];
  const problems = new Problems();
  await header.grid.scan(({ number, values }) => {
    if (number <= header.number) return;
    const count = rows.length + problems.count + 1;
    if (count % ROWS_A_STEP === 0) progress?.('read', count, total);
    if (unheaded.some((at) => values[at])) notes.add('A column without a heading is ignored.');
    const stray = values.slice(width).find((cell) => textOf(cell) !== '');
    if (stray === undefined) {
      rows.push({ number, values: columns.map(({ at }): Cell => values[at] ?? '') });
      return;
    }
    const cause =
      'It has no heading. Give it one, or put quotation marks around a value that contains the separator.';
    problems.add({ row: number, column: 'extra value', value: textOf(stray), cause });
  });
  return {
    columns,
    rows,
    problems,
    notes,
    ignoredColumns: headed.filter(({ name }) => !wants(name)).map(({ heading }) => heading),
  };
}
