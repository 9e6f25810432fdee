import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  acceptInvitation,
  addRegister,
  apiAs,
  CASHIER,
  csv,
  expectNotice,
  expectUsable,
  follow,
  goTo,
  importProducts,
  invite,
  send,
  setUp,
  test,
} from '../harness/office';

test('an empty server becomes a shop with products, a register and a cashier, without scripts', async ({
  server,
}) => {
  const office = await server.newDevice({ javaScriptEnabled: false });
  await setUp(office, server);
  await expect(office.getByRole('link', { name: 'Add your products' })).toContainText('To do');
  await importProducts(office);
  await addRegister(office, 'Front till', { 'Largest offline sale': '5,000.00' });
  await acceptInvitation(
    await server.newDevice({ javaScriptEnabled: false }),
    await invite(office),
  );

  const { membership, call } = await apiAs(server.url, CASHIER);
  expect(membership.role).toBe('cashier');
  expect((await call('/products?q=0012345678905')).items).toMatchObject([
    { name: 'Black tea', price: 12_000, stock: [{ onHand: '40' }] },
  ]);
  expect((await call('/registers')).items).toMatchObject([
    { name: 'Till 1' },
    { name: 'Front till', offlineEnabled: true, maxSaleAmount: 500_000 },
  ]);

  await goTo(office, 'Home');
  for (const name of ['Add your products', 'Invite a cashier'])
    await expect(office.getByRole('link', { name })).toContainText('Done');
  await goTo(office, 'Exports');
  const [download] = await Promise.all([
    office.waitForEvent('download'),
    office.getByRole('button', { name: 'Download products' }).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('SOAP,Bar soap,85.50');
});

test('a payslip is published, and a question about it is answered', async ({ server }) => {
  const office = await server.newDevice({ viewport: { width: 1024, height: 768 } });
  await setUp(office, server);
  const link = await invite(office, CASHIER, { 'Employee access': { option: 'new' } });
  await acceptInvitation(await server.newDevice(), link);
  const { call } = await apiAs(server.url, CASHIER, 'employee');

  await goTo(office, 'Pay runs');
  await follow(office, 'Start a pay run');
  await send(office, 'Start pay run', { Period: 'March 2026' });
  await follow(office, 'Import');
  const sheet = `Employee,Earning: Basic pay,Deduction: Income tax\n${CASHIER.name},28000,3100.50`;
  await send(office, 'Preview', { Sheet: csv(sheet) });
  await send(office, 'Import payslips');
  expect((await call('/payslips')).items).toEqual([]);
  await send(office, 'Approve pay run', { 'I am sure': true });
  await expectNotice(office, 'published');

  const [{ id, net }] = (await call('/payslips')).items;
  expect(net).toBe(2_489_950);
  await call(`/payslips/${id}/queries`, { message: 'Why is the tax higher?' });
  await goTo(office, 'Payroll questions');
  await follow(office, 'Why is the tax higher?');
  await expectUsable(office);
  await send(office, 'Send reply', { Reply: 'The rate changed in March.' });
  expect((await call(`/payslips/${id}`)).queries).toMatchObject([
    { status: 'answered', reply: 'The rate changed in March.' },
  ]);
});
