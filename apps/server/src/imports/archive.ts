import { SaxesParser } from 'saxes';
import { fromBufferPromise, type Entry } from 'yauzl';

import { invalid, Refused } from '../refusal';

const MB = 2 ** 20;
/** Room for 200,000 rows of a dozen columns. */
const UNPACKED_BYTES = 128 * MB;
const MAX_PARTS = 2000;
const MAX_DEPTH = 32;
const MAX_ELEMENTS = 6_000_000;
/** A cell holds at most 32,767 characters, so no tag or text comes near this. */
const LONGEST_RUN = MB;

export interface XmlVisitor {
  /** Names come without their namespace prefix. */
  open(name: string, attributes: Record<string, string | undefined>): void;
  text?(text: string): void;
  close?(name: string): void;
  done?(): boolean;
}

/** Streams one XML part of the archive. A part that is absent is read as empty. */
export type ReadPart = (path: string, visitor: XmlVisitor) => Promise<void>;

export const tooLargeUnpacked = (): Refused =>
  invalid('file', 'The workbook unpacks to too much. Split it, or save its sheet as CSV.');

function damaged(error: unknown): never {
  if (error instanceof Refused) throw error;
  throw invalid('file', 'The workbook is damaged. Open it in a spreadsheet and save it again.');
}

export const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

async function parseXml(source: AsyncIterable<Buffer>, visitor: XmlVisitor): Promise<void> {
  const parser = new SaxesParser();
  const decoder = new TextDecoder();
  let depth = 0;
  let run = 0;
  let elements = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH || ++elements > MAX_ELEMENTS) throw tooLargeUnpacked();
    visitor.open(localName(name), attributes);
  });
  parser.on('text', (text) => visitor.text?.(text));
  parser.on('cdata', (text) => visitor.text?.(text));
  parser.on('closetag', ({ name }) => {
    depth--;
    run = 0;
    visitor.close?.(localName(name));
  });
  for await (const chunk of source) {
    if ((run += chunk.length) > LONGEST_RUN) throw tooLargeUnpacked();
    parser.write(decoder.decode(chunk, { stream: true }));
    if (visitor.done?.()) return;
  }
  parser.close();
}

async function readDirectory(bytes: Buffer): Promise<ReadPart> {
  const zip = await fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw tooLargeUnpacked();
  const parts = new Map<string, Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    parts.set(entry.fileName.toLowerCase(), entry);
    // yauzl fails a stream that outgrows its declared size, so this sum cannot be understated.
    if ((unpacked += entry.uncompressedSize) > UNPACKED_BYTES) throw tooLargeUnpacked();
  }
  return async (path, visitor) => {
    const entry = parts.get(path.toLowerCase());
    if (!entry) return;
    await zip
      .openReadStreamPromise(entry)
      .then((stream) => parseXml(stream, visitor))
      .catch(damaged);
  };
}

/** Opens a zip of XML parts, of which none is ever held whole. */
export const openArchive = (bytes: Buffer): Promise<ReadPart> =>
  readDirectory(bytes).catch(damaged);
