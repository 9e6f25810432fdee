import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';

import { drawPayslip } from './payslip-pdf';
import { runsOf } from '../pdf/runs';

const TENANT = { name: 'Sunrise', currency: 'KWD', currencyDigits: 3 };
const PAYSLIP = {
  employeeName: 'Demo Employee',
  position: 'Clerk',
  staffNumber: null,
  period: 'March 2026',
  status: 'approved',
  earnings: [{ label: 'Basic pay', amount: 1_375_000 }],
  deductions: [{ label: 'Pension', amount: 250 }],
  gross: 1_375_000,
  deducted: 250,
  net: 1_374_750,
};

async function pagesOf(changes) {
  const data = new Uint8Array(await drawPayslip({ ...PAYSLIP, ...changes }, TENANT));
  const pdf = await getDocument({ data }).promise;
  const pages = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    pages.push(items.map((item) => item.str).join(''));
  }
  return pages;
}

test("a payslip shows its lines and net pay in the currency's digits, and a draft says so", async () => {
  const [page] = await pagesOf({ status: 'draft' });
  expect(page).toMatch(
    /Draft payslip for March 2026.*Basic pay 1,375.000.*Pension 0.250.*Net pay KWD 1,374.750/,
  );
});

test.each(['Ẹ́ Ñũ Łø ễ', 'Сотрудник', 'Υπάλληλος', 'موظف', 'עובד', 'ሰራተኛ', 'रसद', '员工 직원'])(
  '%s is written with real glyphs, and can be read back',
  async (employeeName) => {
    const drawn = runsOf(employeeName, true).every(({ text, face }) =>
      [...text].every((letter) => face.has(letter.codePointAt(0))),
    );
    expect(drawn).toBe(true);
    expect((await pagesOf({ employeeName }))[0]).toContain(employeeName);
  },
);

test('a right-to-left name keeps its words in order, and its number the right way round', () => {
  expect(runsOf('٢٥', false).map((run) => run.text)).toEqual(['٢', '٥']);
  expect(runsOf('No. אב גד 12', false).map((run) => run.text)).toEqual([
    'No. ',
    '12',
    ' ',
    'גד',
    ' ',
    'אב',
  ]);
});

test('the longest payslip, in any characters, runs over pages and loses no line', async () => {
  const lines = Array.from({ length: 50 }, (_, n) => ({
    label: `Item${n}. ${'W'.repeat(70)}`,
    amount: n,
  }));
  const employeeName = `\u202e\ud800 😀\u{10FFFF}\u0301\t__proto__ ि ${'x'.repeat(180)}`;
  const pages = await pagesOf({ employeeName, earnings: lines, deductions: lines });
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join('').match(/Item\d+\./g)).toHaveLength(100);
  expect(pages.at(-1)).toContain('Net pay');
});
