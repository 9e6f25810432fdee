import { buffer } from 'node:stream/consumers';

import { sumOf } from '@companion/core';
import PDFDocument from 'pdfkit';

import { lettersOf, runsOf } from './runs';

const MARGIN = 56;
const GUTTER = 24;
const [INK, QUIET, RULE] = ['#0C1220', '#4A5D7A', '#C8D0D8'];

interface Style {
  size?: number;
  bold?: boolean;
  quiet?: boolean;
}

/** A4 pages, written from the top down. */
export interface Sheet {
  text(text: string, style?: Style): void;
  /** A label that wraps, and a short value at the right margin. */
  row(label: string, value: string, style?: Style): void;
  rule(): void;
  gap(points: number): void;
  finish(): Promise<Uint8Array>;
}

export function openSheet(title: string): Sheet {
  // With no default font, pdfkit looks for no file beside the bundle.
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, font: '', info: { Title: title } });
  const [right, bottom] = [pdf.page.width - MARGIN, pdf.page.height - MARGIN];
  let y = MARGIN;

  const measured = (line: string, { size = 10, bold = false }: Style) =>
    runsOf(line, bold).map((run) => ({
      ...run,
      width: pdf.font(run.face.bytes, size).widthOfString(run.text),
    }));
  const widthOf = (line: string, style: Style): number =>
    sumOf(measured(line, style), (run) => run.width);

  function draw(line: string, from: number, style: Style): void {
    let x = from;
    pdf.fillColor(style.quiet ? QUIET : INK);
    for (const { face, text, width } of measured(line, style)) {
      pdf.font(face.bytes).text(text, x, y, { lineBreak: false, baseline: 'alphabetic' });
      x += width;
    }
  }

  /** Breaks at spaces, and inside a word only when it is wider than a line. */
  function wrap(text: string, width: number, style: Style): string[] {
    const pieces = text
      .normalize('NFC')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .split(/(?<= )/)
      .flatMap((word) =>
        widthOf(word, style) > width ? lettersOf(word).map((letter) => letter.segment) : word,
      );
    const lines: string[] = [];
    let [line, used] = ['', 0];
    for (const piece of pieces) {
      const more = widthOf(piece, style);
      if (line && used + more > width) {
        lines.push(line);
        [line, used] = ['', 0];
      }
      [line, used] = [line + piece, used + more];
    }
    return [...lines, line].map((each) => each.trim());
  }

  function row(label: string, value: string, style: Style = {}): void {
    const height = (style.size ?? 10) * 1.7;
    const valueWidth = widthOf(value, style);
    const lines = wrap(label, right - MARGIN - (value ? valueWidth + GUTTER : 0), style);
    for (const [index, line] of lines.entries()) {
      if (y + height > bottom) {
        pdf.addPage();
        y = MARGIN;
      }
      y += height;
      draw(line, MARGIN, style);
      if (index === 0) draw(value, right - valueWidth, style);
    }
  }

  return {
    row,
    text: (text, style) => row(text, '', style),
    rule() {
      y += 8;
      pdf.moveTo(MARGIN, y).lineTo(right, y).lineWidth(0.5).stroke(RULE);
    },
    gap(points) {
      y += points;
    },
    finish() {
      pdf.end();
      return buffer(pdf);
    },
  };
}
