import { expect, test } from 'vitest';

import { changeFor, roundSums } from './tenders';

const cash = (amount) => ({ method: 'cash', amount });
const mobile = (amount, reference = 'UC5AB12CD3') => ({
  method: 'mobile_money',
  amount,
  reference,
});

test.each([
  ['exact cash', [cash(1000)], 0],
  ['a larger note', [cash(5000)], 4000],
  ['exact mobile money', [mobile(1000)], 0],
  ['a split with too much cash', [mobile(700), cash(500)], 200],
])('%s pays a sale and gives the right change', (_, tenders, value) => {
  expect(changeFor(1000, tenders)).toEqual({ ok: true, value });
});

test.each([
  ['underpaid', [mobile(700), cash(299)]],
  ['overpaid', [mobile(1001)]],
  ['reference_required', [mobile(1000, ' ')]],
  ['too_large', [cash(10 ** 12), cash(1)]],
])('tenders are refused as %s', (code, tenders) => {
  expect(changeFor(1000, tenders).problem).toEqual({ code });
});

test.each([
  [17_500, 2, [20_000, 50_000, 100_000]],
  [123_450, 2, [150_000, 200_000, 500_000]],
  [100_000, 2, [500_000, 1_000_000, 5_000_000]],
  [8200, 0, [8500, 9000, 10_000]],
])('the round sums offered for %i are the next ones above it', (due, currencyDigits, sums) => {
  expect(roundSums(due, { currency: 'XXX', currencyDigits })).toEqual(sums);
});
