// Issues a real shop's invoices through the API and checks their tax, then edits and prints the
// longest. The arguments are the folder that holds retail-sales.csv (UCI "Online Retail",
// CC BY 4.0) and, optionally, where to keep the PDF.
import assert from 'node:assert/strict';

import { createClient, invoiceHtml, invoicesApi, parseDecimal } from '@companion/core';
import { chromium } from '@playwright/test';

import { readRows } from './harness/data';
import { openStandIn } from './harness/stand-in';
import { openSession } from '../apps/server/src/auth/sessions';
import { createApp } from '../apps/server/src/http/app';
import { wireTo } from '../apps/server/src/testing/wire';
import { findChromium } from '../scripts/chromium.js';

const [folder, pdfPath] = process.argv.slice(2);
const orders = new Map();
for (const row of readRows(folder, 'retail-sales.csv')) {
  const unitPrice = parseDecimal(row.UnitPrice, 2).value;
  if (!(unitPrice >= 0 && row.Quantity > 0)) continue;
  if (!orders.has(row.InvoiceNo)) orders.set(row.InvoiceNo, []);
  const description = row.Description || row.StockCode;
  orders.get(row.InvoiceNo).push({ description, qty: row.Quantity, unitPrice });
}
const charged = [...orders.values()].filter((lines) => lines.some((line) => line.unitPrice > 0));

const { site, shop } = await openStandIn({ currency: 'GBP' });
const { user, membership } = shop.owner;
const token = await openSession(site, user.id, { deviceId: 'desk', deviceName: 'Desk' });
const { call } = createClient(
  wireTo(createApp(site).request, () => ({ token, membershipId: membership.id })),
);
const draft = (lines, taxRate) =>
  call(invoicesApi.create, {
    body: {
      customerId: shop.customerIds[0],
      issueDate: '2010-12-01',
      dueDate: '2010-12-31',
      lines: lines.map((line) => ({ ...line, taxRate })),
    },
  });

const NET = 85_208_026;
const TAX = { 0.16: 13_633_354, 0.175: 14_915_638 };
for (const [taxRate, tax] of Object.entries(TAX)) {
  const sums = { subtotal: 0, tax: 0 };
  for (const lines of charged) {
    const { id } = await draft(lines, taxRate);
    const invoice = await call(invoicesApi.issue, { params: { id } });
    sums.subtotal += invoice.subtotal;
    sums.tax += invoice.tax;
  }
  assert.deepEqual(sums, { subtotal: NET, tax });
  console.log(`${charged.length} invoices at ${taxRate} carry ${sums.tax} pence of tax.`);
}
assert.deepEqual((await call(invoicesApi.receivables, {})).outstanding, {
  count: 2 * 1615,
  total: 2 * NET + TAX[0.16] + TAX[0.175],
});

const longest = charged.reduce((most, lines) => (lines.length > most.length ? lines : most));
const params = { id: (await draft(longest, '0.175')).id };
const opened = await call(invoicesApi.get, { params });
assert.equal(opened.lines.length, 675);
const lines = opened.lines.with(674, {
  description: 'Carriage',
  qty: '2',
  unitPrice: 500,
  taxRate: '0',
});
await call(invoicesApi.edit, { params, body: { ...opened, lines } });
const edited = await call(invoicesApi.issue, { params });
assert.equal(edited.total, opened.total - opened.lines[674].net - opened.lines[674].tax + 1000);

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  await page.setContent(invoiceHtml(edited, membership.tenant));
  assert.equal(await page.locator('.lines tbody tr').count(), 675);
  const pdf = await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  const pages = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  assert.ok(pages > 15 && pages < 30, `${pages} pages`);
  console.log(`The 675-line invoice was edited, and prints on ${pages} pages.`);
} finally {
  await browser.close();
}
