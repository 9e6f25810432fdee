import { PAYROLL_READERS, type Page, type PageQuery, type Payslip } from '@companion/core';

import { getPayRun } from './runs';
import { demand, type Actor } from '../auth/actor';
import { mapPage, matching, pageOf } from '../db/paging';
import { ownRecord } from '../people/records';
import { found } from '../refusal';

import type { Row } from '../db/tables';

export const payslipsOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('payslips')
    .innerJoin('payRuns', 'payRuns.id', 'payslips.payRunId')
    .selectAll('payslips')
    .select(['period', 'status'])
    .where('payslips.tenantId', '=', tenantId);

export const toPayslip = (row: Row<'payslips'> & Pick<Payslip, 'period' | 'status'>): Payslip => ({
  id: row.id,
  employeeId: row.employeeId,
  employeeName: row.employeeName,
  position: row.position,
  staffNumber: row.staffNumber,
  payRunId: row.payRunId,
  period: row.period,
  status: row.status,
  earnings: JSON.parse(row.earnings),
  deductions: JSON.parse(row.deductions),
  gross: row.gross,
  deducted: row.deducted,
  net: row.net,
});

const releasedTo = (actor: Actor, employeeId: string) =>
  payslipsOf(actor).where('employeeId', '=', employeeId).where('status', '!=', 'draft');

async function withId(among: ReturnType<typeof payslipsOf>, id: string): Promise<Payslip> {
  return toPayslip(found(await among.where('payslips.id', '=', id).executeTakeFirst(), 'payslip'));
}

export async function listOwnPayslips(actor: Actor, query: PageQuery): Promise<Page<Payslip>> {
  const own = releasedTo(actor, (await ownRecord(actor)).id);
  const order = { by: 'createdAt', descending: true, table: 'payslips' } as const;
  return mapPage(await pageOf(own, order, query), toPayslip);
}

export const ownPayslip = async (actor: Actor, id: string): Promise<Payslip> =>
  withId(releasedTo(actor, (await ownRecord(actor)).id), id);

export function findPayslip(actor: Actor, id: string): Promise<Payslip> {
  demand(actor, ...PAYROLL_READERS);
  return withId(payslipsOf(actor), id);
}

export async function listRunPayslips(
  actor: Actor,
  payRunId: string,
  query: PageQuery & { q?: string },
): Promise<Page<Payslip>> {
  await getPayRun(actor, payRunId);
  const rows = payslipsOf(actor)
    .where('payRunId', '=', payRunId)
    .where(matching('search', query.q));
  return mapPage(await pageOf(rows, { by: 'search', table: 'payslips' }, query), toPayslip);
}

/** Takes a payslip from `ownPayslip` or `findPayslip`. The PDF library loads on first use. */
export async function payslipPdf(actor: Actor, payslip: Payslip): Promise<Uint8Array> {
  const { drawPayslip } = await import('./payslip-pdf');
  return drawPayslip(payslip, actor.membership.tenant);
}
