import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { addDays, format, nextMonday } from 'date-fns';

import { test } from '../harness/demo-test';
import { seePdfPage } from '../harness/pdf';
import { button, choose, enter, openFromMore, openTab, press, see, type } from '../harness/steps';

const MONDAY = nextMonday(addDays(new Date(), 14));

/** Days are counted from a Monday some weeks ahead. */
async function typeDates(page, first, last) {
  await type(page, 'First day', format(addDays(MONDAY, first), 'yyyy-MM-dd'));
  await type(page, 'Last day', format(addDays(MONDAY, last), 'yyyy-MM-dd'));
}

const openLatestPayslip = (page) =>
  page
    .getByRole('button', { name: /Net pay/ })
    .first()
    .click();
const annual = (page) => page.getByTestId('balance-annual');

async function followNotification(page, title) {
  await press(page, /^Notifications, /);
  await page.getByRole('button', { name: title }).first().click();
}

/** Everything that the browser keeps for the site, as text, the app's own files aside. */
const storedText = (page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    const kept = [{ ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        for (const read of ['getAllKeys', 'getAll'])
          kept.push(await settled(database.transaction(store).objectStore(store)[read]()));
      }
      database.close();
    }
    for (const name of await caches.keys())
      kept.push((await (await caches.open(name)).keys()).map(({ url }) => url));
    return JSON.stringify(kept, (_, value) =>
      ArrayBuffer.isView(value) || value instanceof ArrayBuffer
        ? new TextDecoder().decode(value)
        : value,
    );
  });

test('acceptance 10: leave over the balance is refused, and no request is created', async ({
  demo,
}) => {
  const [page, employee] = [await demo.launch(), await demo.as('employee', 'employee')];
  const before = await employee('/leave/requests');
  await enter(page, demo.url, 'employee');
  await openTab(page, 'Leave');
  await expect(annual(page)).toContainText('3 days');
  await press(page, 'Request leave');
  await type(page, 'First day', format(MONDAY, 'yyyy-MM-dd'));
  await expect(page.getByLabel('Last day')).toHaveValue(format(MONDAY, 'yyyy-MM-dd'));
  await typeDates(page, 0, 4);
  await see(page, '5 working days');
  await press(page, 'Send request');
  await see(page, 'This takes 5 days, and you have 3 days available.');
  expect(await employee('/leave/requests')).toEqual(before);

  await typeDates(page, 4, 3);
  await see(page, 'The last day must be on or after the first day.');
  await typeDates(page, 6, 6);
  await see(page, 'There is no working day in these dates.');
  await type(page, 'First day', '');
  await see(page, '0 working days');
  await typeDates(page, 0, 1);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Send request');
  await expect(annual(page)).toContainText('1 dayavailable, 2 pending');

  await press(page, 'Request leave');
  await typeDates(page, 1, 1);
  await press(page, 'Send request');
  await see(page, 'These dates overlap leave that you already asked for.');
  await press(page, 'Close', /Pending/, 'Cancel request', 'Cancel request');
  await see(page, 'Your request is cancelled.');
  await press(page, 'Back');
  await expect(annual(page)).toContainText('3 days');
  await expect(button(page, /2 days.*Cancelled/)).toBeVisible();
});

test('acceptance 11: Hide amounts masks net pay, and the PDF waits for a tap', async ({ demo }) => {
  const page = await demo.launch();
  const fetched = [];
  page.context().on('request', (request) => fetched.push(request.url()));
  await enter(page, demo.url, 'employee');
  await openTab(page, 'Profile');
  await page.getByRole('main').getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await openTab(page, 'Payslips');
  await openLatestPayslip(page);
  await expect(page.getByTestId('net-pay')).toHaveText('••••');
  await expect(page.getByRole('main')).not.toContainText(/\d\.\d\d/);
  expect(fetched.filter((url) => url.includes('/pdf'))).toEqual([]);

  await press(page, 'View PDF');
  await seePdfPage(page, 'Page 1 of 1', '23,520.00');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share PDF')]);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  expect(fetched.filter((url) => !url.includes(demo.url))).toEqual([]);
  await press(page, 'Close');
  await page.getByTestId('net-pay').click();
  await expect(page.getByTestId('net-pay')).toContainText('23,520.00');
});

