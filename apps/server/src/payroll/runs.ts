import { PAYROLL_READERS, type Page, type PageQuery, type PayRun } from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { pageOf } from '../db/paging';
import { notify } from '../people/notifications';
import { conflict, found } from '../refusal';
import { nowIso } from '../site';

export const runsOf = ({ db, tenantId }: Actor) =>
  db.selectFrom('payRuns').selectAll().where('tenantId', '=', tenantId);

export function listPayRuns(
  actor: Actor,
  { status, ...query }: PageQuery & { status?: PayRun['status'] },
): Promise<Page<PayRun>> {
  demand(actor, ...PAYROLL_READERS);
  const runs = status ? runsOf(actor).where('status', '=', status) : runsOf(actor);
  return pageOf(runs, { by: 'createdAt', descending: true }, query);
}

export async function getPayRun(actor: Actor, id: string): Promise<PayRun> {
  demand(actor, ...PAYROLL_READERS);
  return found(await runsOf(actor).where('id', '=', id).executeTakeFirst(), 'pay run');
}

export async function draftRun(actor: Actor, id: string): Promise<PayRun> {
  const run = await getPayRun(actor, id);
  if (run.status !== 'draft')
    throw conflict('not_draft', `This pay run is already ${run.status}, and cannot be changed.`);
  return run;
}

export const updateRun = ({ db }: Actor, id: string, changes: Partial<PayRun>): Promise<PayRun> =>
  db
    .updateTable('payRuns')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export function approvePayRun(actor: Actor, id: string): Promise<PayRun> {
  demand(actor, 'approve.payroll');
  return write(actor, async (inside) => {
    const { period, payslipCount } = await draftRun(inside, id);
    if (payslipCount === 0)
      throw conflict('empty_run', 'Add a payslip before approving this pay run.');
    const payslips = await inside.db
      .selectFrom('payslips')
      .select(['id as subjectId', 'employeeId'])
      .where('payRunId', '=', id)
      .execute();
    const title = `Your payslip for ${period} is ready`;
    await notify(
      inside,
      payslips.map((payslip) => ({ ...payslip, title, subjectType: 'payslip' })),
    );
    return updateRun(inside, id, {
      status: 'approved',
      approvedAt: nowIso(inside),
      approvedByName: inside.user.displayName,
    });
  });
}

/** A note that wages were paid elsewhere. No money is moved. */
export function markPayRunPaid(actor: Actor, id: string): Promise<PayRun> {
  demand(actor, 'approve.payroll');
  return write(actor, async (inside) => {
    const { status } = await getPayRun(inside, id);
    if (status === 'draft') throw conflict('not_approved', 'Approve this pay run first.');
    if (status === 'paid') throw conflict('already_paid', 'This pay run is already marked paid.');
    return updateRun(inside, id, { status: 'paid', paidAt: nowIso(inside) });
  });
}
