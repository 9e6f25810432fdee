/** A4 in points, as expo-print takes it. iOS reads the margins here, and Android from the CSS. */
export const INVOICE_PAGE = {
  width: 595,
  height: 842,
  margins: { top: 44, right: 44, bottom: 56, left: 44 },
};

// Paper is always light, so these are the light theme's colours.
const INK = '#0C1220';
const QUIET = '#4A5D7A';
const BLUE = '#1563C7';
const TINT = '#EBF5FE';
const RULE = '#E4E8ED';
const FONT = 'system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif';

/** `footer` is printed at the foot of each page. Only its letters, digits and hyphens are kept. */
export function invoiceStyle(footer: string): string {
  const { top, right, bottom, left } = INVOICE_PAGE.margins;
  const small = `font: 8pt ${FONT}; color: ${QUIET};`;
  return `
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { content: "${footer.replace(/[^\w -]/g, '')}"; ${small} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${small} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #FFFFFF; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: 9.5pt/1.4 ${FONT}; color: ${INK}; font-variant-numeric: tabular-nums; }
@media screen { body { padding: 24pt; } }
bdi { overflow-wrap: anywhere; white-space: pre-line; }
h1 { font-size: 20pt; line-height: 1.1; letter-spacing: 0.04em; color: ${BLUE}; text-transform: uppercase; }
h2, .grid th { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
h2 { color: ${QUIET}; margin-bottom: 3pt; break-after: avoid; }
table { border-collapse: collapse; width: 100%; }
tr { break-inside: avoid; }
th { text-align: left; font-weight: 400; }
.quiet { color: ${QUIET}; }
.figure, .grid .figure { text-align: right; white-space: nowrap; }
.name { font-size: 11.5pt; font-weight: 600; }
.row { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; }
.row > :first-child { flex: 1; min-width: 0; }
header { padding-bottom: 14pt; border-bottom: 1.5pt solid ${BLUE}; }
header .business { font-size: 16pt; line-height: 1.25; font-weight: 700; }
header .name { margin-top: 3pt; }
.pill { margin-right: 6pt; padding: 2pt 8pt; border-radius: 10pt; font-size: 8pt; vertical-align: 1pt; }
.draft { color: #B45309; background: #FFFBEB; }
.paid { color: #15803D; background: #F0FDF4; }
.void { color: #B91C1C; background: #FEF2F2; }
.parties { margin: 16pt 0 20pt; }
.dates { white-space: nowrap; }
.parties > div { padding-top: 9pt; }
.parties > .headline { padding: 9pt 12pt; border-radius: 8pt; background: ${TINT}; }
.headline p { font-size: 14pt; line-height: 1.15; font-weight: 700; }
.grid th, .grid td { padding: 4pt 8pt; vertical-align: top; }
.grid td { border-bottom: 0.5pt solid ${RULE}; }
.grid .wide { width: 100%; }
.grid .tight { white-space: nowrap; }
.lines .figure:not(:first-child) { padding-left: 12pt; }
.lines th { padding-block: 6pt; color: #FFFFFF; background: ${BLUE}; }
.closing { padding-top: 10pt; break-inside: avoid; break-before: avoid; }
.remarks > * { margin: 4pt 0 0 8pt; }
.remarks > h2 { margin-top: 5pt; }
.sums { width: auto; min-width: 210pt; white-space: nowrap; }
.sums th, .sums td { padding: 3pt 8pt; }
.sums th { color: ${QUIET}; }
.sums .strong > * { padding-block: 6pt; border-top: 1pt solid ${INK}; font-size: 11pt; font-weight: 700; color: ${INK}; }
.sums .due > * { border-top: 0; color: ${BLUE}; background: ${TINT}; }
.payments { margin-top: 20pt; break-inside: avoid; }
.payments h2 { margin-left: 8pt; color: ${INK}; }
.payments th { color: ${QUIET}; border-bottom: 0.5pt solid ${QUIET}; }`;
}
