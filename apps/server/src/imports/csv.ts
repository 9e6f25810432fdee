import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';

import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';

import { invalid } from '../refusal';
import { MAX_COLUMNS, tidy, type Grid } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 2 ** 16;
const ROW_BYTES = 2 ** 17;

/** Node's own decoder takes Windows-1252 for Latin-1, which has no euro sign. */
function asUtf8(bytes: Buffer): Buffer {
  const utf16 = ['fffe', 'feff'].includes(bytes.toString('hex', 0, 2));
  if (!utf16 && isUtf8(bytes)) return bytes;
  return Buffer.from(iconv.decode(bytes, utf16 ? 'utf-16' : 'windows-1252'));
}

/** Pauses between pieces, so that a server goes on answering while it reads a large file. */
async function* pieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield bytes.subarray(at, at + CHUNK_BYTES);
    await setImmediate();
  }
}

const splitBy = (text: Buffer, delimiter: string): Grid => ({
  async scan(visit, last) {
    let number = 0;
    const parser = parse({
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      // Together these bound a row: empty values alone would not count towards its size.
      ignore_last_delimiters: MAX_COLUMNS,
      max_record_size: ROW_BYTES,
      on_record(record: string[]) {
        const values = record.map(tidy);
        number++;
        if (number <= (last ?? Infinity) && values.some(Boolean)) visit({ number, values });
        return null;
      },
    });
    try {
      await pipeline(pieces(last ? text.subarray(0, ROW_BYTES) : text), parser);
    } catch (error) {
      if (!(error instanceof CsvError)) throw error;
      // The top of a file is read with each delimiter in turn, and may be cut mid-value.
      if (last) return;
      throw invalid(
        'file',
        `Row ${number + 1} is too long, or has a misplaced quotation mark. Put the whole value in quotation marks, and double any inside it.`,
      );
    }
  },
});

export function csvGrids(bytes: Buffer): Grid[] {
  const text = asUtf8(bytes);
  if (text.subarray(0, CHUNK_BYTES).includes(0)) {
    throw invalid(
      'file',
      'The file is neither CSV nor xlsx. Save it as one of those, without a password.',
    );
  }
  return DELIMITERS.map((delimiter) => splitBy(text, delimiter));
}
