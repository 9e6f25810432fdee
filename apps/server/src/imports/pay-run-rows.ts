import { fail, ok, payTotals, type Currency, type PayLine } from '@companion/core';

import { textOf } from './cells';
import { numberReaders } from './numbers';
import { rowReaders, type Reader } from './readers';
import { readSheet, type Column } from './sheet';
import { invalid } from '../refusal';

import type { ReadOptions, Reading } from './reading';

export interface PayRow {
  number: number;
  /** A staff number, an email address or a name. */
  employee: string;
  earnings: PayLine[];
  deductions: PayLine[];
}

/** Columns that restate a payslip's totals. They are checked, never imported. */
const TOTALS = [
  { total: 'gross', pattern: /^(gross(_pay|_salary|_earnings)?|total_earnings)$/ },
  { total: 'deducted', pattern: /^total_deductions?$/ },
  { total: 'net', pattern: /^net(_pay|_salary)?$/ },
] as const;
const DESCRIPTIVE =
  /^((employee_)?name|position|department|staff_(number|no)|email|(note|remark|comment)s?|no)$/;
/** `Earning: Basic pay` and `PAYE (deduction)`. */
const MARKED = /^(?:(earning|deduction)s?\b[\s:_-]*(.*)|(.*?)[\s(_-]+(earning|deduction)s?\)?)$/i;

interface PayColumn {
  name: string;
  label: string;
  earned: boolean;
}

/**
 * A heading may say what its column is. Otherwise earnings lie before Gross, and deductions between
 * Gross and Net. A column that is neither is refused: ignoring it could misstate someone's pay.
 */
function classify(columns: readonly Column[]) {
  const totals = columns.flatMap(({ name }, at) =>
    TOTALS.filter(({ pattern }) => pattern.test(name)).map(({ total }) => ({ total, name, at })),
  );
  const placeOf = (wanted: string): number =>
    totals.find(({ total }) => total === wanted)?.at ?? -1;
  const [gross, net] = [placeOf('gross'), placeOf('net')];
  const framed = gross >= 0 && net > gross;
  const pay: PayColumn[] = [];
  const ignored: string[] = [];
  for (const [at, { name, heading }] of columns.entries()) {
    if (name === 'employee' || totals.some((total) => total.at === at)) continue;
    const label = heading.replace(/\s+/g, ' ');
    const [, kindFirst, after, before, kindLast] = MARKED.exec(label.replaceAll('_', ' ')) ?? [];
    const kind = (kindFirst ?? kindLast)?.toLowerCase();
    if (kind) pay.push({ name, label: after || before || label, earned: kind === 'earning' });
    else if (DESCRIPTIVE.test(name) || (framed && at > net)) ignored.push(heading);
    else if (framed) pay.push({ name, label, earned: at < gross });
    else {
      throw invalid(
        'file',
        `Say what the column "${label}" is: head it "Earning: ${label}" or "Deduction: ${label}". Or put earnings before a Gross column, and deductions between it and a Net column.`,
      );
    }
  }
  if (!pay.some(({ earned }) => earned))
    throw invalid('file', 'The file needs a column of earnings, such as "Earning: Basic pay".');
  return { pay, totals, ignored };
}

/** Checks every row of a pay file: one employee, and an amount for each earning and deduction. */
export async function readPayRows(
  bytes: Uint8Array,
  money: Currency,
  { decimal, progress }: ReadOptions = {},
): Promise<Reading<PayRow>> {
  const layout = { required: ['employee'], wants: (name: string) => name !== '' };
  const sheet = await readSheet(bytes, layout, progress);
  const { problems, notes } = sheet;
  const { pay, totals, ignored } = classify(sheet.columns);
  const numeric = [...pay, ...totals].map(({ name }) => name);
  const { amount } = numberReaders(sheet, numeric, money, decimal);
  // An accounting format shows zero as a dash.
  const figure: Reader<number> = (cell) => (cell === '-' ? ok(0) : amount(cell));
  const readerOf = rowReaders(sheet);

  const rows: PayRow[] = [];
  for (const line of sheet.rows) {
    const { read, given, cell } = readerOf(line);
    if (line === sheet.rows.at(-1) && /^(grand )?totals?:?$/i.test(textOf(cell('employee')))) {
      notes.add(`Row ${line.number} holds totals, and is left out.`);
      continue;
    }
    const before = problems.count;
    const employee = read('employee', (value) =>
      value === '' ? fail('Name the employee.') : ok(textOf(value)),
    );
    const linesOf = (earned: boolean): PayLine[] =>
      pay
        .filter((column) => column.earned === earned)
        .map(({ name, label }) => ({ label, amount: given(name, figure) ?? 0 }))
        .filter((payLine) => payLine.amount > 0);
    const figures = { earnings: linesOf(true), deductions: linesOf(false) };
    if (employee === undefined || problems.count > before) continue;

    const sums = payTotals(figures);
    for (const { total, name } of totals) {
      given(name, (value) => {
        const stated = figure(value);
        return stated.ok && stated.value !== sums[total]
          ? fail("The row's earnings and deductions do not come to this.")
          : stated;
      });
    }
    if (problems.count === before) rows.push({ number: line.number, employee, ...figures });
  }
  return {
    rows,
    problems,
    notes: [...notes],
    ignoredColumns: [...sheet.ignoredColumns, ...ignored],
  };
}
