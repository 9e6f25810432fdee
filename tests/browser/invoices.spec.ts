import { expect } from '@playwright/test';

import { TABLET } from '../harness/browser';
import { test } from '../harness/demo-test';
import { addLine, loseReply, openInvoice, recordPayment } from '../harness/invoice-steps';
import { button, choose, enter, openTab, press, see, type } from '../harness/steps';

/** The demo's unpaid invoice for 100.00. */
const HUNDRED = 'INV-00008';

async function stored(demo, q) {
  const { items } = await demo.asManager(`/invoices?q=${encodeURIComponent(q)}`);
  expect(items).toHaveLength(1);
  return demo.asManager(`/invoices/${items[0].id}`);
}

test('acceptance 1 and acceptance 2: 40.00 of 100.00 is recorded, and then 70.00 is refused', async ({
  demo,
}) => {
  const page = await demo.launch();
  await enter(page, demo.url, 'accountant');
  await openInvoice(page, HUNDRED);
  await see(page, /^BalanceKES 100\.00$/);

  await press(page, 'Record payment');
  await see(page, 'No money is moved');
  await type(page, /^Amount/, '40.00');
  await choose(page, 'Mobile money');
  await type(page, 'Reference', 'QX12');
  await press(page, 'Save payment');
  await see(page, /^BalanceKES 60\.00$/);
  await see(page, `${HUNDRED}Partially paid`);
  const partlyPaid = await stored(demo, HUNDRED);
  expect(partlyPaid).toMatchObject({
    status: 'partially_paid',
    balance: 6000,
    payments: [{ amount: 4000, method: 'mobile_money', reference: 'QX12' }],
  });

  await recordPayment(page, '70.00');
  await see(page, 'That is more than the balance.');
  expect(await stored(demo, HUNDRED)).toEqual(partlyPaid);

  await press(page, 'Use the whole balance', 'Save payment');
  await see(page, `${HUNDRED}Paid`);
  await expect(button(page, 'Record payment')).toHaveCount(0);

  await openInvoice(page, 'Not issued', 'Draft');
  await expect(button(page, 'Issue invoice')).toBeDisabled();
  await see(page, "You don't have permission to issue invoices.");
});

test('acceptance 3: an invoice due yesterday is listed as overdue, and can be read offline', async ({
  demo,
}) => {
  const { today } = await demo.asManager('/receivables');
  const { number, dueDate } = await stored(demo, 'INV-00005');
  expect(Date.parse(today) - Date.parse(dueDate)).toBe(86_400_000);

  const page = await demo.launch(TABLET);
  const listed = page.getByRole('button', { name: /INV-/ });
  await enter(page, demo.url, 'owner');
  await openTab(page, 'Sales');
  await type(page, 'Search invoices', HUNDRED);
  await expect(listed).toHaveText([new RegExp(HUNDRED)]);
  await press(page, 'Clear the search');
  await choose(page, 'Overdue');
  await expect(listed).toHaveCount(2);
  await expect(button(page, new RegExp(number))).toContainText('Overdue');
  await press(page, new RegExp(number));
  await see(page, 'Bill to');

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(/^Offline\. This is as it was \d+ \w+ ago/)).toHaveCount(2);
  await expect(listed).toHaveCount(2);
  await press(page, 'Record payment');
  await expect(button(page, 'Save payment')).toBeDisabled();
  await see(page, 'This needs a connection.');
  await press(page, 'Close');
  await openTab(page, 'Home');
  await see(page, 'Offline. This is as it was');
  await expect(button(page, /^Overdue/)).toContainText('2 invoices');
});

test('a draft is checked, issued and printed, and a name with HTML stays text', async ({
  demo,
}) => {
  const name = '<img src=x onerror=alert(1)> & <b>Sons</b>';
  const page = await demo.launch();
  await enter(page, demo.url, 'owner');
  await press(page, 'New invoice', 'Save draft');
  await see(page, 'Choose a customer.');
  await see(page, 'Add at least one line.');
  await see(page, 'Correct what is marked above');

  await press(page, /^Customer:/, 'Add a new customer', 'Save draft');
  await see(page, "Enter the customer's name.");
  await type(page, "Customer's name", name);
  await addLine(page, 'Delivery', '0', '10.03', '16');
  await see(page, 'Enter a quantity above zero.');
  await type(page, 'Quantity', '1.5');
  await press(page, 'Save line');
  await see(page, /^TotalKES 17\.46$/);

  const [product] = (await demo.asManager('/products?q=sugar')).items;
  await press(page, 'Add a line', 'Choose a product');
  await type(page, 'Search products', product.name);
  await page.getByText(product.name, { exact: true }).click();
  await press(page, 'Save line');

  await type(page, 'Due date', '2020-01-01');
  await press(page, 'Save draft');
  await see(page, 'The due date cannot be before the issue date.');
  await press(page, 'Close', 'New invoice', 'Restore');
  await type(page, 'Due date', '2099-01-01');
  await press(page, 'Save draft', 'Issue invoice', 'Issue invoice');
  await see(page, /INV-\d+Issued$/);

  const invoice = await stored(demo, 'Sons');
  expect(invoice).toMatchObject({
    status: 'issued',
    customerName: name,
    dueDate: '2099-01-01',
    lines: [{ net: 1505, tax: 241 }, { productId: product.id }],
  });
  expect(Math.abs(invoice.total - 1746 - product.price)).toBeLessThanOrEqual(1);

  await press(page, 'Share PDF');
  const printed = page.frameLocator(`iframe[title="${invoice.number}"]`);
  await expect(printed.locator('.parties .name')).toHaveText(name);
  await expect(printed.locator('.lines tbody tr')).toContainText(['Delivery', product.name]);
  await expect(printed.locator('img, b, script')).toHaveCount(0);
});

test('a payment whose reply is lost is recorded once, and is reversed before a void', async ({
  demo,
}) => {
  const page = await demo.launch();
  await enter(page, demo.url, 'owner');
  await openInvoice(page, HUNDRED);
  await page.context().route('**/payments', loseReply, { times: 1 });
  await recordPayment(page, '40');
  await see(page, "the server's answer did not arrive");

  await page.reload();
  await see(page, 'A payment was sent without an answer.');
  await press(page, 'Record payment');
  await see(page, 'Payment recorded.');
  await expect(page.getByText('without an answer')).toHaveCount(0);
  expect(await stored(demo, HUNDRED)).toMatchObject({
    balance: 6000,
    payments: [{ amount: 4000 }],
  });

  await expect(button(page, 'Void invoice')).toBeDisabled();
  await see(page, 'This invoice has payments. Reverse them first.');
  await press(page, 'Reverse payment');
  await type(page, 'Reason', 'Wrong invoice');
  await press(page, 'Reverse payment');
  await see(page, /^Reversed by .*: Wrong invoice$/);
  await see(page, /^BalanceKES 100\.00$/);

  await press(page, 'Void invoice');
  await type(page, 'Reason', 'Never delivered');
  await press(page, 'Void invoice');
  await see(page, /^Voided by .*: Never delivered$/);
  expect(await stored(demo, HUNDRED)).toMatchObject({ status: 'void', paid: 0 });
});
