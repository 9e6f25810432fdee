import {
  approvalsApi,
  capturesApi,
  documentsApi,
  invoicesApi,
  leaveApi,
  payslipsApi,
  tasksApi,
} from '@companion/core';
import { describe, expect, test } from 'vitest';

import { claimNext, scan, scanDue } from '../captures/scanner';
import { hireStaff } from '../demo/people';
import { invoicing } from '../testing/invoicing';
import { openOffice } from '../testing/office';
import { PDF } from '../testing/staff';
import { picture, upload } from '../testing/warehouse';

const SURE = { 'I am sure': true };

async function atWork() {
  const office = await openOffice();
  const { shop, as, call } = office;
  return {
    ...office,
    staff: await hireStaff(shop),
    accountant: await as(shop.accountant),
    manager: await as(shop.manager),
    seenBy: async (route) => (await call(shop.staff.employee, route)).items,
  };
}

test('a payment is recorded once, and never above the balance', async () => {
  const office = await atWork();
  const { id, number, total, customerName } = await invoicing(office).issued();
  const page = await (await office.accountant.open(`/invoices?q=${number}`)).follow(customerName);
  expect((await page.press('Record payment', { Amount: '999999', Method: 'Cash' })).errors).toEqual(
    ['That is more than the balance.'],
  );
  const pay = page.prepare('Record payment', {
    Amount: '4.00',
    Method: 'Mobile money',
    Reference: 'QX1',
  });
  await Promise.all([pay(), pay()]);
  expect(await office.call(office.shop.manager, invoicesApi.get, { params: { id } })).toMatchObject(
    {
      status: 'partially_paid',
      balance: total - 400,
      payments: [{ method: 'mobile_money', reference: 'QX1', date: '2026-03-04' }],
    },
  );
});

