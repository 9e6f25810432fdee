import { button, choose, openTab, press, see, type } from './steps';

/** Opens the first invoice of a filter whose card shows this text. */
export async function openInvoice(page, text, filter = 'All') {
  await openTab(page, 'Sales');
  await page
    .getByRole('heading', { name: /invoice|INV-/i })
    .first()
    .waitFor();
  if (await button(page, 'Back').isVisible()) await press(page, 'Back');
  await choose(page, filter);
  // By its title, because a tap on a hidden amount reveals it instead.
  await page
    .getByRole('button')
    .filter({ hasText: text, visible: true })
    .first()
    .click({ position: { x: 24, y: 24 } });
  await see(page, 'Bill to');
}

export async function addLine(page, description, qty, price, percent) {
  await press(page, 'Add a line');
  await type(page, 'Description', description);
  await type(page, 'Quantity', qty);
  await type(page, 'Unit price', price);
  await type(page, 'Tax rate', percent);
  await press(page, 'Save line');
}

export async function recordPayment(page, amount) {
  await press(page, 'Record payment');
  await type(page, /^Amount/, amount);
  await press(page, 'Save payment');
}

/** Lets a request reach the server, and drops its reply. */
export const loseReply = (route) => route.fetch().then(() => route.abort());
