import { expect, test } from 'vitest';

import { importPayRun, previewPayRun } from './pay-run';
import { readPayRows } from './pay-run-rows';
import { listRunPayslips } from '../payroll/payslips';
import { addEmployee, editEmployee } from '../people/employees';
import { fileRecords } from '../testing/staff';
import { openWorld } from '../testing/world';

async function read(text) {
  const reading = await readPayRows(Buffer.from(text), { currency: 'KES', currencyDigits: 2 });
  reading.problems.refuseIfAny();
  return reading.rows;
}

test.each([
  'Employee,Earning: Basic,Earning: Bonus,Deduction: PAYE,Remarks\nE1,45000,,5000.50,New',
  'March\nEMPLOYEE;Position;Basic (earning);PAYE deduction\nE1;Cook;45.000,00;5.000,5',
  'Employee,Basic,Bonus,Gross pay,PAYE,Total deductions,Net pay,Bank\nE1,"45,000",-,45000,5000.50,5000.50,39999.50,X\nTotal,1,1,1,1,1,1',
])('reads %j', async (text) => {
  expect(await read(text)).toMatchObject([
    {
      employee: 'E1',
      earnings: [{ label: 'Basic', amount: 4_500_000 }],
      deductions: [{ label: 'PAYE', amount: 500_050 }],
    },
  ]);
});

test.each([
  ['employee,earnings,Loan\nE1,50,5', 'Say what the column "Loan" is'],
  ['employee,deductions\nE1,5', 'needs a column of earnings'],
  ['employee,earnings,deductions\nE1,50,-5', 'Row 2, deductions "-5"'],
  ['employee,Basic,Gross,Pension,Net\nE1,50,50,5,50', 'Row 2, net "50"'],
  ['employee,earnings\n,50', 'Name the employee'],
])('refuses %j', async (text, message) => {
  await expect(read(text)).rejects.toThrow(message);
});

test('a file fills a draft run, whole or not at all', async () => {
  const { shop, dump, addShop } = await openWorld();
  const { manager, accountant } = shop;
  const ids = await fileRecords(shop);
  await editEmployee(manager, ids.employee, { staffNumber: 'X-7' });
  for (const name of ['Twin', 'Twin', 'Démo Cook'])
    await addEmployee(manager, { name, position: 'Cook' });
  const stranger = (await addShop({ name: 'Other' })).accountant;
  const good = 'employee,earnings,deductions\nx-7,900,100\ndemo cook,500,';
  const bad = Buffer.from(`${good}\nTwin,1,\nNobody,1,\nX-7,1,\nDemo Cashier,1,2`);
  const load = (actor, run, file = Buffer.from(good)) => importPayRun(actor, run, file);

  const before = await dump();
  const preview = await previewPayRun(accountant, ids.draftRun, bad);
  expect(preview).toMatchObject({ added: 1, replaced: 1, net: 130_000, problemCount: 4 });
  expect(preview.problems.map(({ row, cause }) => `${row} ${cause}`).join('\n')).toMatch(
    /^4 Several.*\n5 No employee.*\n6 Row 2.*\n7 Deductions cannot/,
  );
  await expect(load(accountant, ids.draftRun, bad)).rejects.toThrow('Nothing was imported');
  await expect(load(accountant, ids.approvedRun)).rejects.toMatchObject({ code: 'not_draft' });
  await expect(load(shop.cashier, ids.draftRun)).rejects.toMatchObject({ status: 403 });
  await expect(load(stranger, ids.draftRun)).rejects.toMatchObject({ status: 404 });
  expect(await dump()).toEqual(before);

  await load(accountant, ids.draftRun);
  const { items } = await listRunPayslips(accountant, ids.draftRun, {});
  expect(items.map(({ net }) => net).sort()).toEqual([50_000, 80_000]);
});
