import { expect } from '@playwright/test';

import { test } from '../harness/demo-test';
import { signInToOffice, goTo, follow, send } from '../harness/office';
import {
  button,
  choose,
  enter,
  openFromMore,
  openTab,
  pickWorkspace,
  prepareShift,
  press,
  see,
  signIn,
  startShift,
  type,
} from '../harness/steps';
import { add, goOffline, salesOnServer, sellForCash } from '../harness/till';

const LAKESIDE = 'Lakeside Supplies';
const tabs = (page) => page.getByRole('tab').evaluateAll((all) => all.map((tab) => tab.ariaLabel));

async function switchTo(page, role, business) {
  await press(page, /^Switch workspace/);
  await pickWorkspace(page, role, business);
}

test('the owner switches among three workspaces, offline too, and each keeps its own', async ({
  demo,
}) => {
  const page = await demo.launch();
  await startShift(page, demo.url, 'Till 1', 'owner');
  expect(await tabs(page)).toEqual(['Home', 'Sales', 'POS', 'Stock', 'More']);
  await switchTo(page, 'owner', LAKESIDE);
  await prepareShift(page);
  await add(page, 'Cement');

  await goOffline(page);
  await switchTo(page, 'owner');
  await sellForCash(page, 'Bread');
  await sellForCash(page, 'Bananas');
  await add(page, 'Bar soap');
  await switchTo(page, 'employee');
  await see(page, '2 unsynced items');
  await press(page, 'Sync now');
  await see(page, 'Not everything could be uploaded.');
  await press(page, 'Continue');
  await expect
    .poll(() => tabs(page))
    .toEqual(['Payslips', 'Leave', 'Documents', 'Tasks', 'Profile']);
  await page.goto(`${demo.url}/pos`);
  await see(page, "You don't have permission");

  await press(page, /^Switch workspace/);
  await expect(
    button(page, 'Sunrise Mini-Market, owner, On shift at Till 1, 2 unsynced'),
  ).toBeVisible();
  await pickWorkspace(page, 'owner', LAKESIDE);
  await expect(button(page, /^Add Cement.*1 in the cart/)).toBeVisible();
  await page.reload();
  await expect(button(page, /^Add Cement.*1 in the cart/)).toBeVisible();
  await expect(page.getByText(/KES|soap/)).toHaveCount(0);

  await page.context().setOffline(false);
  await expect.poll(() => salesOnServer(demo)).toHaveLength(2);
  await switchTo(page, 'owner');
  await expect(button(page, /^Add Bar soap.*1 in the cart/)).toBeVisible();
});

