import { button, choose, openFromMore, press, see } from '../harness/steps';

/** On a tablet the list is still beside the record. */
async function backToList(page) {
  if (page.viewportSize().width < 600) await press(page, 'Back');
}

export const tours = [
  {
    name: 'approvals',
    login: 'manager',
    role: 'manager',
    async walk(page, stop) {
      await openFromMore(page, 'Approvals');
      await see(page, 'Dairy deliveries');
      await stop('list');
      for (const type of ['Leave', 'Profile change', 'Supplier bill']) {
        await button(page, new RegExp(`^${type}`))
          .getByText(type, { exact: true })
          .click();
        await see(page, 'Requested');
        await stop(type.toLowerCase().replace(' ', '-'));
        if (type !== 'Supplier bill') await backToList(page);
      }
      await press(page, 'Reject');
      await stop('decision');
      await press(page, 'Close');
    },
  },
  {
    name: 'hr',
    login: 'manager',
    role: 'manager',
    async walk(page, stop) {
      await openFromMore(page, 'HR & Payroll');
      await see(page, 'Demo Driver');
      await stop('employees');
      await press(page, /^Demo Driver/);
      await see(page, 'Staff number');
      await stop('employee');
      await backToList(page);
      await choose(page, 'Approvals');
      await see(page, 'Profile change');
      await stop('queue');
      await choose(page, 'Pay runs');
      await see(page, 'Draft');
      await stop('pay-runs');
      await press(page, /Approved/);
      await see(page, 'Demo Cashier');
      await stop('pay-run');
      await page.getByText('Demo Cashier').click();
      await see(page, 'House allowance');
      await stop('payslip');
      await press(page, 'Close');
    },
  },
];
