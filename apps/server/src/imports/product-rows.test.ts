import { LIMITS } from '@companion/core';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { readProductRows } from './product-rows';

async function read(file, options) {
  const money = { currency: 'KES', currencyDigits: 2 };
  const reading = await readProductRows(Buffer.from(file), money, options);
  reading.problems.refuseIfAny();
  return reading.rows;
}

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

test.each([
  ['commas', 'sku,name,price,barcode\nA,"Thé, vert",1250.5,0012\n'],
  [
    'a BOM, a title and semicolons',
    '\ufeffPrices, March\r\n\r\nSKU;Name;Price;Barcode\r\n;;;\r\nA;Thé, vert;1.250,50;0012',
  ],
  ['tabs', 'Barcode\t PRICE \tname\tsku\n0012\t1,250.50\tThé, vert\tA\n\n'],
  ['empty cells between tabs', 'sku\tstock\tname\tprice\tbarcode\nA\t\tThé, vert\t1250.5\t0012'],
  ['spaces after semicolons', 'sku; name; price; barcode\nA; "Thé, vert"; 1250.5; ="0012"'],
  ['UTF-16', utf16('sku\tname\tprice\tbarcode\r\nA\tThé, vert\tKSh 1,250.50\t0012')],
  ['big-endian UTF-16', utf16('sku;name;price;barcode\nA;Thé, vert;1250,5 KES;0012').swap16()],
  [
    'Windows-1252',
    Buffer.from('sku;name;price;barcode\nA;Thé, vert;1\xa0250,50 \x80;0012', 'latin1'),
  ],
])('reads a file with %s', async (_, file) => {
  expect(await read(file)).toMatchObject([
    { sku: 'A', name: 'Thé, vert', price: 125050, barcode: '0012' },
  ]);
});

test.each([
  ['Ksh. 50|50/=|Shs 50|$50|$.50', {}, [5000, 5000, 5000, 5000, 50]],
  ['89.98999999999999|0,30000000000000004', {}, [8999, 30]],
  ['1,250|12.50', {}, [125000, 1250]],
  ['1.250|12,5', {}, [125000, 1250]],
  ['1,250|1.250', { decimal: 'point' }, [125000, 125]],
  ['1,250|1.250', { decimal: 'comma' }, [125, 125000]],
])('reads the prices %s with %j', async (prices, options, expected) => {
  const lines = prices.split('|').map((price, n) => `P${n};Tea;${price}`);
  const rows = await read(['sku;name;price', ...lines].join('\n'), options);
  expect(rows.map((row) => row.price)).toEqual(expected);
});

