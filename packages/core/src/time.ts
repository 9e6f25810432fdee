import { format, parseISO } from 'date-fns';

const formatters = new Map<string, Intl.DateTimeFormat>();

/** `2026-03-01 00:30` on the business's clock. */
function localStamp(instant: number | string, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  // Hermes on iOS has no formatToParts, so the fields are taken from the text.
  const [day, month, year, hour, minute] = formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day} ${hour}:${minute}`;
}

/** The calendar day, as `YYYY-MM-DD`, on which an instant falls for the business. */
export const businessDay = (instant: number | string, timeZone: string): string =>
  localStamp(instant, timeZone).slice(0, 10);

export const formatDay = (day: string): string => format(parseISO(day), 'd MMM yyyy');

export const formatTime = (instant: number | string, timeZone: string): string =>
  localStamp(instant, timeZone).slice(11);

export function formatMoment(instant: number | string, timeZone: string): string {
  const stamp = localStamp(instant, timeZone);
  return `${formatDay(stamp.slice(0, 10))}, ${stamp.slice(11)}`;
}

export const toIso = (instant: number | string): string => new Date(instant).toISOString();

const MINUTE = 60_000;

/** The business's day around an instant, with `end` left out. Clock changes vary its length. */
export function businessDaySpan(instant: number, timeZone: string): { start: string; end: string } {
  const today = businessDay(instant, timeZone);
  const now = Math.floor(instant / MINUTE);
  const firstMinute = (reached: (day: string) => boolean): string => {
    let [before, after] = [now - 2048, now + 2048];
    while (after - before > 1) {
      const middle = (before + after) / 2;
      if (reached(businessDay(middle * MINUTE, timeZone))) after = middle;
      else before = middle;
    }
    return toIso(after * MINUTE);
  };
  return { start: firstMinute((day) => day >= today), end: firstMinute((day) => day > today) };
}
