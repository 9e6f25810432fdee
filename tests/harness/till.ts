import { expect } from '@playwright/test';

import { button, choose, press, type } from './steps';

export async function add(page, ...names) {
  for (const name of names) await press(page, new RegExp(`^Add ${name}`));
}

/** A phone keeps the cart in a sheet, and a tablet beside the products. */
export async function inCart(page, ...names) {
  const closed = (await page.getByRole('heading', { name: 'Cart', exact: true }).count()) === 0;
  if (closed) await press(page, 'Open the cart');
  await press(page, ...names);
}

export async function sellForCash(page, ...names) {
  await add(page, ...names);
  await press(page, 'Pay', 'Exact', 'New sale');
}

export async function noteMobileMoney(page, reference) {
  await choose(page, 'Mobile money');
  await type(page, 'Reference', reference);
  await press(page, 'Record mobile money');
}

export async function goOffline(page) {
  await page.context().setOffline(true);
  await expect(button(page, /^This shift. Offline/)).toBeVisible();
}

export async function salesOnServer(demo, register = 0) {
  const { liveShift } = (await demo.asManager('/registers')).items[register];
  return (await demo.asManager(`/sales?shiftId=${liveShift.id}`)).items;
}
