import { expect, test } from 'vitest';

import { businessDay, formatMoment } from './time';

test('00:30 in Nairobi belongs to the new day, while UTC is still on the old one', () => {
  const instant = '2026-02-28T21:30:00Z';
  expect(businessDay(instant, 'Africa/Nairobi')).toBe('2026-03-01');
  expect(businessDay(instant, 'UTC')).toBe('2026-02-28');
  expect(formatMoment(instant, 'Africa/Nairobi')).toBe('1 Mar 2026, 00:30');
});