test('field case 20: a reply that arrives after a switch never shows, even for a frame', async ({
  demo,
}) => {
  const page = await demo.launch({ serviceWorkers: 'block' });
  await enter(page, demo.url, 'owner');
  const held = [];
  await page.route('**/api/invoices*', async (route) => {
    const response = await route.fetch();
    if ((await response.text()).includes('Jacaranda')) held.push(() => route.fulfill({ response }));
    else await route.fulfill({ response });
  });
  await openTab(page, 'Sales');
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await press(page, /^Switch workspace/);
  await page.evaluate(() => {
    window.seen = '';
    new MutationObserver(() => (window.seen += document.body.textContent)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await pickWorkspace(page, 'owner', LAKESIDE);
  await openTab(page, 'Sales');
  await Promise.all(held.map((release) => release()));
  await see(page, 'Papyrus Lodge');
  await openTab(page, 'Home');
  await see(page, 'UGX');
  expect(await page.evaluate(() => window.seen)).not.toMatch(/Jacaranda|KES/);
});

test('acceptance 12: a revoked session disappears, and its device goes back to sign-in; field case 13', async ({
  demo,
}) => {
  const till = await demo.launch();
  await startShift(till, demo.url);
  await goOffline(till);
  for (let sale = 0; sale < 3; sale++) await sellForCash(till, 'Bread');

  const other = await demo.otherDevice();
  await enter(other, demo.url, 'cashier');
  await openFromMore(other, 'Settings');
  await expect(other.getByText(/^Last seen/)).toHaveCount(2);
  await press(other, 'Revoke');
  await expect(other.getByText(/^Last seen/)).toHaveCount(1);

  await till.context().setOffline(false);
  await see(till, 'You have been signed out.');
  expect(await salesOnServer(demo)).toEqual([]);
  await signIn(till);
  await expect.poll(() => salesOnServer(demo)).toHaveLength(3);
  await pickWorkspace(till, 'cashier');
  await sellForCash(till, 'Bananas');

  await press(other, 'Change password');
  await type(other, 'Current password', 'demo-password');
  await type(other, 'New password', 'a new long password');
  await press(other, 'Save password');
  await see(other, 'Your password is changed.');
  await till.reload();
  await see(till, 'You have been signed out.');
});

test('field case 19: the next user sees only a count, and a manager uploads the sale as its cashier’s', async ({
  demo,
}) => {
  const page = await demo.launch({ serviceWorkers: 'block' });
  await startShift(page, demo.url);
  await switchTo(page, 'employee');
  await press(page, /Net pay|KES/);
  await see(page, 'Basic');
  await switchTo(page, 'cashier');
  await page.route('**/api/sales/sync*', (route) => route.abort());
  await sellForCash(page, 'Bread');
  await add(page, 'Bananas');
  await press(page, /^This shift/, 'Cash out');
  await type(page, 'Reason', 'Half typed');
  await press(page, 'Close', /^Switch workspace/, 'Sign out', 'Continue');
  await page.unrouteAll();

  await signIn(page, 'warehouse');
  await pickWorkspace(page, 'warehouse');
  await press(page, 'Sync centre, 0 unsynced');
  await see(page, '1 unsynced item of another sign-in');
  await expect(page.getByText(/KES|Cashier|Upload their/)).toHaveCount(0);
  await press(page, /^Switch workspace/, 'Sign out');

  await signIn(page, 'manager');
  await pickWorkspace(page, 'manager');
  await prepareShift(page, 'Till 2');
  await see(page, 'The cart is empty');
  await press(page, /^This shift/, 'Cash out');
  await expect(page.getByText('You left this form unfinished.')).toHaveCount(0);
  await press(page, 'Close');
  await page.goto(`${demo.url}/payslips`);
  await see(page, "You don't have permission");
  expect(await salesOnServer(demo)).toEqual([]);
  await press(page, 'Sync centre, 0 unsynced', 'Upload their records');
  await expect
    .poll(() => salesOnServer(demo))
    .toMatchObject([{ cashierName: 'Demo Cashier', total: 6500 }]);
});

test('a changed role, a module switched off and a removal take effect without signing in again', async ({
  demo,
}) => {
  const page = await demo.launch();
  await enter(page, demo.url, 'accountant');
  expect(await tabs(page)).toEqual(['Home', 'Sales', 'More']);
  const office = await demo.otherDevice();
  await signInToOffice(office, demo.url, { email: 'owner@demo.test', password: 'demo-password' });
  await follow(office, 'Sunrise Mini-Market');
  async function openMember() {
    await goTo(office, 'People');
    await follow(office, 'Demo Accountant');
  }
  await openMember();
  await send(office, 'Save', { Role: { option: 'cashier' } });
  await openTab(page, 'Sales');
  await see(page, "You don't have permission");
  await expect.poll(() => tabs(page)).toEqual(['Home', 'POS', 'Stock', 'More']);

  await goTo(office, 'Business');
  await send(office, 'Save', { Stock: false });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => tabs(page)).toEqual(['Home', 'POS', 'More']);

  await openMember();
  await send(office, 'Remove', { 'I am sure': true });
  await openTab(page, 'POS');
  await see(page, 'You no longer have access to that workspace.');
  await see(page, `${demo.url}/office`);
});

test('sign-in explains a wrong password and a silent server; Hide amounts and the theme hold offline', async ({
  demo,
}) => {
  const page = await demo.launch();
  await page.goto(demo.url);
  await signIn(page, 'owner', 'not-the-password');
  await see(page, 'The email or password is not right.');
  await page.context().route('**/api/auth/login', () => undefined, { times: 1 });
  await signIn(page, 'owner');
  await see(page, 'The server did not answer within 15 seconds.');
  await press(page, 'Sign in');
  await pickWorkspace(page, 'owner');
  await see(page, 'KES');
  await page.evaluate(() => navigator.serviceWorker.ready);

  await page.context().setOffline(true);
  await openFromMore(page, 'Settings');
  await see(page, 'A browser cannot ask');
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await choose(page, 'Dark');
  await page.goto(`${demo.url}/home`);
  await see(page, '••••');
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(18, 26, 43)');
  await press(page, 'Show amounts');
  await see(page, 'KES');
  await openTab(page, 'More');
  await openTab(page, 'Home');
  await see(page, '••••');

  await page.context().setOffline(false);
  const owner = await demo.as('owner');
  await expect.poll(async () => (await owner('/me')).user.hideAmounts).toBe(true);
});
