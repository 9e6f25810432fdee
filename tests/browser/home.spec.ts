import { formatAmount } from '@companion/core';
import { expect } from '@playwright/test';

import { test } from '../harness/demo-test';
import { button, enter, openTab, press } from '../harness/steps';

const FIGURES = /^(Outstanding|Overdue|Today's takings|Approvals|Unsynced) /;
const shillings = (minor) => formatAmount(minor, { currency: 'KES', currencyDigits: 2 });

test("Home shows the server's figures, and each leads to its list", async ({ demo }) => {
  const { outstanding, overdue } = await demo.asManager('/receivables');
  const takings = await demo.asManager('/takings');
  const { pending } = await demo.asManager('/approval-count');
  const page = await demo.launch();
  await enter(page, demo.url, 'manager');

  for (const [title, figure, address] of [
    ['Outstanding', shillings(outstanding.total), /\/sales\?show=issued$/],
    ['Overdue', shillings(overdue.total), /\/sales\?show=overdue$/],
    ["Today's takings", shillings(takings.total), /\/history$/],
    ['Approvals', `${pending} Pending`, /\/approvals$/],
    ['Unsynced', '0', /\/sync$/],
  ]) {
    await openTab(page, 'Home');
    await press(page, new RegExp(`^${title} ${figure}`));
    await expect(page).toHaveURL(address);
  }

  await openTab(page, 'Home');
  await press(page, 'See all');
  await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
  await expect(button(page, /INV-00008/)).toBeVisible();
});

test('Home shows and asks for only what a role may see', async ({ demo }) => {
  for (const [role, figures] of Object.entries({
    accountant: [/Outstanding.*KES/, /Overdue.*KES/, /Unsynced/],
    cashier: [/Today's takings.*on your shifts/, /Unsynced/],
    warehouse: [/Unsynced/],
  })) {
    const page = await demo.otherDevice();
    const refused = [];
    page.on('response', (reply) => reply.status() === 403 && refused.push(reply.url()));
    await enter(page, demo.url, role);
    await openTab(page, 'Home');
    await expect(page.getByRole('button', { name: FIGURES })).toHaveText(figures);
    expect(refused).toEqual([]);
  }
});
