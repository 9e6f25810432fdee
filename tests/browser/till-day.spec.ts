import { expect } from '@playwright/test';

import { PHONE, TABLET } from '../harness/browser';
import { test } from '../harness/demo-test';
import { button, openTab, press, scan, see, startShift, type } from '../harness/steps';
import { add, goOffline, inCart, noteMobileMoney, sellForCash } from '../harness/till';

const MESSAGE = 'UC5AB12CD3 Confirmed. Ksh100.00 paid to DUKA TEST. on 5/3/26 at 1:06 PM.';

for (const [device, size] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test(`a whole day on a ${device}; acceptance 8: a refund needs a connection`, async ({
    demo,
  }) => {
    const page = await demo.launch(size);
    await startShift(page, demo.url);

    // Online: two sugars and a bread are 415.00, of which 48.28 is tax. 500.00 is tendered.
    for (const code of ['SUGAR', '2000000000046']) await scan(page, code);
    await add(page, 'Bread');
    await press(page, 'Pay', 'KES 500');
    await see(page, 'KES 85.00');
    await see(page, 'Sale synced');
    await press(page, 'New sale');

    // Offline: the combo is 170.00, as 100.00 of mobile money and 70.00 of cash.
    await goOffline(page);
    await add(page, 'Breakfast combo');
    await press(page, 'Pay');
    await noteMobileMoney(page, '');
    await see(page, 'Mobile money needs its reference.');
    await noteMobileMoney(page, MESSAGE);
    await press(page, 'Exact');
    await see(page, 'UC5AB12CD3 (recorded, not verified)');
    await press(page, 'New sale');

    // 0.75 kg of tomatoes is 90.00, less 10.00. It waits while bananas are sold for 90.00.
    await scan(page, 'TOMATO');
    await inCart(page, 'Change Tomatoes, per kg');
    await type(page, 'Quantity', '0,75');
    await type(page, 'Discount off the line', '10');
    await type(page, 'Reason for the discount', 'Bruised');
    await press(page, 'Save', 'Park');
    await type(page, 'Name or note', 'Blue coat');
    await press(page, 'Park');
    await sellForCash(page, 'Bananas');
    await press(page, 'Parked carts, 1');
    await see(page, 'Blue coat');
    await press(page, 'Resume', 'Pay');
    await noteMobileMoney(page, 'uc5ab 12cd3');
    await see(page, /already on receipt R1-\d+-0002/);
    await press(page, 'Record it again', 'New sale');

    await press(page, /^This shift/, 'Cash out');
    await type(page, 'Amount', '150');
    await type(page, 'Reason', 'Airtime');
    await press(page, 'Record cash out');
    await expect(button(page, 'Close shift')).toBeDisabled();
    await press(page, 'Sale history');
    await type(page, 'Receipt, product or reference', 'sugar');
    await expect(page.getByRole('button', { name: /^R1-/ })).toHaveCount(1);
    await press(page, /^R1-\d+-0001/);
    await see(page, 'COPY');
    await expect(button(page, 'Refund')).toBeDisabled();
    await see(page, 'A refund needs a connection.');

    // One sugar comes back: 175.00 in cash.
    await page.context().setOffline(false);
    await see(page, 'All synced');
    await press(page, 'Refund');
    await type(page, /^Sugar 1 kg/, '1');
    await type(page, 'Reason', 'Torn bag');
    await press(page, 'Record the refund');
    await see(page, 'Refund: Torn bag');

    await openTab(page, 'POS');
    await press(page, /^This shift/, 'Close shift');
    await expect(page.getByText('Expected cash')).toHaveCount(0);
    await type(page, 'Cash counted', '1,245.00');
    await press(page, 'Close shift');
    // 1,000 + 415 + 70 + 90 − 150 − 175 = 1,250.
    for (const [label, figure] of Object.entries({
      'Accepted (4)': '755.00',
      'Tax included': '48.28',
      'Discounts given': '10.00',
      'Refunds (1)': '175.00',
      Cash: '575.00',
      'Mobile money': '180.00',
      'Cash out: Airtime': '-150.00',
      'Expected cash': '1,250.00',
      Variance: '-5.00',
    }))
      await expect(page.getByText(label, { exact: true }).locator('..')).toHaveText(label + figure);
    await page.getByRole('checkbox', { name: /repeated reference/ }).click();
    await see(page, '1 of 2 ticked');
  });
}
