import { fromMilli, toMilli } from '../decimal';
import { fail, ok, type Result } from '../result';

export const LEAVE_TYPES = [
  'annual',
  'sick',
  'compassionate',
  'maternity',
  'paternity',
  'study',
  'unpaid',
] as const;
export type LeaveType = (typeof LEAVE_TYPES)[number];

const DAY_MS = 86_400_000;
const LONGEST_LEAVE = 366;

/** Both ends are days off, as `YYYY-MM-DD`. */
export interface DayRange {
  start: string;
  end: string;
}

// A date without a time is parsed as UTC, so no time zone or daylight saving reaches these sums.
const calendarDays = ({ start, end }: DayRange): number =>
  Math.max((Date.parse(end) - Date.parse(start)) / DAY_MS + 1, 0);

/** `workingDays` holds the business's weekdays, with 0 for Sunday. */
export function countWorkingDays(range: DayRange, workingDays: readonly number[]): number {
  const days = calendarDays(range);
  const first = new Date(range.start).getUTCDay();
  const inLastWeek = workingDays.filter((weekday) => (weekday - first + 7) % 7 < days % 7);
  return Math.floor(days / 7) * workingDays.length + inLastWeek.length;
}

export interface LeaveRefusal {
  code: 'dates_reversed' | 'leave_too_long' | 'no_working_day' | 'leave_overlaps' | 'over_balance';
  /** The form's field beside which the message belongs. */
  field: 'start' | 'end';
  message: string;
}

export interface LeaveTerms {
  workingDays: readonly number[];
  /** Days of the requested type that pending requests have not reserved. */
  available: string;
  /** Pending and approved leave of any type. */
  booked: readonly DayRange[];
}

/** `3 days`, `1 day`, `0.5 days` */
export const formatDays = (days: string): string => `${days} ${days === '1' ? 'day' : 'days'}`;

/** The working days that a request takes, or why it cannot be made. */
export function checkLeave(request: DayRange, terms: LeaveTerms): Result<string, LeaveRefusal> {
  const refuse = (code: LeaveRefusal['code'], field: LeaveRefusal['field'], message: string) =>
    fail({ code, field, message });

  if (request.end < request.start)
    return refuse('dates_reversed', 'end', 'The last day must be on or after the first day.');
  if (calendarDays(request) > LONGEST_LEAVE)
    return refuse('leave_too_long', 'end', 'Ask for at most a year of leave at a time.');
  const milli = countWorkingDays(request, terms.workingDays) * 1000;
  if (milli === 0)
    return refuse('no_working_day', 'end', 'There is no working day in these dates.');
  if (terms.booked.some(({ start, end }) => start <= request.end && end >= request.start))
    return refuse(
      'leave_overlaps',
      'start',
      'These dates overlap leave that you already asked for.',
    );
  const days = fromMilli(milli);
  if (milli > toMilli(terms.available)) {
    const message = `This takes ${formatDays(days)}, and you have ${formatDays(terms.available)} available.`;
    return refuse('over_balance', 'end', message);
  }
  return ok(days);
}
