import { plural } from '@companion/core';

import { orNone } from '../kit/field';
import { alert } from '../kit/form';
import { choice, file } from '../kit/inputs';
import { note } from '../kit/markup';
import { table } from '../kit/table';

import type { Findings } from '../../imports/problems';
import type { Part } from '../kit/page';

export const SHEET = file('Sheet', '.csv,.tsv,.txt,.xlsx', 'A CSV or xlsx file.');

export const DECIMAL_MARK = orNone(
  choice(
    'Decimal mark',
    [
      { value: 'point', label: 'Point, as in 1,250.50' },
      { value: 'comma', label: 'Comma, as in 1.250,50' },
    ] as const,
    undefined,
    'Work it out from the file',
  ),
);

/** What stops an import, and what its reader wants known. */
export function findingsOf(
  preview: Findings & { notes: string[]; ignoredColumns: string[] },
): Part[] {
  const { problems, problemCount, notes, ignoredColumns } = preview;
  const shown = problemCount > problems.length ? ` The first ${problems.length} are listed.` : '';
  return [
    problemCount > 0 &&
      alert(
        `The file has ${plural(problemCount, 'problem')}, so nothing can be imported. Correct it and choose it again.${shown}`,
      ),
    problemCount > 0 &&
      table(problems, {
        columns: {
          Problem: (it) => it.cause,
          Row: (it) => String(it.row),
          Column: (it) => it.column,
          Value: (it) => it.value,
        },
        empty: '',
      }),
    ignoredColumns.length > 0 && note(`Columns ignored: ${ignoredColumns.join(', ')}.`),
    ...notes.map(note),
  ];
}