test('an employee asks, a manager decides, and the employee sees the results', async ({ demo }) => {
  const [page, office] = [await demo.launch(), await demo.otherDevice()];
  await enter(page, demo.url, 'employee');
  await openTab(page, 'Leave');
  await press(page, 'Request leave');
  await typeDates(page, 0, 1);
  await type(page, 'Reason', 'Moving house');
  await press(page, 'Send request');
  await openTab(page, 'Profile');
  await press(page, 'Request change');
  await type(page, 'New value', 'none');
  await press(page, 'Send request');
  await see(page, 'Enter a phone number');
  await type(page, 'New value', '+254 700 000099');
  await press(page, 'Send request');
  await see(page, 'Pending');

  await enter(office, demo.url, 'manager');
  await openFromMore(office, 'HR & Payroll');
  await choose(office, 'Approvals');
  await press(office, /^Leave.*Demo Employee/);
  await see(office, 'Moving house');
  await expect(office.getByText('Supplier bill')).toHaveCount(0);
  await press(office, 'Approve');
  await type(office, 'Comment', 'Good luck with the move.');
  await press(office, 'Approve');
  await see(office, 'Decided by');
  await press(office, 'Back', /^Profile change.*Demo Employee/);
  await see(office, '+254 700 000099');
  await press(office, 'Approve', 'Approve');
  await see(office, 'Decided by');
  await press(office, 'Back');
  await choose(office, 'Employees');
  await type(office, 'Search employees', 'assistant');
  await expect(office.getByText('Demo Driver')).toHaveCount(0);
  await press(office, /^Demo Employee/);
  await see(office, '+254 700 000099');

  await followNotification(page, /leave.*approved.*Unread/i);
  await see(page, 'Good luck with the move.');
  await press(page, 'Back');
  await expect(annual(page)).toHaveText('Annual1 dayavailable');
  await followNotification(page, /phone.*approved.*Unread/i);
  await see(page, 'Decided by');
  await expect(page.getByText('+254 700 000099')).toHaveCount(2);
  await press(page, /^Notifications, /);
  await see(page, /phone.*approved/i);
  await expect(page.getByRole('button', { name: /approved.*Unread/i })).toHaveCount(0);
  await press(page, 'Mark all read');
  await expect(button(page, 'Notifications, 0 unread')).toBeVisible();

  await openTab(page, 'Leave');
  await press(page, 'Request leave');
  await typeDates(page, 7, 7);
  await press(page, 'Send request');
  await expect(annual(page)).toContainText('1 pending');
  await openTab(page, 'Profile');
  await press(page, 'Request change');
  await type(page, 'New value', '+254 700 000098');
  await press(page, 'Send request');
  await see(page, 'Pending');
  await openFromMore(office, 'Approvals');
  for (const request of [/^Leave.*Demo Employee/, /^Profile change.*Demo Employee/]) {
    await press(office, request, 'Reject', 'Reject');
    await see(office, 'Decided by');
    await press(office, 'Back');
  }
  await followNotification(page, /leave.*rejected.*Unread/i);
  await see(page, /^Rejected$/);
  await press(page, 'Back');
  await expect(annual(page)).toHaveText('Annual1 dayavailable');
  await followNotification(page, /phone.*rejected.*Unread/i);
  await see(page, '+254 700 000098Rejected');
  await expect(page.getByText('+254 700 000099')).toHaveCount(2);
});

test('a question, a document and a task leave nothing on the device after sign-out', async ({
  demo,
}) => {
  const [page, payroll] = [await demo.launch(), await demo.as('accountant')];
  await enter(page, demo.url, 'employee');
  await openLatestPayslip(page);
  const payslipId = new URL(page.url()).searchParams.get('id');
  await press(page, 'Ask Payroll');
  await type(page, 'Your question', 'Is the <b>pension</b> right?');
  await press(page, 'Send question');
  await see(page, 'Your question is sent.');
  const [question] = (await payroll('/hr/payroll-queries?status=open')).items;
  await payroll(`/hr/payroll-queries/${question.id}/reply`, { reply: 'It is six per cent.' });
  await followNotification(page, /Payroll.*Unread/);
  await see(page, 'Is the <b>pension</b> right?');
  await see(page, 'It is six per cent.');

  await openTab(page, 'Documents');
  await press(page, /^Employment contract/);
  await seePdfPage(page, 'Page 1 of 1', 'employed as shop assistant');
  await press(page, 'Back', /^Staff handbook/);
  await seePdfPage(page, 'Page 1 of 1', 'Staff handbook');
  const width = async () => (await page.locator('canvas').boundingBox()).width;
  const fitted = await width();
  await press(page, 'Zoom in');
  expect(await width()).toBeGreaterThan(fitted * 2);
  await press(page, 'Zoom out');
  expect(await width()).toBe(fitted);

  await openTab(page, 'Tasks');
  await press(page, /dairy shelf.*1 day overdue/, 'Mark done');
  await expect(button(page, 'Mark not done')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /dairy shelf.*Done/)).toBeVisible();

  // What is written to the device: a form left unfinished, and a request that had no answer.
  await openTab(page, 'Leave');
  await press(page, 'Request leave');
  await type(page, 'Reason', 'A hospital visit');
  await press(page, 'Close');
  await openTab(page, 'Profile');
  await press(page, 'Request change');
  await choose(page, 'Pay account');
  await type(page, 'New value', 'Savings 4471');
  await page.context().route('**/api/profile/changes', (route) => route.abort());
  await press(page, 'Send request');
  await see(page, 'It may have gone through.');
  await press(page, 'Close');
  expect(await storedText(page)).toMatch(/^(?=.*hospital visit)(?=.*Savings 4471)/);

  await press(page, 'Settings', 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  const traces = [
    payslipId,
    '2352000',
    'Basic pay',
    'pension',
    'six per cent',
    'Employment contract',
    '%PDF',
    'dairy shelf',
    'Family visit',
    'hospital visit',
    'Savings 4471',
    '700 000003',
    '/api/',
  ];
  await expect
    .poll(async () => {
      const stored = await storedText(page);
      return traces.filter((trace) => stored.includes(trace));
    })
    .toEqual([]);
});
