import { choose, openTab, press, see } from '../harness/steps';

const drawn = (page) => page.locator('canvas').first().waitFor();
const employee = (name, walk) => ({ name, login: 'employee', role: 'employee', walk });

export const tours = [
  employee('payslips', async (page, stop) => {
    await openTab(page, 'Payslips');
    await see(page, 'Net pay');
    await stop('list');
    await press(page, /Approved/);
    await see(page, 'House allowance');
    await stop('payslip');
    await page.getByText('It was paid with the month before.').scrollIntoViewIfNeeded();
    await stop('reply');
    await press(page, 'Ask Payroll');
    await stop('question');
    await press(page, 'Close');
  }),
  employee('leave', async (page, stop) => {
    await openTab(page, 'Leave');
    await see(page, 'Annual leave');
    await see(page, 'available');
    await stop('list');
    await press(page, 'Request leave');
    await stop('form');
    await press(page, 'Close', /Rejected/);
    await see(page, 'stocktaking');
    await stop('request');
  }),
  employee('documents', async (page, stop) => {
    await openTab(page, 'Documents');
    await see(page, 'Staff handbook');
    await stop('list');
    await press(page, /^Staff handbook/);
    await drawn(page);
    await stop('viewer');
  }),
  employee('tasks', async (page, stop) => {
    await openTab(page, 'Tasks');
    await see(page, 'overdue');
    await stop('list');
    await press(page, /dairy shelf/);
    await see(page, 'Mark done');
    await stop('task');
  }),
  {
    name: 'profile',
    // The cashier has a change waiting.
    login: 'cashier',
    role: 'employee',
    async walk(page, stop) {
      await openTab(page, 'Profile');
      await see(page, 'Staff number');
      await see(page, 'Pending');
      await stop('record');
      await press(page, 'Request change');
      await choose(page, 'Home address');
      await stop('form');
      await press(page, 'Close');
    },
  },
  employee('notifications', async (page, stop) => {
    await press(page, /^Notifications, /);
    await see(page, 'New task');
    await stop('list');
  }),
];
