import { ownPayslip } from './payslips';
import { demand, write, type Actor } from '../auth/actor';
import { pageOf } from '../db/paging';
import { notify } from '../people/notifications';
import { conflict, found } from '../refusal';
import { nowIso } from '../site';

import type { Page, PageQuery, PayrollQuery, Payslip, PayslipDetail } from '@companion/core';

/** A payslip's answer carries all of its questions. */
const MOST_QUESTIONS = 20;

const queriesOf = ({ db, tenantId }: Actor) =>
  db
    .selectFrom('payrollQueries as query')
    .innerJoin('payslips', 'payslips.id', 'query.payslipId')
    .innerJoin('payRuns', 'payRuns.id', 'payslips.payRunId')
    .select([
      'query.id',
      'payslipId',
      'employeeName',
      'period',
      'message',
      'query.status',
      'reply',
      'query.createdAt',
      'answeredAt',
    ])
    .where('query.tenantId', '=', tenantId);

/** Takes a payslip from `ownPayslip` or `findPayslip`, which decide who may see it. */
export async function withQueries(actor: Actor, payslip: Payslip): Promise<PayslipDetail> {
  const queries = queriesOf(actor).where('payslipId', '=', payslip.id).orderBy('query.id');
  return { ...payslip, queries: await queries.execute() };
}

export function askPayroll(
  actor: Actor,
  payslipId: string,
  message: string,
): Promise<PayrollQuery> {
  return write(actor, async (inside) => {
    const { employeeName, period, queries } = await withQueries(
      inside,
      await ownPayslip(inside, payslipId),
    );
    if (queries.length >= MOST_QUESTIONS)
      throw conflict(
        'too_many_questions',
        `A payslip takes ${MOST_QUESTIONS} questions. Speak to Payroll about this one.`,
      );
    const query = {
      id: inside.newId(),
      payslipId,
      message,
      status: 'open',
      reply: null,
      createdAt: nowIso(inside),
      answeredAt: null,
    } as const;
    await inside.db
      .insertInto('payrollQueries')
      .values({ ...query, tenantId: inside.tenantId })
      .execute();
    return { ...query, employeeName, period };
  });
}

export function listPayrollQueries(
  actor: Actor,
  { status, ...query }: PageQuery & { status?: PayrollQuery['status'] },
): Promise<Page<PayrollQuery>> {
  demand(actor, 'payroll.prepare');
  const rows = status ? queriesOf(actor).where('query.status', '=', status) : queriesOf(actor);
  return pageOf(rows, { by: 'createdAt', descending: true, table: 'query' }, query);
}

export function answerPayrollQuery(actor: Actor, id: string, reply: string): Promise<PayrollQuery> {
  demand(actor, 'payroll.prepare');
  return write(actor, async (inside) => {
    const row = await queriesOf(inside)
      .select('employeeId')
      .where('query.id', '=', id)
      .executeTakeFirst();
    const { employeeId, ...query } = found(row, 'question');
    if (query.status === 'answered')
      throw conflict('already_answered', 'This question was already answered.');
    const answer = { status: 'answered', reply, answeredAt: nowIso(inside) } as const;
    await inside.db.updateTable('payrollQueries').set(answer).where('id', '=', id).execute();
    const title = `Payroll replied about your payslip for ${query.period}`;
    await notify(inside, [
      { employeeId, title, subjectType: 'payslip', subjectId: query.payslipId },
    ]);
    return { ...query, ...answer };
  });
}
