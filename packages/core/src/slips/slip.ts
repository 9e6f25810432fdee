import { escapeHtml } from '../text';

/** One row of a receipt or report. The screen, the shared text, the PDF and the printer all draw these. */
export type SlipRow =
  | { kind: 'rule' }
  | { kind: 'centre'; text: string; strong?: boolean }
  | { kind: 'line'; text: string; figure?: string; strong?: boolean; detail?: boolean };

export interface Slip {
  name: string;
  rows: SlipRow[];
}

export const RULE: SlipRow = { kind: 'rule' };

export const centred = (text: string, strong = false): SlipRow[] =>
  text
    .split('\n')
    .filter((line) => line.trim())
    .map((line) => ({ kind: 'centre', text: line, strong }));

export const line = (text: string, figure?: string, strong = false): SlipRow => ({
  kind: 'line',
  text,
  figure,
  strong,
});

/** Indented under the line before it. */
export const detail = (text: string, figure?: string): SlipRow => ({
  kind: 'line',
  text,
  figure,
  detail: true,
});

/** Breaks between words, and inside a word only when it is wider than the paper. */
function wrap(text: string, width: number): string[] {
  const pieces = new RegExp(String.raw`\S(?:.{0,${width - 2}}\S)?(?= |$)|\S{${width}}`, 'gu');
  return text.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ').match(pieces) ?? [''];
}

function layOutRow(row: SlipRow, columns: number): string[] {
  if (row.kind === 'rule') return ['-'.repeat(columns)];
  if (row.kind === 'centre')
    return wrap(row.text, columns).map((text) => text.padStart((columns + text.length) >> 1));

  const indent = row.detail ? '  ' : '';
  const lines = wrap(row.text, columns - indent.length).map((text) => indent + text);
  if (!row.figure) return lines;
  // A figure is never split: if it does not fit beside its label, it takes the next line.
  const last = lines.at(-1) ?? '';
  return last.length + 1 + row.figure.length <= columns
    ? [...lines.slice(0, -1), last + row.figure.padStart(columns - last.length)]
    : [...lines, row.figure.padStart(columns)];
}

export const layOut = (rows: SlipRow[], columns: number): { text: string; strong: boolean }[] =>
  rows.flatMap((row) =>
    layOutRow(row, columns).map((text) => ({ text, strong: row.kind !== 'rule' && !!row.strong })),
  );

export const slipText = ({ rows }: Slip): string =>
  layOut(rows, 32)
    .map(({ text }) => text)
    .join('\n');

function rowHtml(row: SlipRow): string {
  if (row.kind === 'rule') return '<hr>';
  const classes = [row.kind, row.strong && 'strong', row.kind === 'line' && row.detail && 'detail'];
  const figure = row.kind === 'line' && row.figure ? `<b>${escapeHtml(row.figure)}</b>` : '';
  return `<p class="${classes.filter(Boolean).join(' ')}"><bdi>${escapeHtml(row.text)}</bdi>${figure}</p>`;
}

/** A page as wide as the paper and about as long as the slip. Its size is in millimetres. */
export function slipPage({ name, rows }: Slip, width: 58 | 80) {
  const lines = layOut(rows, width === 58 ? 26 : 38).length;
  const height = Math.min(1000, Math.ceil(lines * 4.4) + 12);
  const html = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>${escapeHtml(name)}</title><style>
@page { size: ${width}mm ${height}mm; margin: 0 }
body { margin: 4mm 5mm; font: 3mm/4.4mm system-ui, sans-serif; color: #000; overflow-wrap: anywhere }
p { margin: 0; break-inside: avoid } hr { margin: 2mm 0; border: 0; border-top: 0.3mm dashed }
b { font-weight: inherit; white-space: nowrap; font-variant-numeric: tabular-nums }
.centre { text-align: center } .strong { font-weight: 700 } .detail { padding-left: 3mm }
.line { display: flex; justify-content: space-between; align-items: flex-end; gap: 2mm }
</style>${rows.map(rowHtml).join('')}</html>`;
  return { html, width, height };
}