test.each([
  [
    'Title\n\nsku,name,price,barcode\n\nA,Tea,5,4.00638E+12',
    'Row 5, barcode "4.00638E+12": A spreadsheet',
  ],
  ['sku,name,price\nA,Tea,1.250', 'Row 2, price "1.250": 1.250 could be read two ways'],
  ['sku;name;price\nA;Tea;1,250\nB;Salt;2.5\nC;Rice;2,5', 'could be read two ways'],
  ['sku,name,price\nA,Tea,1,250', 'Row 2, extra value "250"'],
  ['sku,name,price\nA,Tea,USD 5', 'Enter a number, in KES.'],
  ['sku,name,price\nA,Tea,5k', 'Enter a number, in KES.'],
  ['sku,name,price\nA,Tea,50¢', 'Enter a number, in KES.'],
  ['sku,name,price\nA,Tea,KES -5', 'not negative'],
  ['sku,name,price\nA,Tea,5\nA,Rice,6', 'Row 3, sku "A": Row 2 has the same SKU.'],
  [
    'sku,name,price,tracking\nA,Tea,5,lot',
    'Row 2, tracking "lot": Use one of: none, serial, batch.',
  ],
  ['sku,name,price\nA,Tea,5\nB,"Rice,6\nC,Salt,7', 'Row 3 is too long, or has a misplaced'],
  ['sku,name,cost\nA,Tea,5', 'Missing: price.'],
  ['sku,name,price,Price\nA,Tea,5,6', 'names the column price twice'],
  ['sku;name;price;stock\nA;Tea;5;1.200', 'Write 1200, or 1.2000 for the decimal.'],
  ['sku,name,price\n', 'no rows'],
  ['\x89PNG\0\0', 'neither CSV nor xlsx'],
])('refuses %j', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('refuses a file that is too large, too long or too wide', async () => {
  const header = 'sku,name,price\n';
  await expect(read(Buffer.alloc(LIMITS.fileBytes + 1))).rejects.toThrow('over 20 MB');
  await expect(read(header + 'A,Tea,5\n'.repeat(LIMITS.importRows + 1))).rejects.toThrow(
    'over 200,000 rows',
  );
  await expect(read(header + ','.repeat(1_000_000))).rejects.toThrow('Row 2 is too long');
});

test('a long file keeps its row numbers and its quoted values', async () => {
  const names = Array.from({ length: 20_000 }, (_, n) => `Tea "${n}", ${'é'.repeat(n % 7)}.`);
  const lines = names.map((name, n) => `P${n},"${name.replaceAll('"', '""')}",5,"a\r\nb"`);
  const rows = await read(['sku,name,price,remark', ...lines].join('\r\n'));
  expect(rows.map((row) => row.name)).toEqual(names);
  expect(rows.at(-1).number).toBe(20_001);
});

const text = (value) => `<c t="inlineStr"><is><t>${value}</t></is></c>`;
const number = (value, style = 0) => `<c s="${style}"><v>${value}</v></c>`;
const HEADER = ['SKU', 'Name', 'Price', 'Barcode', 'Tax %', 'Stock'].map(text).join('');

/** A cover sheet, and then one whose fourth row holds these cells. */
function workbook(cells) {
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="/${type}" Target="${target}"/>`;
  const parts = {
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="Cover" r:id="a"/><sheet name="Prices" r:id="b"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>${link('a', 'worksheet', 'cover.xml')}${link('b', 'worksheet', '/xl/prices.xml')}${link('c', 'sharedStrings', 'words.xml')}${link('d', 'styles', 'styles.xml')}</Relationships>`,
    'xl/words.xml':
      '<sst><si><r><t>Thé </t></r><r><t>&amp; co</t></r><rPh><t>te</t></rPh></si></sst>',
    'xl/styles.xml':
      '<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000000"/></numFmts><cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="9"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/cover.xml': `<worksheet><row>${text('Price list')}</row></worksheet>`,
    'xl/prices.xml': `<worksheet><row r="2">${HEADER}</row><row r="4">${cells.join('')}</row></worksheet>`,
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([k, v]) => [k, Buffer.from(v)])));
}

const CELLS = [
  number(1001),
  '<c t="s"><v>0</v></c>',
  '<c><f>0.1+0.2</f><v>0.30000000000000004</v></c>',
  number(12345, 1),
  number(0.16, 2),
  number(1.125),
];

test('reads a workbook as its cells are shown', async () => {
  expect(await read(workbook(CELLS))).toMatchObject([
    {
      number: 4,
      sku: '1001',
      name: 'Thé & co',
      price: 30,
      barcode: '00012345',
      taxRate: '0.16',
      stockMilli: 1125,
    },
  ]);
  const sparse = [...CELLS.slice(0, 3), number('4.006381333931E+12'), '<c r="F4"><v>7</v></c>'];
  expect(await read(workbook(sparse))).toMatchObject([
    { barcode: '4006381333931', taxRate: undefined, stockMilli: 7000 },
  ]);
});

test.each(
  [
    [0, number(45000, 3), 'Row 4, sku "45000": A spreadsheet has made this a date'],
    [1, '<c t="e"><v>#N/A</v></c>', 'Row 4, name "#N/A": The cell holds an error'],
    [5, '<c><f>A1</f></c>', 'no saved result'],
    [3, number(4006380000000), 'rounded this code'],
    [3, number('1.23456789012345E+17'), 'rounded this code'],
    [1, text('x'.repeat(2 ** 21)), 'unpacks to too much'],
    [1, '<c>', 'is damaged'],
  ].map(([at, cell, message]) => [message, CELLS.with(at, cell)]),
)('refuses a workbook: %s', async (message, cells) => {
  await expect(read(workbook(cells))).rejects.toThrow(message);
});

test('refuses a workbook that is cut short, or whose declared size is huge or untrue', async () => {
  const whole = Buffer.from(workbook(CELLS));
  await expect(read(whole.subarray(0, 300))).rejects.toThrow('is damaged');
  const lastEntrySize = whole.lastIndexOf('PK\x01\x02') + 24;
  whole.writeUInt32LE(2 ** 30, lastEntrySize);
  await expect(read(whole)).rejects.toThrow('unpacks to too much');
  whole.writeUInt32LE(10, lastEntrySize);
  await expect(read(whole)).rejects.toThrow('is damaged');
});
