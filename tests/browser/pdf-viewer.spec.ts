import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';

import { chromium, expect, test as base } from '@playwright/test';
import PDFDocument from 'pdfkit';

import { findChromium } from '../../scripts/chromium.js';
import { phonePage } from '../../scripts/pdf-viewer.cjs';
import { PHONE } from '../harness/browser';
import { seePdfPage } from '../harness/pdf';

// To Node, the app's files are CommonJS.
const require = createRequire(import.meta.url);
const { handOver } = require('../../apps/mobile/src/components/pdf/hand-over');

function makePdf(pages, options = {}, decorate = (_pdf) => undefined) {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false, ...options });
  for (let page = 1; page <= pages; page++) pdf.addPage().fontSize(40).text(`Clause ${page}.`);
  decorate(pdf);
  pdf.end();
  return buffer(pdf);
}

/** A scanner's kind of picture: fax-coded, 8 by 8, and all black. */
function addScan(pdf) {
  const image = pdf.ref({
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 8, Rows: 8, BlackIs1: true },
  });
  image.end(Buffer.from([0xff, 0x00, 0x10, 0x01]));
  pdf.page.xobjects.Scan = image;
  pdf.addContent('q 595 0 0 500 0 300 cm /Scan Do Q');
}

/** The page that the phones' WebView loads, given a PDF as the app gives it. */
const test = base.extend({
  async webView({ browserName: _ }, use) {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const html = phonePage();
    await use(async (bytes) => {
      const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 3, offline: true });
      const [heard, strays] = [[], []];
      page.on('request', (request) => strays.push(request.url()));
      page.on('dialog', (dialog) => strays.push(dialog.message()));
      page.on('pageerror', (error) => strays.push(error.message));
      page.on('console', (line) => line.type() === 'error' && strays.push(line.text()));
      await page.exposeFunction('hear', (message) => heard.push(message));
      await page.setContent(html);
      // Safari's streams cannot be iterated over.
      await page.evaluate('delete ReadableStream.prototype[Symbol.asyncIterator]');
      await page.evaluate('window.ReactNativeWebView = { postMessage: hear }; true');
      for (const script of handOver(bytes)) await page.evaluate(script);
      return { page, heard, strays };
    });
    await browser.close();
  },
});

test("the phone's page draws a long PDF a few pages at a time", async ({ webView }) => {
  const { page, heard, strays } = await webView(await makePdf(500));
  await seePdfPage(page, 'Page 1 of 500', 'Clause 1.');
  for (const number of [20, 250, 500, 1]) {
    await page.getByLabel(`Page ${number} of`).scrollIntoViewIfNeeded();
    await seePdfPage(page, `Page ${number} of 500`, `Clause ${number}.`);
    await expect.poll(() => page.locator('canvas').count()).toBeLessThanOrEqual(6);
  }
  const pixels = await page
    .locator('canvas')
    .first()
    .evaluate(({ width, height }) => width * height);
  expect(pixels).toBeLessThanOrEqual(3_000_000);
  expect([heard, strays]).toEqual([['opened'], []]);
});

test("it draws a scan, and ignores the document's scripts and links", async ({ webView }) => {
  const bytes = await makePdf(1, {}, (pdf) => {
    addScan(pdf);
    pdf.addNamedJavaScript('greeting', 'app.alert("Hello")');
    pdf.link(0, 0, 595, 842, 'https://example.invalid/');
  });
  const { page, strays } = await webView(bytes);
  expect(await seePdfPage(page, 'Page 1 of 1', 'Clause 1.')).toBeGreaterThan(0.5);
  await page.locator('canvas').click();
  expect([page.url(), strays]).toEqual(['about:blank', []]);
});

test('it says why a PDF cannot be shown', async ({ webView }) => {
  const refused = {
    locked: await makePdf(1, { userPassword: 'secret' }),
    long: await makePdf(2001),
    unreadable: Buffer.from('%PDF-1.7 and then nothing'),
  };
  for (const [outcome, bytes] of Object.entries(refused)) {
    const { heard } = await webView(bytes);
    await expect.poll(() => heard).toEqual([outcome]);
  }
});
