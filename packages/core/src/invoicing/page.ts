import { rateToPercent } from '../decimal';
import { addTo } from '../lists';
import { formatAmount, groupedAmount, type Currency } from '../money';
import { escapeHtml, sentenceCase } from '../text';
import { formatDay } from '../time';
import { invoiceStyle } from './page-style';
import { awaitsPayment } from './rules';

import type { Tenant } from '../api/auth';
import type { Invoice } from '../api/invoices';

type Business = Currency & Pick<Tenant, 'name' | 'receiptHeader'>;

/** Users' text is escaped, and isolated so that right-to-left text cannot reorder its neighbours. */
const typed = (text: string): string => `<bdi>${escapeHtml(text)}</bdi>`;
const aside = (text: string | null): string => (text ? `<p class="quiet">${typed(text)}</p>` : '');
const figure = (text: string): string => `<td class="figure">${escapeHtml(text)}</td>`;

function heading({ number, status }: Invoice, business: Business): string {
  const pill = awaitsPayment(status)
    ? ''
    : `<span class="pill ${status}">${sentenceCase(status)}</span>`;
  return `<header class="row">
<div><p class="business">${typed(business.name)}</p>${aside(business.receiptHeader)}</div>
<div class="figure"><h1>Invoice</h1><p class="name">${pill}${escapeHtml(number ?? 'Not issued')}</p></div>
</header>`;
}

function parties(invoice: Invoice, money: Currency): string {
  const [label, amount] =
    invoice.status === 'draft' ? ['Total', invoice.total] : ['Balance due', invoice.balance];
  return `<section class="row parties">
<div><h2>Bill to</h2><p class="name">${typed(invoice.customerName)}</p>${aside(invoice.customerEmail)}</div>
<div class="dates"><h2>Issue date</h2><p>${formatDay(invoice.issueDate)}</p></div>
<div class="dates"><h2>Due date</h2><p>${formatDay(invoice.dueDate)}</p></div>
<div class="headline figure"><h2>${label}</h2><p>${escapeHtml(formatAmount(amount, money))}</p></div>
</section>`;
}

function lineTable({ lines }: Invoice, money: Currency): string {
  const rows = lines.map(({ description, qty, unitPrice, taxRate, net }, index) => {
    const figures = [
      qty,
      groupedAmount(unitPrice, money),
      `${rateToPercent(taxRate)}%`,
      groupedAmount(net, money),
    ];
    return `<tr><td class="figure quiet">${index + 1}</td><td>${typed(description)}</td>${figures.map(figure).join('')}</tr>`;
  });
  const titles = ['Qty', 'Unit price', 'Tax', `Amount (${escapeHtml(money.currency)})`];
  return `<table class="grid lines">
<thead><tr><th class="figure">#</th><th class="wide">Description</th>${titles.map((title) => `<th class="figure">${title}</th>`).join('')}</tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>`;
}

function sums(invoice: Invoice, money: Currency): string {
  const { subtotal, total, paid, credited, balance } = invoice;
  const row = (label: string, text: string, style = ''): string =>
    `<tr class="${style}"><th>${label}</th>${figure(text)}</tr>`;
  const less = (label: string, amount: number): string =>
    amount > 0 ? row(label, `−${groupedAmount(amount, money)}`) : '';
  const taxes = new Map<string, number>();
  for (const { taxRate, tax } of invoice.lines) addTo(taxes, rateToPercent(taxRate), tax);

  return `<table class="sums">${[
    row('Subtotal', groupedAmount(subtotal, money)),
    ...[...taxes]
      .filter(([percent]) => percent !== '0' || taxes.size === 1)
      .sort(([a], [b]) => Number(a) - Number(b))
      .map(([percent, tax]) => row(`Tax at ${percent}%`, groupedAmount(tax, money))),
    row('Total', formatAmount(total, money), 'strong'),
    less('Goods returned', credited),
    less('Paid', paid),
    balance === total ? '' : row('Balance due', formatAmount(balance, money), 'strong due'),
  ].join('')}</table>`;
}

function remarks({ note, receiptNumber, status }: Invoice): string {
  const fromTill =
    receiptNumber &&
    `Sold on credit with receipt ${receiptNumber}. Amounts follow the receipt, and unit prices are rounded.`;
  return `<div class="remarks">${[
    note && `<h2>Note</h2><p>${typed(note)}</p>`,
    aside(fromTill),
    aside(status === 'void' ? 'This invoice is void. Nothing is owed on it.' : null),
  ].join('')}</div>`;
}

function paymentTable({ payments }: Invoice, money: Currency): string {
  const rows = payments
    .filter(({ reversal }) => !reversal)
    .map(
      ({ date, method, reference, amount }) =>
        `<tr><td class="tight">${formatDay(date)}</td><td class="tight">${sentenceCase(method)}</td><td>${typed(reference)}</td>${figure(groupedAmount(amount, money))}</tr>`,
    );
  if (rows.length === 0) return '';
  return `<section class="payments"><h2>Payments received</h2><table class="grid">
<thead><tr><th>Date</th><th>Method</th><th class="wide">Reference</th><th class="figure">Amount</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table></section>`;
}

/** The invoice as a document to print on A4. It holds no script and loads nothing. */
export function invoiceHtml(invoice: Invoice, business: Business): string {
  const title = invoice.number ? `Invoice ${invoice.number}` : 'Draft invoice';
  return `<!doctype html>
<html lang="en"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title>
<style>${invoiceStyle(invoice.status === 'void' ? `${title} - void` : title)}</style>
</head><body>
${heading(invoice, business)}
${parties(invoice, business)}
${lineTable(invoice, business)}
<section class="row closing">${remarks(invoice)}${sums(invoice, business)}</section>
${paymentTable(invoice, business)}
</body></html>`;
}
