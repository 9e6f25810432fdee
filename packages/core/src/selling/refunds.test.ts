import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fromMilli } from '../decimal';
import { sumOf } from '../lists';
import { lineTotal, stockUnits } from './lines';
import { priceRefund } from './refunds';

const line = (changes) => ({
  productId: 'rice',
  name: 'Rice',
  qty: '3',
  unitPrice: 100,
  comboItems: [],
  ...changes,
});

test('partial refunds add up to what was paid and taken from stock, and then stop', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1, maxLength: 8 }),
    fc.nat(1_000_000),
    fc.nat(100),
    (parts, unitPrice, percentOff) => {
      const full = line({
        qty: fromMilli(sumOf(parts, (milli) => milli)),
        unitPrice,
        comboItems: [{ productId: 'oil', qty: '0.333' }],
      });
      const sold = { ...full, discount: Math.floor((lineTotal(full) * percentOff) / 100) };
      const sale = { lines: [sold], paybacks: [] };
      for (const milli of parts) {
        sale.paybacks.push(priceRefund(sale, [{ index: 0, qty: fromMilli(milli) }]).value);
      }

      const amounts = sale.paybacks.map(({ lines }) => lines[0].amount);
      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
      expect(sumOf(amounts, (amount) => amount)).toBe(lineTotal(sold));
      expect(sumOf(sale.paybacks, ({ units }) => units.get('oil'))).toBe(
        stockUnits([sold]).get('oil'),
      );
      expect(priceRefund(sale, [{ index: 0, qty: '0.001' }]).ok).toBe(false);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('naming a line twice in one refund cannot return more than was sold', () => {
  const two = { index: 0, qty: '2' };
  expect(priceRefund({ lines: [line()], paybacks: [] }, [two, two]).problem).toContain(
    'Only 1 of Rice',
  );
});

test('a line discounted below zero refunds nothing, not a negative amount', () => {
  const sale = { lines: [line({ discount: 500 })], paybacks: [] };
  expect(priceRefund(sale, [{ index: 0, qty: '3' }]).value.lines[0].amount).toBe(0);
});
