import {
  LIMITS,
  payTotals,
  type PayRun,
  type PayRunDetails,
  type PayslipDetails,
} from '@companion/core';
import { sql } from 'kysely';

import { findPayslip, payslipsOf, toPayslip } from './payslips';
import { draftRun, getPayRun, runsOf, updateRun } from './runs';
import { demand, write, type Actor } from '../auth/actor';
import { byId, insertRows, selectIn } from '../db/bulk';
import { employeesOf } from '../people/records';
import { invalid } from '../refusal';
import { nowIso } from '../site';

/** A run keeps its totals, so that a list of runs sums nothing. */
async function retotal(actor: Actor, id: string): Promise<PayRun> {
  const sum = (column: string) => sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
  const totals = await actor.db
    .selectFrom('payslips')
    .select((eb) => [
      eb.fn.countAll<number>().as('payslipCount'),
      sum('gross').as('gross'),
      sum('deducted').as('deducted'),
      sum('net').as('net'),
    ])
    .where('payRunId', '=', id)
    .executeTakeFirstOrThrow();
  if (totals.gross > LIMITS.amount) throw invalid('payslips', "The pay run's total is too large.");
  return updateRun(actor, id, totals);
}

/** Adds or replaces these employees' payslips, all or none. The run's others stay. */
export function setPayslips(
  actor: Actor,
  payRunId: string,
  payslips: readonly PayslipDetails[],
): Promise<PayRun> {
  demand(actor, 'payroll.prepare');
  return write(actor, async (inside) => {
    const { tenantId, createdAt } = await draftRun(inside, payRunId);
    const employees = byId(
      await selectIn(
        payslips.map((payslip) => payslip.employeeId),
        (some) => employeesOf(inside).selectAll().where('id', 'in', some),
      ),
    );
    const seen = new Set<string>();
    const rows = payslips.map((payslip, index) => {
      const employee = employees.get(payslip.employeeId);
      const path = `payslips.${index}.employeeId`;
      if (!employee) throw invalid(path, 'That employee was not found.');
      if (seen.has(employee.id)) throw invalid(path, `${employee.name} is listed twice.`);
      seen.add(employee.id);
      return {
        id: inside.newId(),
        tenantId,
        payRunId,
        createdAt,
        employeeId: employee.id,
        employeeName: employee.name,
        position: employee.position,
        staffNumber: employee.staffNumber,
        search: employee.search,
        earnings: JSON.stringify(payslip.earnings),
        deductions: JSON.stringify(payslip.deductions),
        ...payTotals(payslip),
      };
    });
    await insertRows(inside, 'payslips', rows, {
      on: ['payRunId', 'employeeId'],
      update: [
        'employeeName',
        'position',
        'staffNumber',
        'search',
        'earnings',
        'deductions',
        'gross',
        'deducted',
        'net',
      ],
    });
    return retotal(inside, payRunId);
  });
}

export function addPayRun(actor: Actor, { period, copyFrom }: PayRunDetails): Promise<PayRun> {
  demand(actor, 'payroll.prepare');
  return write(actor, async (inside) => {
    const source = copyFrom ? await getPayRun(inside, copyFrom) : undefined;
    if (await runsOf(inside).where('period', '=', period).executeTakeFirst())
      throw invalid('period', 'There is already a pay run for this period.', 'period_taken');
    const run = await inside.db
      .insertInto('payRuns')
      .values({
        id: inside.newId(),
        tenantId: inside.tenantId,
        period,
        status: 'draft',
        payslipCount: 0,
        gross: 0,
        deducted: 0,
        net: 0,
        createdAt: nowIso(inside),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (!source) return run;
    const earlier = await payslipsOf(inside).where('payRunId', '=', source.id).execute();
    return setPayslips(inside, run.id, earlier.map(toPayslip));
  });
}

export function removePayslip(actor: Actor, id: string): Promise<PayRun> {
  demand(actor, 'payroll.prepare');
  return write(actor, async (inside) => {
    const run = await draftRun(inside, (await findPayslip(inside, id)).payRunId);
    await inside.db.deleteFrom('payslips').where('id', '=', id).execute();
    return retotal(inside, run.id);
  });
}

export function deletePayRun(actor: Actor, id: string): Promise<void> {
  demand(actor, 'payroll.prepare');
  return write(actor, async (inside) => {
    await draftRun(inside, id);
    await inside.db.deleteFrom('payslips').where('payRunId', '=', id).execute();
    await inside.db.deleteFrom('payRuns').where('id', '=', id).execute();
  });
}
