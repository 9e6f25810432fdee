import { expect } from '@playwright/test';

/** Waits for a page of the PDF viewer to be drawn, and gives the share of it that is ink. */
export async function seePdfPage(page, label, words) {
  const canvas = page.getByRole('group', { name: label }).locator('canvas');
  await expect(canvas).toContainText(words);
  const ink = await canvas.evaluate((drawn) => {
    const { data } = drawn.getContext('2d').getImageData(0, 0, drawn.width, drawn.height);
    let dark = 0;
    for (let at = 0; at < data.length; at += 4) if (data[at] < 128 && data[at + 3]) dark++;
    return dark / (data.length / 4);
  });
  expect(ink).toBeGreaterThan(0.001);
  return ink;
}
