import { isUtf8 } from 'node:buffer';
import { setImmediate } from 'node:timers/promises';

import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { tidy, type Grid } from './cells';
import { invalid } from '../refusal';

const DELIMITERS = [',', ';', '\t', '|'];
/** Characters parsed at a time, which is also the longest row. */
const WINDOW = 2 ** 16;
/** As many as a spreadsheet has, empty ones included. */
const LAST_ROW = 2 ** 20;

/** Node's own decoder takes Windows-1252 for Latin-1, which has no euro sign. */
function decode(bytes: Buffer): string {
  if (['fffe', 'feff'].includes(bytes.toString('hex', 0, 2))) return iconv.decode(bytes, 'utf-16');
  return iconv.decode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** People type a space before a quoted value, which makes the marks part of it. */
const valueOf = (field: string): string =>
  tidy(/^ +".*" *$/.test(field) ? field.trim().slice(1, -1).replaceAll('""', '"') : field);

const unreadable = (row: number): Error =>
  invalid(
    'file',
    `Row ${row} is too long, or has a misplaced quotation mark. Put the whole value in quotation marks, and double any inside it.`,
  );

const splitBy = (text: string, delimiter: string): Grid => ({
  async scan(visit, last) {
    const parser = new Papa.Parser({ delimiter, newline: '\n' });
    let number = 0;
    let rest = '';
    for (let at = 0; at < text.length;) {
      let end = at + WINDOW;
      if (text[end - 1] === '\r') end++;
      const input = rest + text.slice(at, end).replace(/\r\n?/g, '\n');
      const more = (at = end) < text.length;
      const { data, errors, meta }: Papa.ParseResult<string[]> = parser.parse(input, 0, more);
      for (const [index, fields] of data.entries()) {
        if (++number > (last ?? Infinity)) return;
        // The top of a file is tried with every delimiter, and the wrong ones misplace quotes.
        if (!last && errors[0]?.row === index) throw unreadable(number);
        const values = fields.map(valueOf);
        if (values.some(Boolean)) visit({ number, values });
      }
      rest = input.slice(meta.cursor);
      if (rest.length > WINDOW && last) return;
      if (rest.length > WINDOW) throw unreadable(number + 1);
      if (number > LAST_ROW + 1)
        throw invalid('file', 'The file has over a million lines. Remove its empty rows.');
      // A server goes on answering while it reads a large file.
      await setImmediate();
    }
  },
});

export function csvGrids(bytes: Buffer): Grid[] {
  const text = decode(bytes);
  if (text.slice(0, WINDOW).includes('\0')) {
    throw invalid(
      'file',
      'The file is neither CSV nor xlsx. Save it as one of those, without a password.',
    );
  }
  return DELIMITERS.map((delimiter) => splitBy(text, delimiter));
}
