import { openInvoice } from '../harness/invoice-steps';
import { choose, openTab, press, see } from '../harness/steps';

export const tours = [
  {
    name: 'invoices',
    login: 'owner',
    role: 'owner',
    async walk(page, stop) {
      await openTab(page, 'Sales');
      await see(page, /^INV-/);
      await stop('list');
      await choose(page, 'Overdue');
      await see(page, 'INV-00002');
      await stop('overdue');

      await openInvoice(page, 'INV-00002', 'Overdue');
      await stop('detail');
      await press(page, 'Record payment');
      await see(page, 'No money is moved');
      await stop('payment');
      await press(page, 'Close', 'Reverse payment');
      await stop('reversal');
      await press(page, 'Close');
      await stop('payments');

      await openInvoice(page, 'INV-00005', 'Overdue');
      await press(page, 'Void invoice');
      await stop('void');
      await press(page, 'Close');

      await openInvoice(page, 'Not issued', 'Draft');
      await stop('draft');
      await press(page, 'Issue invoice');
      await stop('issue');
      await press(page, 'Cancel', 'Edit draft');
      await stop('editor');
      await press(page, /^Customer:/);
      await see(page, 'Riverside Clinic');
      await stop('customers');
      await press(page, 'Close', 'Add a line');
      await stop('line');
      await press(page, 'Choose a product');
      await stop('products');
      await press(page, 'Close', 'Close', 'Close');
    },
  },
];
