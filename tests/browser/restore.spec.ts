import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { expect } from '@playwright/test';

import {
  acceptInvitation,
  addRegister,
  apiAs,
  BUSINESS,
  CASHIER,
  importProducts,
  invite,
  OWNER,
  setUp,
  test,
} from '../harness/office';
import { pickWorkspace, prepareShift, press, see, signIn, type } from '../harness/steps';
import { goOffline, sellForCash } from '../harness/till';

test('from an empty folder to a shift that closes right after the server is restored', async ({
  server,
}) => {
  const office = await server.newDevice();
  await setUp(office, server);
  await importProducts(office);
  await addRegister(office, 'Front');
  const page = await server.newDevice();
  await acceptInvitation(page, await invite(office));

  const backup = join(server.folder, 'backup.sqlite');
  const companion = (command) =>
    execFileSync(process.execPath, ['dist/companion.js', command, backup, '--data', server.data]);
  async function startWork() {
    await signIn(page, CASHIER.email, CASHIER.password);
    await pickWorkspace(page, 'cashier', BUSINESS);
  }
  await page.goto(server.url);
  await startWork();
  await prepareShift(page, 'Front', '500');
  await sellForCash(page, 'Black tea');
  companion('backup');
  await sellForCash(page, 'Bar soap');
  await goOffline(page);
  await sellForCash(page, 'Black tea', 'Bar soap');

  await server.stop();
  companion('restore');
  await server.start();
  await page.context().setOffline(false);
  await see(page, 'You have been signed out.');
  await startWork();
  await press(page, /^This shift/, 'Close shift');
  await type(page, 'Cash counted', '911');
  await press(page, 'Close shift');
  // 500.00 + 120.00 + 85.50 + 205.50
  await expect(page.getByText('Accepted (3)').locator('..')).toContainText('411.00');
  await expect(page.getByText('Variance').locator('..')).toHaveText('Variance0.00');
  const { call } = await apiAs(server.url, OWNER);
  expect((await call('/products')).items.map(({ stock }) => stock[0].onHand)).toEqual(['23', '38']);
});