test('a capture shows which checks ran, gives its file only after them, and is reviewed once', async () => {
  const office = await atWork();
  const { accountant, shop } = office;
  const { id } = await upload(office, await picture().png().toBuffer());
  const path = `/captures/${id}`;
  expect((await accountant.open(`${path}/file`)).status).toBe(409);
  expect((await accountant.open(path)).text).toContain('Status Uploaded');
  const claim = await claimNext(office.site);
  expect((await accountant.open(path)).text).toContain('Status Scanning');
  await scan(office.site, claim);

  const page = await (await accountant.open('/captures')).follow('From Demo Storekeeper');
  expect(page.text).toMatch(/type and size Passed Virus scan Not run Image re-encoding Passed/);
  const file = await accountant.request(page.document.querySelector('img').getAttribute('src'));
  expect(file.headers.get('Content-Type')).toMatch(/^image\//);

  const rival = await accountant.open(path);
  expect((await page.press('Save review', { Decision: 'Reject' })).errors).toEqual([
    'Say why it is rejected.',
  ]);
  expect((await page.press('Save review', { Decision: 'Accept' })).text).toContain('Enter a bill');
  expect((await rival.press('Save review', { Decision: 'Reject', Note: 'Blurred' })).status).toBe(
    409,
  );
  expect((await office.call(shop.warehouse, capturesApi.get, { params: { id } })).status).toBe(
    'accepted',
  );

  const blurred = `/captures/${(await upload(office, PDF)).id}`;
  await scanDue(office.site);
  await accountant.submit(blurred, 'Save review', { Decision: 'Reject', Note: 'Blurred' });
  expect((await accountant.open(blurred)).text).toMatch(/Status Rejected.*Note Blurred/);
});

test('bills and procurement requests reach the approvers, and a bill needs its amount', async () => {
  const { accountant, shop, call } = await atWork();
  const enter = (values) => accountant.submit('/requests/new', 'Send for approval', values);
  expect((await enter({ 'What it is for': 'Flour' })).errors).toEqual(["Enter the bill's amount."]);
  await enter({ 'What it is for': 'Flour', Amount: '4500' });
  await enter({ 'What it is for': 'Shelves', Type: 'Procurement' });
  expect((await call(shop.manager, approvalsApi.list)).items).toMatchObject([
    { type: 'procurement', amount: null, status: 'pending' },
    { type: 'supplier_bill', amount: 450_000, status: 'pending' },
  ]);
});

test('exports are offered by permission, and keep to the days asked for', async () => {
  const office = await atWork();
  const { number } = await invoicing(office).issued();
  const page = await office.accountant.open('/exports');
  expect(page.text).not.toContain('Download sales');
  const download = (From, To) => page.press('Download invoices', { From, To });
  expect((await download('2026-02-01', '')).document.body.textContent).toContain(number);
  expect((await download('2026-02-02', '')).document.body.textContent).not.toContain(number);
  expect((await download('2026-02-02', '2026-02-01')).errors).toHaveLength(1);
  const sales = await office.manager.submit('/exports', 'Download sales');
  expect(sales.document.body.textContent).toContain('tenders');
});

describe('staff', () => {
  test('employees are added and edited, and their leave is set', async () => {
    const { manager, staff, seenBy } = await atWork();
    const add = (values) =>
      manager.submit('/employees/new', 'Save employee', {
        Name: 'Night Guard',
        Position: 'Guard',
        ...values,
      });
    expect((await add({ Phone: 'none' })).errors).toEqual([
      expect.stringContaining('phone number'),
    ]);
    await (await add({ 'Staff number': 'G1' })).press('Save employee', { Position: 'Head guard' });
    expect((await manager.open('/employees?q=guard')).rows).toEqual([
      ['Night Guard', 'Head guard', 'G1', 'No'],
    ]);

    const setLeave = (Days) =>
      manager.submit(`/employees/${staff.employee}`, 'Set balance', { Days });
    expect((await setLeave('1000')).errors).toEqual(['Enter a number of days from 0 to 999.']);
    await setLeave('12,5');
    expect((await seenBy(leaveApi.balances))[0]).toMatchObject({
      type: 'annual',
      available: '12.5',
    });
  });

  test('a typed pay run is published, questioned, answered and marked paid', async () => {
    const { accountant, manager, shop, call, seenBy } = await atWork();
    const run = await accountant.submit('/pay-runs/new', 'Start pay run', { Period: 'March 2026' });
    const pay = (deducted) => ({
      Employee: 'Demo Employee',
      Label: ['Basic pay', '', '', 'Income tax'],
      Amount: ['1000', '', '', deducted],
    });
    const adding = await run.follow('Add payslip');
    expect((await adding.press('Save payslip', pay('1001'))).errors).toHaveLength(1);
    const draft = await adding.press('Save payslip', pay('100'));
    const path = run.path.replace(accountant.base, '');
    const outdated = await manager.open(path);
    await (await draft.follow('Demo Employee')).press('Save payslip', { Amount: ['1200'] });
    expect((await outdated.press('Approve pay run', SURE)).status).toBe(409);
    expect(draft.text).not.toContain('Approve pay run');
    expect(await seenBy(payslipsApi.list)).toEqual([]);

    const approved = await manager.submit(path, 'Approve pay run', SURE);
    const [{ id, net }] = await seenBy(payslipsApi.list);
    expect(net).toBe(110_000);
    expect((await accountant.open(`${path}/add`)).status).toBe(409);

    await call(shop.staff.employee, payslipsApi.ask, {
      params: { id },
      body: { message: 'Why this tax?' },
    });
    const asked = await (await accountant.open('/questions')).follow('Why this tax?');
    expect((await asked.press('Send reply')).errors).toEqual(['Write a reply.']);
    await asked.press('Send reply', { Reply: 'It is the March rate.' });
    expect(
      (await call(shop.staff.employee, payslipsApi.get, { params: { id } })).queries,
    ).toMatchObject([{ status: 'answered', reply: 'It is the March rate.' }]);
    expect((await approved.press('Mark as paid', SURE)).text).toContain('Status Paid');
  });

  test('a draft starts from an earlier run, loses a payslip and is deleted', async () => {
    const { accountant } = await atWork();
    const start = (values) => accountant.submit('/pay-runs/new', 'Start pay run', values);
    const adding = await (await start({ Period: 'March' })).follow('Add payslip');
    await adding.press('Save payslip', {
      Employee: 'Demo Employee',
      Label: 'Basic pay',
      Amount: '1000',
    });
    expect((await start({ Period: 'March' })).errors[0]).toContain('already a pay run');
    const copy = await start({ Period: 'April', 'Start with': 'The payslips of March' });
    const emptied = await (await copy.follow('Demo Employee')).press('Remove', SURE);
    expect(emptied.rows).toEqual([]);
    expect((await emptied.press('Delete', SURE)).rows).toEqual([
      ['March', '1', 'KES 1,000.00', 'Draft'],
    ]);
  });

  test('a pay sheet is previewed and imported, unless it names someone unknown', async () => {
    const { accountant } = await atWork();
    const run = await accountant.submit('/pay-runs/new', 'Start pay run', { Period: 'March' });
    const preview = async (who) =>
      (await run.follow('Import')).press('Preview', {
        Sheet: new File([`Employee;Earning: Basic;Deduction: Tax\n${who};900,50;100`], 'pay.csv'),
      });
    expect((await preview('S-999')).alert).toContain('1 problem');
    expect((await (await preview('S-004')).press('Import payslips')).rows).toEqual([
      ['Demo Driver', 'KES 900.50', 'KES 100.00', 'KES 800.50'],
    ]);
  });

  test('a document is uploaded, shared and deleted, and only a PDF is taken', async () => {
    const { manager, seenBy } = await atWork();
    const send = (contents) =>
      manager.submit('/documents/new', 'Upload', {
        Title: 'Contract',
        'Who it is for': 'Demo Employee',
        'PDF file': new File([contents], 'contract.pdf'),
        'Share it now': false,
      });
    expect((await send('<html>')).errors).toEqual(["That file's contents are not PDF."]);
    const page = await (await send(PDF)).follow('Contract');
    expect(await (await manager.request(`${page.path}/file`)).text()).toContain('%PDF');
    expect(await seenBy(documentsApi.list)).toEqual([]);
    const shared = await page.press('Share');
    expect(await seenBy(documentsApi.list)).toMatchObject([{ title: 'Contract' }]);
    await shared.press('Delete', SURE);
    expect(await seenBy(documentsApi.list)).toEqual([]);
  });

  test('a task is given and deleted', async () => {
    const { manager, seenBy } = await atWork();
    expect((await manager.submit('/tasks/new', 'Add task')).errors).toHaveLength(2);
    const list = await manager.submit('/tasks/new', 'Add task', {
      What: 'Sweep',
      Employee: 'Demo Employee',
      Due: '2026-03-09',
    });
    expect(await seenBy(tasksApi.list)).toMatchObject([{ title: 'Sweep', dueDate: '2026-03-09' }]);
    await (await list.follow('Sweep')).press('Delete', SURE);
    expect(await seenBy(tasksApi.list)).toEqual([]);
  });
});
