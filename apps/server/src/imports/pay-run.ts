import {
  fold,
  payslipDetails,
  payTotals,
  sumOf,
  type PayslipDetails,
  type PayTotals,
} from '@companion/core';

import { readPayRows, type PayRow } from './pay-run-rows';
import { PREVIEW_ROWS, type Reading, type ReadOptions } from './reading';
import { demand, write, type Actor } from '../auth/actor';
import { setPayslips } from '../payroll/drafts';
import { draftRun } from '../payroll/runs';
import { employeesOf } from '../people/records';

import type { Findings } from './problems';

type ImportedPayslip = PayslipDetails & PayTotals & { row: number; employeeName: string };

/** The totals are the file's, not the whole run's. */
export interface PayRunSummary extends PayTotals {
  added: number;
  replaced: number;
  ignoredColumns: string[];
  notes: string[];
}

export interface PayRunPreview extends PayRunSummary, Findings {
  firstRows: ImportedPayslip[];
}

/** Null stands for a name that several employees answer to. */
async function employeesByKey(actor: Actor) {
  const staff = await employeesOf(actor).select(['id', 'name', 'staffNumber', 'email']).execute();
  const byKey = new Map<string, { id: string; name: string } | null>();
  for (const employee of staff) {
    const { name, staffNumber, email } = employee;
    for (const key of new Set([name, staffNumber, email].map((text) => fold(text ?? ''))))
      byKey.set(key, byKey.has(key) ? null : employee);
  }
  return byKey;
}

async function plan(actor: Actor, payRunId: string, reading: Reading<PayRow>) {
  const { rows, problems, ignoredColumns, notes } = reading;
  await draftRun(actor, payRunId);
  const employees = await employeesByKey(actor);
  const byEmployee = new Map<string, ImportedPayslip>();

  /** Adds the row's payslip, or returns why it cannot. */
  function add({ number, employee: key, ...figures }: PayRow): string | undefined {
    const employee = employees.get(fold(key));
    if (employee === null) return 'Several employees match. Use a staff number that only one has.';
    if (!employee) return 'No employee has this staff number, email or name.';
    const first = byEmployee.get(employee.id);
    if (first) return `Row ${first.row} has the same employee.`;
    const { data, error } = payslipDetails.safeParse({ employeeId: employee.id, ...figures });
    if (data) {
      const described = { row: number, employeeName: employee.name, ...payTotals(data) };
      byEmployee.set(employee.id, { ...data, ...described });
    }
    return error?.issues[0]?.message;
  }
  for (const row of rows) {
    const cause = add(row);
    if (cause) problems.add({ row: row.number, column: 'employee', value: row.employee, cause });
  }

  const stored = await actor.db
    .selectFrom('payslips')
    .select('employeeId')
    .where('tenantId', '=', actor.tenantId)
    .where('payRunId', '=', payRunId)
    .execute();
  const replaced = stored.filter(({ employeeId }) => byEmployee.has(employeeId)).length;
  const payslips = [...byEmployee.values()];
  const summary: PayRunSummary = {
    added: payslips.length - replaced,
    replaced,
    gross: sumOf(payslips, ({ gross }) => gross),
    deducted: sumOf(payslips, ({ deducted }) => deducted),
    net: sumOf(payslips, ({ net }) => net),
    ignoredColumns,
    notes,
  };
  return { payslips, summary };
}

/** What `importPayRun` would do with a file. It throws only for one that cannot be read at all. */
export async function previewPayRun(
  actor: Actor,
  payRunId: string,
  bytes: Uint8Array,
  options?: ReadOptions,
): Promise<PayRunPreview> {
  demand(actor, 'payroll.prepare');
  const reading = await readPayRows(bytes, actor.membership.tenant, options);
  const { payslips, summary } = await plan(actor, payRunId, reading);
  return { ...summary, ...reading.problems.findings(), firstRows: payslips.slice(0, PREVIEW_ROWS) };
}

/** Adds or replaces payslips of a draft run from a CSV or xlsx file: all of its rows, or none. */
export async function importPayRun(
  actor: Actor,
  payRunId: string,
  bytes: Uint8Array,
  options?: ReadOptions,
): Promise<PayRunSummary> {
  demand(actor, 'payroll.prepare');
  const reading = await readPayRows(bytes, actor.membership.tenant, options);
  return write(actor, async (inside) => {
    const { payslips, summary } = await plan(inside, payRunId, reading);
    reading.problems.refuseIfAny();
    await setPayslips(inside, payRunId, payslips);
    return summary;
  });
}
