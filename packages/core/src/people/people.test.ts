import { eachDayOfInterval, parseISO } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkLeave, countWorkingDays } from './leave';
import { payRefusal, payTotals } from './pay';
import { profileChangeDetails } from './profile';

const dayAt = (offset) => new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);

test('working days agree with counting them one by one, for any working week', () => {
  fc.assert(
    fc.property(fc.nat(900), fc.nat(400), fc.subarray([0, 1, 2, 3, 4, 5, 6]), (from, n, week) => {
      const [start, end] = [dayAt(from), dayAt(from + n)];
      const days = eachDayOfInterval({ start: parseISO(start), end: parseISO(end) });
      expect(countWorkingDays({ start, end }, week)).toBe(
        days.filter((day) => week.includes(day.getDay())).length,
      );
    }),
    { seed: 7 },
  );
});

test.each([
  ['2026-03-13', '2026-03-17', '3'],
  ['2026-03-13', '2026-03-18', 'over_balance'],
  ['2026-03-13', '2026-03-12', 'dates_reversed'],
  ['2026-03-14', '2026-03-15', 'no_working_day'],
  ['2026-03-10', '2026-03-11', 'leave_overlaps'],
  ['2026-03-06', '2026-03-09', 'leave_overlaps'],
  ['2026-03-11', '2026-03-11', '1'],
  ['2026-03-11', '9999-12-31', 'leave_too_long'],
])('leave from %s to %s comes to %s', (start, end, expected) => {
  const booked = [{ start: '2026-03-09', end: '2026-03-10' }];
  const terms = { workingDays: [1, 2, 3, 4, 5], available: '3', booked };
  const result = checkLeave({ start, end }, terms);
  expect(result.ok ? result.value : result.problem.code).toBe(expected);
});

test('net pay is earnings less deductions, and may be zero but not less', () => {
  const earnings = [{ amount: 700 }, { amount: 300 }];
  const less = (amount) => ({ earnings, deductions: [{ amount }] });
  expect(payTotals(less(250))).toEqual({ gross: 1000, deducted: 250, net: 750 });
  expect(payRefusal(less(1000))).toBeUndefined();
  expect(payRefusal(less(1001)).field).toBe('deductions');
});

test('a profile change is held to the allow-list and to its own field’s rule', () => {
  const read = (field, newValue) => profileChangeDetails.safeParse({ field, newValue });
  expect(read('email', ' Me@Shop.test ').data.newValue).toBe('me@shop.test');
  expect(read('phone', '+254 (700) 000-000').success).toBe(true);
  expect(read('phone', 'call me').error.issues).toMatchObject([{ path: ['newValue'] }]);
  expect(read('name', '  ').success).toBe(false);
  expect(read('position', 'Director').error.issues).toMatchObject([{ path: ['field'] }]);
});
