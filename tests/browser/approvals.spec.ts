import { expect } from '@playwright/test';

import { TABLET } from '../harness/browser';
import { test } from '../harness/demo-test';
import { button, choose, enter, openFromMore, press, see, type } from '../harness/steps';

test('a bill is approved and a procurement request rejected, but not one’s own', async ({
  demo,
}) => {
  const page = await demo.launch(TABLET);
  await demo.asManager('/purchase-requests', { type: 'procurement', summary: 'An office chair' });
  await enter(page, demo.url, 'manager');
  await openFromMore(page, 'Approvals');
  await press(page, /Dairy deliveries.*48,250.00/);
  await see(page, 'Matches the four delivery notes.');
  await press(page, 'Approve', 'Approve');
  await see(page, 'Decided by');
  await expect(page.getByRole('button', { name: /Dairy deliveries/ })).toHaveCount(0);

  await press(page, /Chest freezer/, 'Reject');
  await type(page, 'Comment', 'Repair the old one first.');
  await press(page, 'Reject');
  await see(page, 'Decided by');
  await see(page, 'Repair the old one first.');

  await press(page, /An office chair/);
  await see(page, 'Someone else must decide your own request.');
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(button(page, 'Reject')).toBeDisabled();

  await choose(page, 'Approved');
  await expect(button(page, /Dairy deliveries.*Approved/)).toBeVisible();
  await choose(page, 'Rejected');
  await expect(button(page, /Chest freezer.*Rejected/)).toBeVisible();
});

test('a pay run is approved and paid, and its employee then sees the payslip', async ({ demo }) => {
  const [page, preparer] = [await demo.launch(), await demo.otherDevice()];
  const [{ period }] = (await demo.asManager('/pay-runs?status=draft')).items;
  await enter(preparer, demo.url, 'accountant');
  await openFromMore(preparer, 'HR & Payroll');
  await press(preparer, /Draft/);
  await see(preparer, 'Demo Driver');
  await expect(preparer.getByText(/^(Approve pay run|Employees|Approvals)$/)).toHaveCount(0);

  const own = await demo.otherDevice();
  await enter(own, demo.url, 'employee');
  await see(own, 'Net pay');
  await expect(own.getByText(period)).toHaveCount(0);

  await enter(page, demo.url, 'manager');
  await openFromMore(page, 'HR & Payroll');
  await choose(page, 'Pay runs');
  await press(page, /Draft/);
  await expect(page.getByTestId('net-pay')).toContainText('169,540.00');
  await press(page, /^Demo Driver/);
  await see(page, 'House allowance');
  await press(page, 'Close', 'Approve pay run', 'Approve pay run');
  await see(page, 'Marking a run paid moves no money.');
  await press(page, 'Mark paid', 'Mark paid');
  await see(page, /^Marked paid$/);

  await press(own, /^Notifications, /, new RegExp(`${period}.*Unread`));
  await expect(own.getByRole('heading', { name: period })).toBeVisible();
  await expect(own.getByTestId('net-pay')).toContainText('23,520.00');
  await see(own, /^Paid$/);
});
