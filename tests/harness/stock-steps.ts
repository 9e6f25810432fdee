import { button, press } from './steps';

export const [SHOP, BACK] = ['Market Road shop', 'Back warehouse'];
export const CODES = { bread: '2000000000015', milk: '2000000000022', sugar: '2000000000046' };
export const PDF = Buffer.from('%PDF-1.4\n1 0 obj <<>> endobj\ntrailer <<>>\n%%EOF\n');

export const starting = (text) => new RegExp(`^${text}`);

export async function chooseLocation(page, label, name) {
  await press(page, starting(`${label}: `));
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function attach(page, label, name, mimeType, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await chooser.setFiles({ name, mimeType, buffer });
}

/** Leaves a record on a phone. A tablet shows the list beside it. */
export async function backToList(page) {
  if (page.viewportSize().width < 600) await button(page, 'Back').click();
}
