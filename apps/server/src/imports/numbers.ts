import {
  fail,
  fold,
  ok,
  parseAmount,
  parsePercent,
  parseQuantity,
  type Currency,
} from '@companion/core';

import { textOf } from './cells';

import type { Reader } from './readers';
import type { Sheet } from './sheet';

export const DECIMAL_MARKS = { point: '.', comma: ',' } as const;
export type DecimalMark = keyof typeof DECIMAL_MARKS;

/** `1.200` is twelve hundred in one country, and a little over one in another. */
const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `89.98999999999999`, as programs print the binary number nearest to 89.99. */
const BINARY_NOISE = /^(?=.{17,20}$)\d+[.,]\d{6,}$/;
const SHOWS_POINT = /\d\.\d{1,2}(?![\d.,])|\d,\d{3}[,.]\d/;
const SHOWS_COMMA = /\d,\d{1,2}(?![\d.,])|\d\.\d{3}[.,]\d/;

/** The mark that separates thousands, if the file's other numbers agree on their decimal mark. */
function groupingShown({ columns, rows }: Sheet, numeric: readonly string[]): string | undefined {
  const places = columns.flatMap(({ name }, at) => (numeric.includes(name) ? at : []));
  const shows = (pattern: RegExp): boolean =>
    rows.some(({ values }) =>
      places.some((at) => typeof values[at] === 'string' && pattern.test(values[at])),
    );
  const point = shows(SHOWS_POINT);
  if (point === shows(SHOWS_COMMA)) return undefined;
  return point ? ',' : '.';
}

const signKey = (sign: string): string => fold(sign).replace(/[. ]/g, '');

/** `kes`, `ksh`: how the currency is written abroad and at home. */
function signsOf(currency: string): Set<string> {
  const signs = ['en', `en-${currency.slice(0, 2)}`].map((locale) =>
    new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .format(1)
      .replace(/[\d,]/g, ''),
  );
  const keys = [currency, ...signs].map(signKey);
  const shillings = keys.filter((key) => key.endsWith('sh'));
  return new Set([...keys, ...shillings.flatMap((key) => [`${key}s`, 'sh', 'shs'])]);
}

/** Only a word ends in a full stop: `Ksh.50` is fifty, and `$.50` a half. */
const SIGN = String.raw`[\p{L}\p{Sc}][\p{L}\p{Sc} ]*(?:(?<=\p{L})\.)?`;
const DIGITS = String.raw`-?[\p{Nd}.,][\p{Nd}\s.,'’]*?`;
/** East African prices often end in `/=`. */
const SIGNED = new RegExp(String.raw`^(${SIGN})?\s*(${DIGITS})\s*(${SIGN}|/[=-])?$`, 'u');
const SYMBOL = /^[a-z]{0,3}(?!¢)\p{Sc}$/u;

export interface NumberReaders {
  amount: Reader<number>;
  percent: Reader<string>;
  /** May be negative. */
  quantity: Reader<string>;
}

/** Readers for the `numeric` columns of one sheet. A number that reads two ways is never guessed. */
export function numberReaders(
  sheet: Sheet,
  numeric: readonly string[],
  money: Currency,
  decimal?: DecimalMark,
): NumberReaders {
  const grouping = decimal ? undefined : groupingShown(sheet, numeric);
  const signs = signsOf(money.currency);

  /** A fourth decimal settles that the mark is a decimal one. */
  const settled =
    <Value>(parse: (text: string) => ReturnType<Reader<Value>>): Reader<Value> =>
    (given) => {
      const cell =
        typeof given === 'string' && BINARY_NOISE.test(given)
          ? Number(given.replace(',', '.'))
          : given;
      const text = textOf(cell);
      if (!TWO_WAYS.test(text)) return parse(text);
      const mark = text.charAt(text.length - 4);
      if (typeof cell === 'number' || (decimal && mark === DECIMAL_MARKS[decimal]))
        return parse(`${text}0`);
      return parse(decimal || mark === grouping ? text.replace(mark, '') : text);
    };

  const bareAmount = settled((text) => parseAmount(text, money));
  const size = settled((text) =>
    TWO_WAYS.test(text)
      ? fail(
          `It could be read two ways. Write ${text.replace(/\D/, '')}, or ${text}0 for the decimal.`,
        )
      : parseQuantity(text),
  );
  return {
    amount(cell) {
      const [, before, digits, after] =
        (typeof cell === 'string' && cell.length < 60 && SIGNED.exec(cell)) || [];
      if (!digits) return bareAmount(cell);
      for (const sign of [before, after]) {
        if (!sign || sign.startsWith('/') || signs.has(signKey(sign))) continue;
        if (!SYMBOL.test(signKey(sign))) return fail(`Enter a number, in ${money.currency}.`);
        if (sheet.notes.size < 10)
          sheet.notes.add(
            `Amounts marked ${sign.trim()} are taken as ${money.currency}, without conversion.`,
          );
      }
      return bareAmount(digits);
    },
    percent: settled(parsePercent),
    quantity(cell) {
      const negative = textOf(cell).startsWith('-');
      if (!negative) return size(cell);
      const result = size(typeof cell === 'number' ? -cell : cell.slice(1));
      return result.ok ? ok(`-${result.value}`) : result;
    },
  };
}

/** Writes a plain decimal so that it is read back one way: `1.125` becomes `1.1250`. */
export const unambiguous = (decimal: string): string =>
  TWO_WAYS.test(decimal.replace('-', '')) ? `${decimal}0` : decimal;
