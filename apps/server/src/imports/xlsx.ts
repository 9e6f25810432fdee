import { posix } from 'node:path';

import { invalid } from '../refusal';
import { localName, openArchive, tooLargeUnpacked, type ReadPart } from './archive';
import {
  builtInFormat,
  cellValue,
  numberFormat,
  storedText,
  type NumberFormat,
  type SharedStrings,
  type StoredCell,
} from './xlsx-values';

import type { Grid, Line } from './cells';

const MAX_COLUMNS = 256;
const MAX_STRINGS = 1_000_000;
const STRING_BYTES = 32 * 2 ** 20;
const MAX_CHARACTERS = 20_000_000;
/** Excel's own limit on cell formats. No list of sheets or parts is longer. */
const MAX_LISTED = 65_536;

interface Workbook {
  read: ReadPart;
  strings: SharedStrings;
  formats: NumberFormat[];
}

type Attributes = Record<string, string | undefined>;

/** The attributes of each `name` element inside `parent`. */
async function listed(read: ReadPart, path: string, parent: string, name: string) {
  const found: Attributes[] = [];
  let inside = false;
  await read(path, {
    open(tag, attributes) {
      if (tag === parent) inside = true;
      if (inside && tag === name && found.push(attributes) > MAX_LISTED) throw tooLargeUnpacked();
    },
    close(tag) {
      if (tag === parent) inside = false;
    },
  });
  return found;
}

/** Collects a value, or the runs of a text, leaving out the phonetic guides among them. */
function textCollector() {
  let [collected, wanted, phonetic, total] = ['', false, false, 0];
  return {
    mark(name: string, opening: boolean): void {
      if (name === 'rPh') phonetic = opening;
      if (name === 't' || name === 'v') wanted = opening && !phonetic;
    },
    text(text: string): void {
      if (!wanted) return;
      if ((total += text.length) > MAX_CHARACTERS) throw tooLargeUnpacked();
      collected += text;
    },
    take(): string {
      const taken = collected;
      collected = '';
      return taken;
    },
  };
}

/** Packed in one buffer: as separate strings they would take several times the memory. */
async function readStrings(read: ReadPart, path: string): Promise<SharedStrings> {
  const packed = Buffer.allocUnsafe(STRING_BYTES);
  const starts = new Uint32Array(MAX_STRINGS + 1);
  let [count, end] = [0, 0];
  const { mark, text, take } = textCollector();
  await read(path, {
    open: (name) => mark(name, true),
    text,
    close(name) {
      mark(name, false);
      if (name !== 'si') return;
      const value = storedText(take());
      if (++count > MAX_STRINGS || end + Buffer.byteLength(value) > STRING_BYTES)
        throw tooLargeUnpacked();
      starts[count] = end += packed.write(value, end);
    },
  });
  return (index) =>
    index >= 0 && index < count
      ? packed.toString('utf8', starts[index], starts[index + 1])
      : undefined;
}

async function readFormats(read: ReadPart, path: string): Promise<NumberFormat[]> {
  const custom = await listed(read, path, 'numFmts', 'numFmt');
  const codes = new Map(custom.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return (await listed(read, path, 'cellXfs', 'xf')).map(({ numFmtId }) =>
    numberFormat(codes.get(numFmtId) ?? builtInFormat(Number(numFmtId))),
  );
}

/** `C7` is in column 2. */
function columnOf(reference: string): number {
  let column = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++)
    column = column * 26 + (reference.charCodeAt(at) % 32);
  return column - 1;
}

function scanSheet(book: Workbook, path: string, visit: (line: Line) => void, last = Infinity) {
  const { mark, text, take } = textCollector();
  let line: Line = { number: 0, values: [] };
  let cell: StoredCell = { hasFormula: false };
  let column = -1;
  return book.read(path, {
    open(name, { r, s, t }) {
      mark(name, true);
      if (name === 'f') cell.hasFormula = true;
      if (name === 'row') {
        line = { number: Number(r) || line.number + 1, values: [] };
        column = -1;
      }
      if (name === 'c') {
        column = r ? columnOf(r) : column + 1;
        cell = { type: t, format: book.formats[Number(s ?? 0)], hasFormula: false };
      }
    },
    text,
    close(name) {
      mark(name, false);
      if (name === 'row' && line.values.length > 0 && line.number <= last) visit(line);
      if (name !== 'c') return;
      const value = cellValue(cell, take(), book.strings);
      if (value === '') return;
      if (column < MAX_COLUMNS) line.values[column] = value;
      else if (last === Infinity)
        throw invalid('file', `Row ${line.number} has over ${MAX_COLUMNS} columns.`);
    },
    done: () => line.number > last,
  });
}

/** A workbook's visible sheets, in order. Formulas give their saved results, and are never run. */
export async function xlsxGrids(bytes: Buffer): Promise<Grid[]> {
  const read = await openArchive(bytes);
  const sheets = await listed(read, 'xl/workbook.xml', 'sheets', 'sheet');
  if (sheets.length === 0) throw invalid('file', 'The file is not xlsx. Save it as xlsx or CSV.');
  const links = await listed(read, 'xl/_rels/workbook.xml.rels', 'Relationships', 'Relationship');
  const pathOf = (link?: Attributes): string => posix.resolve('/xl', link?.Target ?? '').slice(1);
  const partOf = (type: string): string => pathOf(links.find(({ Type }) => Type?.endsWith(type)));
  const book = {
    read,
    strings: await readStrings(read, partOf('/sharedStrings')),
    formats: await readFormats(read, partOf('/styles')),
  };
  const paths = new Map(links.map((link) => [link.Id, pathOf(link)]));
  const byPath = new Map<string, Grid>();
  for (const sheet of sheets.filter(({ state = 'visible' }) => state === 'visible')) {
    const path = paths.get(Object.entries(sheet).find(([key]) => localName(key) === 'id')?.[1]);
    if (path)
      byPath.set(path, {
        name: sheet.name,
        scan: (visit, last) => scanSheet(book, path, visit, last),
      });
  }
  return [...byPath.values()];
}
