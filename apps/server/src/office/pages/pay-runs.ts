import {
  formatAmount,
  PAYROLL_READERS,
  payRunDetails,
  type PayRun,
  type Payslip,
} from '@companion/core';

import { may } from '../../auth/actor';
import { addPayRun, deletePayRun } from '../../payroll/drafts';
import { listRunPayslips } from '../../payroll/payslips';
import { approvePayRun, getPayRun, listPayRuns, markPayRunPaid } from '../../payroll/runs';
import { orNone } from '../kit/field';
import { confirmed, form } from '../kit/form';
import { choice, text } from '../kit/inputs';
import { facts, heading, note, pill } from '../kit/markup';
import { listQuery, type Page, type Part, type Visit } from '../kit/page';
import { pagedTable, searchBox } from '../kit/table';

type Pay = Pick<Payslip, 'employeeName' | 'gross' | 'deducted' | 'net'>;

export const payColumns = (money: (minor: number) => string) => ({
  columns: {
    Employee: (it: Pay) => it.employeeName,
    Earnings: (it: Pay) => money(it.gross),
    Deductions: (it: Pay) => money(it.deducted),
    'Net pay': (it: Pay) => money(it.net),
  },
  figures: ['Earnings', 'Deductions', 'Net pay'],
});

function nextStep({ actor, here }: Visit, { id, status, payslipCount, gross, net }: PayRun): Part {
  if (status === 'paid' || payslipCount === 0) return null;
  if (!may(actor, 'approve.payroll'))
    return (
      status === 'draft' && note('Employees see their payslips once a manager approves this run.')
    );
  return status === 'draft'
    ? confirmed({
        // Named for the totals shown, so a run that has changed since is not approved unseen.
        name: `approve-${payslipCount}-${gross}-${net}`,
        title: 'Approve and publish',
        about: 'Each employee then sees their payslip, and the run can no longer be changed.',
        button: 'Approve pay run',
        look: 'filled',
        async save() {
          await approvePayRun(actor, id);
          return { to: here, notice: 'The payslips are published.' };
        },
      })
    : confirmed({
        name: 'paid',
        title: 'Note that wages were paid',
        about: 'No money is moved.',
        button: 'Mark as paid',
        look: 'filled',
        async save() {
          await markPayRunPaid(actor, id);
          return { to: here, notice: 'The run is marked as paid.' };
        },
      });
}

export const payRunPages: Page[] = [
  {
    path: '/pay-runs',
    needs: PAYROLL_READERS,
    nav: {
      section: 'Staff',
      label: 'Pay runs',
      about: 'Type or import payslips, and publish them',
    },
    view: async ({ actor, here, query }) => ({
      title: 'Pay runs',
      actions: may(actor, 'payroll.prepare')
        ? [{ label: 'Start a pay run', href: `${here}/new` }]
        : [],
      parts: [
        pagedTable(query, await listPayRuns(actor, listQuery(query)), {
          columns: {
            Period: (it) => it.period,
            Payslips: (it) => String(it.payslipCount),
            'Net pay': (it) => formatAmount(it.net, actor.membership.tenant),
            Status: (it) => pill(it.status),
          },
          figures: ['Payslips', 'Net pay'],
          open: ({ id }) => `${here}/${id}`,
          empty: 'No pay runs yet – start one.',
        }),
      ],
    }),
  },
  {
    path: '/pay-runs/new',
    needs: ['payroll.prepare'],
    async view({ actor, up }) {
      const earlier = (await listPayRuns(actor, {})).items.map(({ id, period }) => ({
        value: id,
        label: `The payslips of ${period}`,
      }));
      const starting = form({
        fields: {
          period: text('Period', payRunDetails.shape.period, 'Such as March 2026.'),
          copyFrom: orNone(choice('Start with', earlier, undefined, 'No payslips')),
        },
        button: 'Start pay run',
        save: async (details) => ({ to: `${up}/${(await addPayRun(actor, details)).id}` }),
      });
      return { title: 'Start a pay run', parts: [starting] };
    },
  },
  {
    path: '/pay-runs/:id',
    needs: PAYROLL_READERS,
    async view(visit) {
      const { actor, up, here, id, query } = visit;
      const run = await getPayRun(actor, id);
      const money = (minor: number): string => formatAmount(minor, actor.membership.tenant);
      const editable = run.status === 'draft' && may(actor, 'payroll.prepare');
      const ways = [
        { label: 'Add payslip', href: `${here}/add` },
        { label: 'Import', href: `${here}/import` },
      ];
      return {
        title: run.period,
        actions: editable ? ways : [],
        parts: [
          facts({
            Status: pill(run.status),
            Earnings: money(run.gross),
            Deductions: money(run.deducted),
            'Net pay': money(run.net),
            'Approved by': run.approvedByName,
          }),
          heading('Payslips'),
          run.payslipCount > 10 && searchBox(query, 'Name, position or number'),
          pagedTable(query, await listRunPayslips(actor, id, listQuery(query)), {
            ...payColumns(money),
            open: (it) => `${up}/payslips/${it.id}`,
            empty: 'No payslips yet – add one, or import a sheet.',
          }),
          nextStep(visit, run),
          editable &&
            confirmed({
              name: 'delete',
              title: 'Delete this draft',
              button: 'Delete',
              async save() {
                await deletePayRun(actor, id);
                return { to: up, notice: `${run.period} was deleted.` };
              },
            }),
        ],
      };
    },
  },
];
