import {
  field,
  formatAmount,
  formatMoment,
  PAYROLL_READERS,
  payslipDetails,
  replyDetails,
  type PayLine,
  type PayrollQuery,
  type Payslip,
  type PayslipDetails,
} from '@companion/core';
import { html } from 'hono/html';

import { may, type Actor } from '../../auth/actor';
import { roster } from '../../business/roster';
import { fileResponse } from '../../files/response';
import { removePayslip, setPayslips } from '../../payroll/drafts';
import { findPayslip, payslipPdf, payslipsOf } from '../../payroll/payslips';
import { answerPayrollQuery, listPayrollQueries, withQueries } from '../../payroll/queries';
import { draftRun } from '../../payroll/runs';
import { validated } from '../../refusal';
import { rows } from '../kit/field';
import { confirmed, form, type Outcome } from '../kit/form';
import { amount, choice, named, paragraph, text } from '../kit/inputs';
import { facts, heading, pill } from '../kit/markup';
import { listQuery, type Page, type Part, type Visit } from '../kit/page';
import { pagedTable, statusFilter } from '../kit/table';

function payFields({ membership }: Actor) {
  const line = {
    label: text('Label', payslipDetails.shape.earnings.element.shape.label),
    amount: amount('Amount', membership.tenant, field.amount),
  };
  return {
    earnings: rows('Earnings', line, {
      hint: 'Empty a row to drop it. Save and reopen for more rows.',
      spare: 3,
    }),
    deductions: rows('Deductions', line, {
      hint: 'Tax and other statutory figures are typed, not computed.',
      spare: 3,
    }),
  };
}

async function savePayslip(
  { actor, up }: Visit,
  runId: string,
  pay: PayslipDetails,
): Promise<Outcome> {
  await setPayslips(actor, runId, [validated(payslipDetails, pay)]);
  return { to: `${up}/${runId}`, notice: 'The payslip was saved.' };
}

const editing = (visit: Visit, { id, employeeId, payRunId, ...figures }: Payslip): Part[] => [
  form({
    fields: payFields(visit.actor),
    values: figures,
    button: 'Save payslip',
    save: (pay) => savePayslip(visit, payRunId, { ...pay, employeeId }),
  }),
  confirmed({
    name: 'remove',
    title: 'Take it out of this run',
    button: 'Remove',
    async save() {
      await removePayslip(visit.actor, id);
      return { to: `${visit.up}/${payRunId}`, notice: 'The payslip was removed.' };
    },
  }),
];

function reading({ membership: { tenant } }: Actor, payslip: Payslip): Part[] {
  const lines = (title: string, items: PayLine[]): Part[] =>
    items.length > 0
      ? [
          heading(title),
          facts(items.map((it): [string, string] => [it.label, formatAmount(it.amount, tenant)])),
        ]
      : [];
  return [
    facts({
      Status: pill(payslip.status),
      'Net pay': html`<strong>${formatAmount(payslip.net, tenant)}</strong>`,
    }),
    ...lines('Earnings', payslip.earnings),
    ...lines('Deductions', payslip.deductions),
  ];
}

const question = ({ actor, base }: Visit, { id, message, reply }: PayrollQuery): Part =>
  reply === null && may(actor, 'payroll.prepare')
    ? form({
        name: `reply-${id}`,
        about: `“${message}”`,
        fields: { reply: paragraph('Reply', replyDetails.shape.reply) },
        button: 'Send reply',
        async save(answer) {
          await answerPayrollQuery(actor, id, answer.reply);
          return { to: `${base}/questions`, notice: 'The reply was sent.' };
        },
      })
    : facts({ Question: message, Reply: reply ?? pill('open') });

export const payslipPages: Page[] = [
  {
    path: '/pay-runs/:id/add',
    needs: ['payroll.prepare'],
    async view(visit) {
      const { actor, up, id } = visit;
      const { period } = await draftRun(actor, id);
      const inRun = await payslipsOf(actor).where('payRunId', '=', id).execute();
      const paid = new Set(inRun.map((payslip) => payslip.employeeId));
      const unpaid = (await roster(actor)).filter((employee) => !paid.has(employee.id));
      const adding = form({
        fields: {
          employeeId: choice('Employee', named(unpaid), 'Those with no payslip in this run yet.'),
          ...payFields(actor),
        },
        button: 'Save payslip',
        save: (pay) => savePayslip(visit, id, pay),
      });
      return {
        title: 'Add a payslip',
        back: { label: period, href: `${up}/${id}` },
        parts: [adding],
      };
    },
  },
  {
    path: '/pay-runs/payslips/:id',
    needs: PAYROLL_READERS,
    async view(visit) {
      const { actor, up, here, id } = visit;
      const payslip = await withQueries(actor, await findPayslip(actor, id));
      const editable = payslip.status === 'draft' && may(actor, 'payroll.prepare');
      return {
        title: payslip.employeeName,
        back: { label: payslip.period, href: `${up}/${payslip.payRunId}` },
        actions: editable ? [] : [{ label: 'Download PDF', href: `${here}/pdf` }],
        parts: [
          ...(editable ? editing(visit, payslip) : reading(actor, payslip)),
          payslip.queries.length > 0 && heading('Questions'),
          ...payslip.queries.map((query) => question(visit, query)),
        ],
      };
    },
  },
  {
    path: '/pay-runs/payslips/:id/pdf',
    needs: PAYROLL_READERS,
    async view({ actor, id }) {
      const payslip = await findPayslip(actor, id);
      return fileResponse(
        await payslipPdf(actor, payslip),
        `${payslip.employeeName} ${payslip.period}`,
      );
    },
  },
  {
    path: '/questions',
    needs: ['payroll.prepare'],
    nav: {
      section: 'Staff',
      label: 'Payroll questions',
      about: 'Reply to employees about their payslips',
    },
    async view({ actor, base, query }) {
      const { status, filter } = statusFilter(query, ['open', 'answered']);
      return {
        title: 'Payroll questions',
        parts: [
          filter,
          pagedTable(query, await listPayrollQueries(actor, { ...listQuery(query), status }), {
            columns: {
              Question: ({ message }) =>
                message.length > 120 ? `${message.slice(0, 120)}…` : message,
              From: (it) => it.employeeName,
              Period: (it) => it.period,
              Asked: (it) => formatMoment(it.createdAt, actor.membership.tenant.timeZone),
            },
            open: (it) => `${base}/pay-runs/payslips/${it.payslipId}`,
            empty: `No ${status} questions – employees ask from a payslip in the app.`,
          }),
        ],
      };
    },
  },
];
