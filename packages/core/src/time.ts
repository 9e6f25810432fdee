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
