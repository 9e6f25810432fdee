import { plural } from '@companion/core';

import { Refused } from '../refusal';

const PROBLEMS_KEPT = 100;
const PROBLEMS_SHOWN = 20;
const VALUE_SHOWN = 60;

export interface RowProblem {
  row: number;
  column: string;
  value: string;
  cause: string;
}

const describeProblem = ({ row, column, value, cause }: RowProblem): string =>
  `Row ${row}, ${column} ${JSON.stringify(value)}: ${cause}`;

/** What a person is shown before an import. With any problem, the import would save nothing. */
export interface Findings {
  /** The first hundred found, by row. */
  problems: RowProblem[];
  problemCount: number;
}

/** Counts every problem but keeps few, so a file that is all wrong costs no more than a good one. */
export class Problems {
  count = 0;
  private readonly kept: RowProblem[] = [];

  add({ value, ...problem }: RowProblem): void {
    if (++this.count > PROBLEMS_KEPT) return;
    const shown = value.length > VALUE_SHOWN ? `${value.slice(0, VALUE_SHOWN)}…` : value;
    this.kept.push({ ...problem, value: shown });
  }

  findings(): Findings {
    return { problems: this.kept.sort((a, b) => a.row - b.row), problemCount: this.count };
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    const hidden = this.count - PROBLEMS_SHOWN;
    const lines = [
      `Nothing was imported. The file has ${plural(this.count, 'problem')}:`,
      ...this.findings().problems.slice(0, PROBLEMS_SHOWN).map(describeProblem),
      ...(hidden > 0 ? [`…and ${hidden} more.`] : []),
    ];
    throw new Refused(422, 'invalid', lines.join('\n'));
  }
}
