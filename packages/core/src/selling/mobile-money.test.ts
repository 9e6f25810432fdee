import { expect, test } from 'vitest';

import { readConfirmation, referenceKey } from './mobile-money';
import cases from '../fixtures/mobile-money.json';

const KES = { currency: 'KES', currencyDigits: 2 };

test.each(cases.accept)(
  'a message from $provider gives its reference and amount',
  ({ message, reference, amount, currency }) => {
    const currencyDigits = amount.split('.')[1]?.length ?? 0;
    expect(readConfirmation(message, { currency, currencyDigits })).toEqual({
      ok: true,
      value: { reference, amount: Number(amount.replace('.', '')) },
    });
  },
);

test.each(cases.reject)('a failed or reversed payment is not read as evidence (%#)', (message) => {
  expect(readConfirmation(message, KES).problem).toContain('failed or reversed');
});

test('a payment in another currency is not read as the business’s own', () => {
  const { message } = cases.accept.find(({ currency }) => currency === 'UGX');
  expect(readConfirmation(message, KES).problem).toContain('No KES amount');
});

test('references are compared without case or spaces', () => {
  expect(referenceKey(' uc5ab 12cd3')).toBe('UC5AB12CD3');
});
