import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import bidiFactory from 'bidi-js';
import { create } from 'fontkit';

export interface Face {
  bytes: Buffer;
  has(codePoint: number): boolean;
}

// fontkit and the fonts read files of their own, so the root package installs them unbundled.
function loadFace(file: string): Face {
  const bytes = readFileSync(createRequire(import.meta.url).resolve(file));
  const font = create(bytes);
  if (!('hasGlyphForCodePoint' in font)) throw new Error(`${file} is not a single font.`);
  return { bytes, has: (codePoint) => font.hasGlyphForCodePoint(codePoint) };
}

const REGULAR = loadFace('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const BOLD = loadFace('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

/** DejaVu has Latin, Greek, Cyrillic, Arabic and Hebrew. Unifont is plain, but has nearly all else. */
const FACES = [
  REGULAR,
  loadFace('@fontsource/noto-sans-ethiopic/files/noto-sans-ethiopic-ethiopic-400-normal.woff'),
  loadFace(
    '@fontsource/noto-sans-devanagari/files/noto-sans-devanagari-devanagari-400-normal.woff',
  ),
  loadFace('@fontsource/unifont/files/unifont-latin-400-normal.woff'),
];

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

export const lettersOf = (text: string): Intl.SegmentData[] => [...graphemes.segment(text)];

export interface Run {
  text: string;
  face: Face;
  rightToLeft: boolean;
}

/** The shaper reverses a run by its script: Arabic digits when it should not, brackets never. */
const mayJoin = (text: string, rightToLeft: boolean): boolean =>
  rightToLeft ? /^\p{L}/u.test(text) : !/^\p{Script=Arabic}/u.test(text);

/**
 * One line as runs of one font and one direction, from left to right. pdfkit shapes a run, but
 * neither falls back to another font nor orders mixed directions.
 */
export function runsOf(line: string, bold: boolean): Run[] {
  const faces = bold ? [BOLD, ...FACES] : FACES;
  const embedding = bidi.getEmbeddingLevels(line);
  const runs: (Run & { at: number })[] = [];
  for (const { segment, index } of lettersOf(line)) {
    const codePoints = [...segment].map((character) => character.codePointAt(0) ?? 0);
    const face = faces.find((candidate) => codePoints.every(candidate.has)) ?? REGULAR;
    const rightToLeft = (embedding.levels[index] ?? 0) % 2 === 1;
    const text = (rightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    const last = runs.at(-1);
    const joins = [last?.text ?? '', text].every((part) => mayJoin(part, rightToLeft));
    if (last?.face === face && last.rightToLeft === rightToLeft && joins) last.text += text;
    else runs.push({ text, face, rightToLeft, at: index });
  }
  const order = bidi.getReorderedIndices(line, embedding);
  return runs.sort((one, other) => order.indexOf(one.at) - order.indexOf(other.at));
}
