import Big from 'big.js';

import { LIMITS } from './limits';
import { fail, ok, type Result } from './result';

/** Division by this constructor rounds once, straight to a whole number, half away from zero. */
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

type Exact = string | number;

/** `amount × factor ÷ divisor`, worked out exactly and then rounded half-up. */
export function scale(amount: Exact, factor: Exact, divisor: Exact = 1): number {
  // Most quantities are whole, and a product of whole numbers is exact while it is a safe integer.
  const [one, other] = [Number(amount), Number(factor)];
  if (divisor === 1 && [one, other, one * other].every(Number.isSafeInteger))
    return one * other + 0;
  const product = new Whole(amount).times(factor);
  return Number((divisor === 1 ? product : product.div(divisor)).toFixed(0)) + 0;
}

export const onePlus = (rate: string): string => new Whole(rate).plus(1).toFixed();

/** Writes an integer count of 10^-digits units as a plain decimal. */
export function withDecimals(units: number, digits: number): string {
  const text = String(Math.abs(units)).padStart(digits + 1, '0');
  const point = text.length - digits;
  return `${units < 0 ? '-' : ''}${text.slice(0, point)}${digits ? '.' : ''}${text.slice(point)}`;
}

const trimmed = (units: number, digits: number): string =>
  withDecimals(units, digits).replace(/\.?0+$/, '');

/** Quantities are decimal strings on the wire, and integer thousandths in sums and tables. */
export const toMilli = (qty: string): number => scale(qty, 1000);
export const fromMilli = (milli: number): string => trimmed(milli, 3);

/** `"0.175"` becomes `"17.5"`. */
export const rateToPercent = (rate: string): string => new Whole(rate).times(100).toFixed();

const NOT_A_NUMBER = 'Enter a number, such as 1250 or 1,250.50.';

function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066b', '.')
    .replace(/[\u066c'’]/g, ' ')
    .trim();
}

/** Whole digits, or digits grouped by one mark in threes (or the Indian way, in twos). */
const GROUPED = /^(?:\d*|[1-9]\d{0,2}([ ,.])(?:\d{3}\1)*\d{3}|[1-9]\d?(?:,\d\d)+,\d{3})$/;

/**
 * Reads a typed, non-negative number as an integer count of 10^-digits units.
 * A lone mark before three digits is the only doubtful form, and is never guessed at.
 */
export function parseDecimal(input: string, digits: number): Result<number> {
  const text = plainDigits(input);
  if (/^[-−]/.test(text)) return fail('Enter a number that is not negative.');
  if (text.length > 40 || !/^[\d ,.]*\d[,.]?$/.test(text)) return fail(NOT_A_NUMBER);

  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(at);
  const loneMark = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);
  if (loneMark && digits > 0 && (mark === ',' || digits < 3)) {
    const [thousands, decimal] = [text.replace(mark, ''), text.replace(mark, '.')];
    const other = digits < 3 ? `use at most ${digits} decimals` : decimal;
    return fail(`${text} could be read two ways. Write ${thousands}, or ${other}.`);
  }
  const groupsOnly = at < 0 || text.indexOf(mark) !== at || (loneMark && digits === 0);
  const whole = groupsOnly ? text : text.slice(0, at);
  const written = groupsOnly ? '' : text.slice(at + 1);
  // Three zeros may be a misplaced group of thousands, so they are not dropped as padding.
  const fraction = written === '000' ? written : written.replace(/0+$/, '');
  if (!GROUPED.test(whole) || /\D/.test(fraction)) return fail(NOT_A_NUMBER);
  if (fraction.length > digits) {
    return fail(digits ? `Use at most ${digits} decimals.` : 'Use a whole number.');
  }
  const units = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0'));
  return units > LIMITS.amount ? fail('That number is too large.') : ok(units);
}

/** Reads a typed quantity as its decimal string. */
export function parseQuantity(text: string): Result<string> {
  const milli = parseDecimal(text, 3);
  if (!milli.ok) return milli;
  return milli.value > LIMITS.quantity * 1000
    ? fail('That quantity is too large.')
    : ok(fromMilli(milli.value));
}

/** Reads a typed percentage as a rate: `16` becomes `"0.16"`. */
export function parsePercent(text: string): Result<string> {
  const units = parseDecimal(text.replace(/%\s*$/, ''), 4);
  if (!units.ok) return units;
  return units.value > 1_000_000
    ? fail('Enter a percentage from 0 to 100.')
    : ok(trimmed(units.value, 6));
}
