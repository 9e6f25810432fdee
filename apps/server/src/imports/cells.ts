/** A workbook's cell that holds no usable value, such as `#N/A`. */
export interface Unreadable {
  shown: string;
  cause: string;
}

/** Text is trimmed. Only a workbook gives numbers, and those can be read just one way. */
export type Cell = string | number | Unreadable;

export interface Line {
  /** As a spreadsheet numbers it: from 1, counting titles and empty rows. */
  number: number;
  values: Cell[];
}

/** One way to read a file as rows: a workbook's sheet, or text split by one delimiter. */
export interface Grid {
  name?: string;
  /** Hands over each row that is not empty, up to row `last`. */
  scan(visit: (line: Line) => void, last?: number): Promise<void>;
}

/** A spreadsheet keeps 15 digits; anything beyond them is noise from its binary arithmetic. */
export function textOf(cell: Cell = ''): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return typeof cell === 'string' ? cell : cell.shown;
}

/** Also drops invisible padding, and the apostrophe with which an export marks a formula as text. */
export const tidy = (text: string): string =>
  text
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .trim()
    .replace(/^'(?=[\s']*[=+@-])/, '');
