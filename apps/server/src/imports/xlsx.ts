import { posix } from 'node:path';

import { invalid } from '../refusal';
import { localName, openArchive, tooLargeUnpacked, type ReadPart } from './archive';
import { MAX_COLUMNS, type Grid, type Line } from './cells';
import {
  builtInFormat,
  cellValue,
  numberFormat,
  storedText,
  type NumberFormat,
  type StoredCell,
} from './xlsx-values';

const MAX_STRINGS = 1_000_000;
const MAX_CHARACTERS = 20_000_000;
/** Excel's own limit on cell formats. No list of sheets or parts is longer. */
const MAX_LISTED = 65_536;

interface Workbook {
  read: ReadPart;
  strings: string[];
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
      // A copy, because a slice would keep the whole chunk of XML around it in memory.
      const taken = Buffer.from(collected).toString();
      collected = '';
      return taken;
    },
  };
}

async function readStrings(read: ReadPart, path: string): Promise<string[]> {
  const strings: string[] = [];
  const { mark, text, take } = textCollector();
  await read(path, {
    open: (name) => mark(name, true),
    text,
    close(name) {
      mark(name, false);
      if (name === 'si' && strings.push(storedText(take())) > MAX_STRINGS) throw tooLargeUnpacked();
    },
  });
  return strings;
}

async function readFormats(read: ReadPart, path: string): Promise<NumberFormat[]> {
  const custom = await listed(read, path, 'numFmts', 'numFmt');
  const codes = new Map(custom.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  return (await listed(read, path, 'cellXfs', 'xf')).map(({ numFmtId }) =>
    numberFormat(codes.get(numFmtId) ?? builtInFormat(Number(numFmtId))),
  );
}

/** `C7` is in column 2. */
const columnOf = (reference: string): number =>
  [...reference.replace(/\d+$/, '')].reduce(
    (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
    0,
  ) - 1;

function scanSheet(book: Workbook, path: string, visit: (line: Line) => void, last = Infinity) {
  const { mark, text, take } = textCollector();
  let line: Line = { number: 0, values: [] };
  let cell: Omit<StoredCell, 'content'> = { hasFormula: false };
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
        cell = { type: t, format: book.formats[Number(s)], hasFormula: false };
      }
    },
    text,
    close(name) {
      mark(name, false);
      if (name === 'row' && line.values.length > 0 && line.number <= last) visit(line);
      if (name !== 'c') return;
      if (!(column >= 0 && column < MAX_COLUMNS)) throw new RangeError('No such column');
      const value = cellValue({ ...cell, content: take() }, book.strings);
      if (value !== '') line.values[column] = value;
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
