import { fold, LIMITS } from '@companion/core';
import { CsvError, parse, type Options } from 'csv-parse/sync';

import { invalid } from '../refusal';
import { cellProblem } from './problems';

export interface Columns<Name extends string> {
  required: readonly Name[];
  optional: readonly Name[];
}

export interface SheetRow<Name extends string> {
  /** As a spreadsheet numbers it: from 1, counting titles and empty rows. */
  number: number;
  cells: Partial<Record<Name, string>>;
}

export interface Sheet<Name extends string> {
  rows: SheetRow<Name>[];
  ignoredColumns: string[];
  /** Rows that do not fit the header. They are left out of `rows`. */
  problems: string[];
}

interface Line {
  number: number;
  values: string[];
}

const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN = 50;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw invalid('file', 'The file is not UTF-8 text. Save it as "CSV UTF-8" and try again.');
  }
}

/** Hands each row that is not empty to `visit`. */
function scan(text: string, options: Options, visit: (line: Line) => void): void {
  let last = 0;
  try {
    parse(text, {
      ...options,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      skip_empty_lines: true,
      on_record(record, context) {
        last = context.records + context.empty_lines;
        const values = record.map((value) => value.trim());
        if (values.some(Boolean)) visit({ number: last, values });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      'file',
      `The row after row ${last} has a misplaced quotation mark. Put the whole value in quotation marks, and double any inside it.`,
    );
  }
}

/** `Tax %` and `TAX PERCENT` both become `tax_percent`. */
const columnName = (heading: string): string =>
  fold(heading.replace('%', ' percent'))
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '');

/** The header is the first row that, split by some delimiter, names every required column. */
function findHeader(text: string, required: readonly string[]): Line & { delimiter: string } {
  let closest = required;
  let header: (Line & { delimiter: string }) | undefined;
  for (const delimiter of DELIMITERS) {
    const lenient = {
      delimiter,
      to: HEADER_WITHIN,
      relax_quotes: true,
      skip_records_with_error: true,
    };
    scan(text, lenient, (line) => {
      const names = line.values.map(columnName);
      const missing = required.filter((name) => !names.includes(name));
      if (missing.length < closest.length) closest = missing;
      if (missing.length === 0) header ??= { ...line, delimiter };
    });
    if (header) return header;
  }
  throw invalid(
    'file',
    `The file needs a header row that names ${required.join(', ')}. Missing: ${closest.join(', ')}.`,
  );
}

/** Reads a CSV file as spreadsheets save it, and gives each row's cells by column name. */
export function readSheet<Name extends string>(
  bytes: Uint8Array,
  { required, optional }: Columns<Name>,
): Sheet<Name> {
  if (bytes.length > LIMITS.fileBytes) {
    throw invalid(
      'file',
      `The file is over ${LIMITS.fileBytes / 2 ** 20} MB. Split it into smaller files.`,
    );
  }
  const text = decode(bytes);
  const header = findHeader(text, required);
  const known = [...required, ...optional];
  const names = header.values.map((heading) => known.find((name) => name === columnName(heading)));
  const repeated = names.find((name, at) => name && names.indexOf(name) !== at);
  if (repeated) throw invalid('file', `Row ${header.number} names the column ${repeated} twice.`);
  const width = header.values.map(Boolean).lastIndexOf(true) + 1;

  const rows: SheetRow<Name>[] = [];
  const problems: string[] = [];
  scan(text, { delimiter: header.delimiter, relax_quotes: true }, ({ number, values }) => {
    if (number <= header.number) return;
    if (rows.length + problems.length >= LIMITS.importRows) {
      const limit = LIMITS.importRows.toLocaleString('en');
      throw invalid('file', `The file has over ${limit} rows. Split it into smaller files.`);
    }
    const stray = values.slice(width).find(Boolean);
    if (stray) {
      const cause =
        'It has no heading. Put quotation marks around a value that contains the separator.';
      problems.push(cellProblem(number, 'extra value', stray, cause));
      return;
    }
    const cells: SheetRow<Name>['cells'] = {};
    for (const [at, name] of names.entries()) if (name) cells[name] = values[at];
    rows.push({ number, cells });
  });
  if (rows.length + problems.length === 0)
    throw invalid('file', 'The file has no rows under its header.');
  return {
    rows,
    problems,
    ignoredColumns: header.values.filter((heading, at) => heading && !names[at]),
  };
}
