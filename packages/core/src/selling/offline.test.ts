import { expect, test } from 'vitest';

import { checkOfflineSale } from './offline';

const TERMS = {
  offlineAllowed: true,
  discountsAllowed: false,
  allocationsRequired: false,
  preparedAt: '2026-03-04T07:00:00Z',
  offlineExpiresAt: '2026-03-04T19:00:00Z',
  maxSaleAmount: null,
  maxOfflineTotal: null,
};
const [START, END] = [TERMS.preparedAt, TERMS.offlineExpiresAt].map(Date.parse);

const line = (changes = {}) => ({
  productId: 'milk',
  name: 'Milk',
  qty: '1',
  unitPrice: 6000,
  taxRate: '0',
  category: 'general',
  tracking: 'none',
  comboItems: [],
  ...changes,
});
const combo = (part) =>
  line({
    productId: 'breakfast',
    name: 'Breakfast',
    comboItems: [{ productId: 'milk', qty: '2', category: 'general', tracking: 'none', ...part }],
  });

function check({ lines = [line()], at = START, offlineTotal = 0, milkLeft = 0, ...terms }) {
  const usage = { offlineTotal, allocationLeft: (id) => (id === 'milk' ? milkLeft : 0) };
  return checkOfflineSale({ ...TERMS, ...terms }, usage, lines, at);
}

test.each([
  ['offline_disabled', {}, { offlineAllowed: false }],
  ['offline_window', { at: END - 1 }, { at: END }],
  ['offline_window', { at: START - 300_000 }, { at: START - 300_001 }],
  ['sale_limit', { maxSaleAmount: 6000 }, { maxSaleAmount: 5999 }],
  ['offline_total', { maxOfflineTotal: 10_000, offlineTotal: 4000 }, { offlineTotal: 4001 }],
  ['allocation', { allocationsRequired: true, milkLeft: 1000 }, { milkLeft: 999 }],
  [
    'discount_not_allowed',
    { lines: [line({ discount: 1 })], discountsAllowed: true },
    { discountsAllowed: false },
  ],
])('exactly the limit passes, and one step further is refused as %s', (code, atLimit, further) => {
  expect(check(atLimit)).toBeUndefined();
  expect(check({ ...atLimit, ...further }).code).toBe(code);
});

test('a limit of zero allows nothing, unlike no limit', () => {
  expect(check({ maxSaleAmount: 0 }).code).toBe('sale_limit');
  expect(check({ maxOfflineTotal: 0 }).code).toBe('offline_total');
});

test.each([
  { category: 'pharmacy' },
  { category: 'restaurant' },
  { tracking: 'serial' },
  { tracking: 'batch' },
])('an item with %o is blocked, alone or inside a combo', (traits) => {
  expect(check({ lines: [line(traits)] })).toEqual({ code: 'blocked_item', name: 'Milk' });
  expect(check({ lines: [combo(traits)] })).toEqual({ code: 'blocked_item', name: 'Breakfast' });
});

test('a combo uses its components’ allocation, summed over the cart', () => {
  const cart = { allocationsRequired: true, lines: [line(), combo()] };
  expect(check({ ...cart, milkLeft: 3000 })).toBeUndefined();
  expect(check({ ...cart, milkLeft: 2000 })).toEqual({
    code: 'allocation',
    name: 'Milk',
    left: '2',
  });
});
