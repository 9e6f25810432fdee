import { payrollApi, payslipsApi } from '@companion/core';

import { addPayRun, deletePayRun, removePayslip, setPayslips } from './drafts';
import { findPayslip, listOwnPayslips, listRunPayslips, ownPayslip, payslipPdf } from './payslips';
import { answerPayrollQuery, askPayroll, listPayrollQueries, withQueries } from './queries';
import { approvePayRun, getPayRun, listPayRuns, markPayRunPaid } from './runs';
import { DONE, route } from '../http/route';

export const payrollRoutes = [
  route(payslipsApi.list, (actor, { query }) => listOwnPayslips(actor, query)),
  route(payslipsApi.get, async (actor, { params }) =>
    withQueries(actor, await ownPayslip(actor, params.id)),
  ),
  route(payslipsApi.pdf, async (actor, { params }) =>
    payslipPdf(actor, await ownPayslip(actor, params.id)),
  ),
  route(payslipsApi.ask, (actor, { params, body }) => askPayroll(actor, params.id, body.message)),

  route(payrollApi.runs, (actor, { query }) => listPayRuns(actor, query)),
  route(payrollApi.run, (actor, { params }) => getPayRun(actor, params.id)),
  route(payrollApi.addRun, (actor, { body }) => addPayRun(actor, body)),
  route(payrollApi.deleteRun, (actor, { params }) => deletePayRun(actor, params.id).then(DONE)),
  route(payrollApi.approve, (actor, { params }) => approvePayRun(actor, params.id)),
  route(payrollApi.markPaid, (actor, { params }) => markPayRunPaid(actor, params.id)),
  route(payrollApi.payslips, (actor, { params, query }) =>
    listRunPayslips(actor, params.id, query),
  ),
  route(payrollApi.setPayslips, (actor, { params, body }) =>
    setPayslips(actor, params.id, body.payslips),
  ),
  route(payrollApi.payslip, async (actor, { params }) =>
    withQueries(actor, await findPayslip(actor, params.id)),
  ),
  route(payrollApi.payslipPdf, async (actor, { params }) =>
    payslipPdf(actor, await findPayslip(actor, params.id)),
  ),
  route(payrollApi.removePayslip, (actor, { params }) => removePayslip(actor, params.id)),
  route(payrollApi.queries, (actor, { query }) => listPayrollQueries(actor, query)),
  route(payrollApi.answer, (actor, { params, body }) =>
    answerPayrollQuery(actor, params.id, body.reply),
  ),
];
