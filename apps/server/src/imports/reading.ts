import type { DecimalMark } from './numbers';
import type { Problems } from './problems';
import type { Progress } from './sheet';

export const PREVIEW_ROWS = 10;

export interface ReadOptions {
  /** Settles numbers such as `1,250`, which are otherwise refused unless the file shows its mark. */
  decimal?: DecimalMark;
  progress?: Progress;
}

export interface Reading<Row> {
  rows: Row[];
  problems: Problems;
  notes: string[];
  ignoredColumns: string[];
}
