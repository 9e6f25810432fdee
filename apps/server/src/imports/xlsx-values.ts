import { textOf, tidy, type Cell } from './cells';

/** The formats that have only a number, where they change what a value means. */
export function builtInFormat(id: number): string {
  if (id === 9 || id === 10) return '0%';
  return (id >= 14 && id <= 22) || (id >= 45 && id <= 47) ? 'yyyy' : '';
}

export type NumberFormat = (value: number) => Cell;

/** Reads a number as the person who saved it saw it: `16%`, `0012345`, or a date. */
export function numberFormat(code: string): NumberFormat {
  if (code.length > 255) return (value) => value;
  const marks = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (marks.includes('%')) return (value) => `${textOf(value * 100)}%`;
  if (/^0{2,}$/.test(marks)) {
    return (value) =>
      Number.isInteger(value) && value >= 0 && String(value).length < marks.length
        ? String(value).padStart(marks.length, '0')
        : value;
  }
  return /^[dmyhs\d\W]*$/i.test(marks.replace('AM/PM', '')) && /[dmyhs]/i.test(marks)
    ? (value) => aDate(textOf(value))
    : (value) => value;
}

const aDate = (shown: string): Cell => ({
  shown,
  cause: 'A spreadsheet has made this a date. Format the column as text and enter it again.',
});

/** XML cannot hold every character, so a workbook writes some as `_x000D_`. */
export const storedText = (text: string): string =>
  tidy(
    text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
  );

export type SharedStrings = (index: number) => string | undefined;

export interface StoredCell {
  type?: string;
  format?: NumberFormat;
  hasFormula: boolean;
}

export function cellValue(
  { type = 'n', format, hasFormula }: StoredCell,
  content: string,
  sharedStrings: SharedStrings,
): Cell {
  if (type === 'str' || type === 'inlineStr') return storedText(content);
  if (content === '') {
    const cause = 'This formula has no saved result. Open the file in a spreadsheet and save it.';
    return hasFormula ? { shown: '=', cause } : '';
  }
  if (type === 'b') return content === '1' ? 'TRUE' : 'FALSE';
  if (type === 'd') return aDate(content);
  const value = Number(content);
  const cell = type === 's' ? sharedStrings(value) : (format?.(value) ?? value);
  if (cell !== undefined && Number.isFinite(value)) return cell;
  return { shown: content, cause: 'The cell holds an error. Mend it, or type its value.' };
}
