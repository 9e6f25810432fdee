import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { fromMilli, parsePercent, parseQuantity } from './decimal';
import cases from './fixtures/line-totals.json';
import { formatAmount, invoiceTotals, lineAmount, parseAmount, taxInside } from './money';

const MONEY = {
  UGX: { currency: 'UGX', currencyDigits: 0 },
  KES: { currency: 'KES', currencyDigits: 2 },
  KWD: { currency: 'KWD', currencyDigits: 3 },
};

test.each(cases)(
  '$qty at $unitPrice and $ratePercent percent rounds to $net, then to $tax of tax',
  ({ qty, unitPrice, ratePercent, net, tax }) => {
    expect(invoiceTotals([{ qty, unitPrice, taxRate: parsePercent(ratePercent).value }])).toEqual({
      lines: [{ net, tax }],
      subtotal: net,
      tax,
      total: net + tax,
    });
  },
);

test('a line of a whole or a fractional quantity equals the same sum in big integers', () => {
  const milli = fc.oneof(
    fc.nat(1e6),
    fc.nat(1000).map((units) => units * 1000),
  );
  fc.assert(
    fc.property(milli, fc.integer({ min: 0, max: 1e12 }), (qty, price) => {
      const exact = (BigInt(qty) * BigInt(price) + 500n) / 1000n;
      expect(lineAmount(fromMilli(qty), price)).toBe(Number(exact));
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('the tax inside a shelf price is rounded half-up', () => {
  expect(taxInside(17_500, '0.16')).toBe(2414);
  expect(taxInside(3, '0.2')).toBe(1);
});

test.each([
  [125_050, 'KES', 'KES 1,250.50'],
  [-5, 'KES', 'KES -0.05'],
  [1_250_000, 'UGX', 'UGX 1,250,000'],
  [1_250_500, 'KWD', 'KWD 1,250.500'],
])('%i minor units of %s are shown as %s', (minor, currency, shown) => {
  expect(formatAmount(minor, MONEY[currency])).toBe(shown);
});

describe('a typed amount', () => {
  test.each([
    ['1250', 'KES', 125_000],
    ['1,250.50', 'KES', 125_050],
    ['1 250,50', 'KES', 125_050],
    ['1\u202f250,5', 'KES', 125_050],
    ['1.250,50', 'KES', 125_050],
    ['1,25,000.00', 'KES', 12_500_000],
    ['١٢٥٠', 'KES', 125_000],
    ['١٬٢٥٠٫٥٠', 'KES', 125_050],
    ['.5', 'KES', 50],
    ['1,250', 'UGX', 1250],
    ['1250.00', 'UGX', 1250],
    ['1.250', 'KWD', 1250],
    ['10000000000', 'KES', 10 ** 12],
  ])('%s in %s is %i minor units', (typed, currency, value) => {
    expect(parseAmount(typed, MONEY[currency])).toEqual({ ok: true, value });
  });

  test.each([
    ['1,250', 'KES', 'two ways'],
    ['1.250', 'KES', 'two ways'],
    ['1,250', 'KWD', 'two ways'],
    ['1250.505', 'KES', 'at most 2 decimals'],
    ['1250,000', 'KES', 'at most 2 decimals'],
    ['1 250,000', 'UGX', 'whole number'],
    ['12.5', 'UGX', 'whole number'],
    ['-5', 'KES', 'not negative'],
    ['', 'KES', 'Enter a number'],
    ['1e3', 'KES', 'Enter a number'],
    ['12,50,5', 'KES', 'Enter a number'],
    ['10000000000.01', 'KES', 'too large'],
  ])('"%s" in %s is not guessed at', (typed, currency, message) => {
    expect(parseAmount(typed, MONEY[currency]).problem).toContain(message);
  });
});

test('a typed quantity keeps up to three decimals', () => {
  expect(['1,5', '10', '0.125'].map((typed) => parseQuantity(typed).value)).toEqual([
    '1.5',
    '10',
    '0.125',
  ]);
  expect(parseQuantity('0.1255').ok).toBe(false);
});
