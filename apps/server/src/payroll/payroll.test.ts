import { LIMITS, notificationsApi, payrollApi, payslipsApi } from '@companion/core';
import { expect, test } from 'vitest';

import { editEmployee } from '../people/employees';
import { fileRecords, payFor } from '../testing/staff';
import { openWorld } from '../testing/world';

async function withDraft() {
  const world = await openWorld();
  const ids = await fileRecords(world.shop);
  const params = { id: ids.draftRun };
  const set = (...payslips) =>
    world.reply(world.shop.accountant, payrollApi.setPayslips, { params, body: { payslips } });
  return { ...world, ...world.shop, ids, params, set };
}

test('a run goes from draft to approved to paid, and is frozen once approved', async () => {
  const { call, reply, accountant, manager, staff, ids, params, set } = await withDraft();
  const code = async (actor, route, input = { params }) =>
    (await reply(actor, route, input)).body.code;

  expect(
    (await set(payFor(ids.cashier, 50_000, 5_000), payFor(ids.employee, 90_000, 0))).body,
  ).toMatchObject({
    status: 'draft',
    payslipCount: 2,
    gross: 140_000,
    deducted: 5_000,
    net: 135_000,
  });
  expect((await call(staff.cashier, payslipsApi.list)).items).toEqual([]);
  expect(await code(manager, payrollApi.markPaid)).toBe('not_approved');
  expect(await code(accountant, payrollApi.approve)).toBe('forbidden');

  const both = await Promise.all([1, 2].map(() => code(manager, payrollApi.approve)));
  expect(both.sort()).toEqual(['not_draft', undefined]);
  const [payslip] = (await call(staff.cashier, payslipsApi.list)).items;
  expect(payslip).toMatchObject({ period: 'March 2026', status: 'approved', net: 45_000 });
  expect((await call(staff.cashier, notificationsApi.list)).items).toMatchObject([
    { subjectType: 'payslip', subjectId: payslip.id },
  ]);
  expect((await set(payFor(ids.driver))).body.code).toBe('not_draft');
  expect(await code(accountant, payrollApi.deleteRun)).toBe('not_draft');
  expect(await code(accountant, payrollApi.removePayslip, { params: payslip })).toBe('not_draft');

  expect((await call(manager, payrollApi.markPaid, { params })).status).toBe('paid');
  expect(await code(manager, payrollApi.markPaid)).toBe('already_paid');
  expect((await call(manager, payrollApi.runs, { query: { status: 'paid' } })).items).toMatchObject(
    [params],
  );
});

test('one bad payslip refuses them all, and names its place', async () => {
  const { dump, ids, set } = await withDraft();
  await set(payFor(ids.owner));
  const before = await dump();
  for (const [bad, path] of [
    [payFor(ids.driver, 100, 101), 'payslips.1.deductions'],
    [payFor(ids.cashier), 'payslips.1.employeeId'],
    [payFor(ids.task), 'payslips.1.employeeId'],
    [payFor(ids.driver, LIMITS.amount), 'payslips'],
  ]) {
    expect((await set(payFor(ids.cashier), bad)).body.errors).toMatchObject([{ path }]);
  }
  expect(await dump()).toEqual(before);
});

test('an emptied draft cannot be approved; a deleted one frees its period for a copy', async () => {
  const { call, reply, accountant, manager, ids, params } = await withDraft();
  const body = { period: 'March 2026', copyFrom: ids.approvedRun };
  expect(
    await call(accountant, payrollApi.removePayslip, { params: { id: ids.draftPayslip } }),
  ).toMatchObject({ payslipCount: 0, net: 0 });
  expect((await reply(manager, payrollApi.approve, { params })).body.code).toBe('empty_run');
  expect((await reply(accountant, payrollApi.addRun, { body })).body.code).toBe('period_taken');
  await call(accountant, payrollApi.deleteRun, { params });

  await editEmployee(manager, ids.employee, { name: 'Zoë Demo', position: 'Buyer' });
  const copy = await call(accountant, payrollApi.addRun, { body });
  expect(copy).toMatchObject({ status: 'draft', payslipCount: 1, net: 87_500 });
  const names = async (id, q) =>
    (await call(accountant, payrollApi.payslips, { params: { id }, query: { q } })).items.map(
      (slip) => slip.employeeName,
    );
  expect(await names(copy.id, 'zoe')).toEqual(['Zoë Demo']);
  expect(await names(ids.approvedRun)).toEqual(['Demo Employee']);
});

test('a question is answered once, and the reply reaches its payslip', async () => {
  const { call, reply, accountant, staff, ids } = await withDraft();
  const open = async () =>
    (await call(accountant, payrollApi.queries, { query: { status: 'open' } })).items;
  expect(await open()).toMatchObject([{ employeeName: 'Demo Employee', period: 'February 2026' }]);
  const answer = (text) =>
    reply(accountant, payrollApi.answer, { params: { id: ids.query }, body: { reply: text } });
  await answer('Yes, it is.');
  expect((await answer('No.')).body.code).toBe('already_answered');
  expect(await open()).toEqual([]);

  const [notice] = (await call(staff.employee, notificationsApi.list)).items;
  const payslip = await call(staff.employee, payslipsApi.get, { params: { id: notice.subjectId } });
  expect(payslip.queries).toMatchObject([{ status: 'answered', reply: 'Yes, it is.' }]);
});
