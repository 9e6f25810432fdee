import { plural } from '@companion/core';

import { Refused } from '../refusal';

const PROBLEMS_SHOWN = 20;
const VALUE_SHOWN = 60;

export function cellProblem(row: number, column: string, value: string, cause: string): string {
  const shown = value.length > VALUE_SHOWN ? `${value.slice(0, VALUE_SHOWN)}…` : value;
  return `Row ${row}, ${column} ${JSON.stringify(shown)}: ${cause}`;
}

export function refuseIfAny(problems: readonly string[]): void {
  if (problems.length === 0) return;
  const hidden = problems.length - PROBLEMS_SHOWN;
  const lines = [
    `Nothing was imported. The file has ${plural(problems.length, 'problem')}:`,
    ...problems.slice(0, PROBLEMS_SHOWN),
    ...(hidden > 0 ? [`…and ${hidden} more.`] : []),
  ];
  throw new Refused(422, 'invalid', lines.join('\n'));
}
