import { expect, test } from 'vitest';

import { invoiceDraft } from './forms';
import { invoiceLineFor, invoiceStatusLabel, settlementOf, usualDueDate } from './rules';
import { businessDaySpan } from '../time';

test.each([
  [100, 0, 0, 'issued', 100],
  [100, 40, 0, 'partially_paid', 60],
  [100, 100, 0, 'paid', 0],
  [100, 0, 30, 'issued', 70],
  [100, 70, 30, 'paid', 0],
  [100, 0, 100, 'void', 0],
  [0, 0, 0, 'paid', 0],
])(
  'a total of %i, with %i paid and %i credited, is %s',
  (total, paid, credited, status, balance) => {
    expect(settlementOf({ total, paid, credited })).toEqual({ status, balance });
  },
);

test.each([
  ['issued', '2026-03-01', 'Issued'],
  ['issued', '2026-02-28', 'Overdue'],
  ['partially_paid', '2026-02-28', 'Overdue'],
  ['paid', '2026-02-28', 'Paid'],
  ['draft', '2026-02-28', 'Draft'],
  ['void', '2026-02-28', 'Void'],
])('on 1 March, an invoice that is %s and due %s shows as %s', (status, dueDate, label) => {
  expect(invoiceStatusLabel({ status, dueDate }, '2026-03-01')).toBe(label);
});

test('a picked product is priced net of its tax', () => {
  const sugar = { id: 'sugar', name: 'Sugar', price: 17_500, taxRate: '0.16' };
  expect(invoiceLineFor(sugar)).toMatchObject({ unitPrice: 15_086, taxRate: '0.16', qty: '1' });
});

test('the usual terms are thirty days', () => {
  expect(usualDueDate('2028-02-10')).toBe('2028-03-11');
});

test('the form names every field at fault at once', () => {
  const { error } = invoiceDraft.safeParse({
    customerId: '',
    issueDate: '2026-03-02',
    dueDate: '2026-03-01',
    lines: [{ description: ' ', qty: 'two', unitPrice: 1, taxRate: '0' }],
  });
  expect(new Set(error.issues.map(({ path }) => path.join('.')))).toEqual(
    new Set(['customerId', 'lines.0.description', 'lines.0.qty', 'dueDate']),
  );
});

test.each([
  ['Africa/Nairobi', '2026-02-28T21:00:00Z', '2026-02-28T21:00', '2026-03-01T21:00'],
  ['Asia/Kathmandu', '2026-03-01T18:14:59Z', '2026-02-28T18:15', '2026-03-01T18:15'],
  ['Europe/London', '2026-10-25T12:00:00Z', '2026-10-24T23:00', '2026-10-26T00:00'],
])('the day in %s at %s runs from %s to %s', (zone, instant, start, end) => {
  expect(businessDaySpan(Date.parse(instant), zone)).toEqual({
    start: `${start}:00.000Z`,
    end: `${end}:00.000Z`,
  });
});
