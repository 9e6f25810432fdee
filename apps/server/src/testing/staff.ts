import { decideApproval } from '../approvals/decisions';
import { enterPurchaseRequest } from '../approvals/purchases';
import { hireStaff } from '../demo/people';
import { requestLeave } from '../leave/requests';
import { addPayRun, setPayslips } from '../payroll/drafts';
import { listRunPayslips } from '../payroll/payslips';
import { askPayroll } from '../payroll/queries';
import { approvePayRun } from '../payroll/runs';
import { uploadDocument } from '../people/documents';
import { listNotifications } from '../people/notifications';
import { requestChange } from '../people/profile';
import { addTask } from '../people/tasks';

export const PDF = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

/** A request from and to these days of March 2026, in which the 9th is a Monday. */
export const march = (first, last = first, type = 'annual') => ({
  type,
  start: `2026-03-${String(first).padStart(2, '0')}`,
  end: `2026-03-${String(last).padStart(2, '0')}`,
  reason: 'Rest',
});

export const payFor = (employeeId, earned = 100_000, deducted = 12_500) => ({
  employeeId,
  earnings: [{ label: 'Basic pay', amount: earned }],
  deductions: [{ label: 'Income tax', amount: deducted }],
});

/** Hires the shop's staff and gives `employee` one record of every kind. Returns their ids. */
export async function fileRecords(shop) {
  const { manager, accountant } = shop;
  const { employee } = shop.staff;
  const ids = await hireStaff(shop);

  async function run(period) {
    const { id } = await addPayRun(accountant, { period });
    await setPayslips(accountant, id, [payFor(ids.employee)]);
    return [id, (await listRunPayslips(accountant, id, {})).items[0].id];
  }
  const upload = async (title, audience, shared) =>
    (await uploadDocument(manager, { title, audience, shared }, PDF)).id;
  const [approvedRun, payslip] = await run('February 2026');
  const [draftRun, draftPayslip] = await run('March 2026');
  await approvePayRun(manager, approvedRun);
  const bill = { type: 'supplier_bill', summary: 'Flour', amount: 450_000 };
  return {
    ...ids,
    approvedRun,
    payslip,
    draftRun,
    draftPayslip,
    query: (await askPayroll(employee, payslip, 'Is the tax right?')).id,
    leave: (await requestLeave(employee, march(9))).id,
    change: (await requestChange(employee, { field: 'address', newValue: 'Hill Lane' })).id,
    contract: await upload('Contract', ids.employee, 'true'),
    unshared: await upload('Appraisal', ids.employee, 'false'),
    task: (await addTask(manager, { assigneeId: ids.employee, title: 'Sweep' })).id,
    notification: (await listNotifications(employee, {})).items[0].id,
    bill: (await enterPurchaseRequest(accountant, bill)).id,
  };
}

export const decide = (actor, id, decision, comment) =>
  decideApproval(actor, id, { decision, comment });

/** A route's entry in a samples file: who calls it, the record in its path, and any more input. */
export const sample = (endpoint, who, record, more = () => ({})) => [
  endpoint,
  async (_, shop) => {
    const ids = await fileRecords(shop);
    const as = who === 'employee' ? shop.staff.employee : shop[who];
    return { as, ...(record && { params: { id: ids[record] } }), ...more(ids) };
  },
];
