import { formatAmount, plural } from '@companion/core';

import { payColumns } from './pay-runs';
import { DECIMAL_MARK, findingsOf, SHEET } from './sheets';
import { importPayRun, previewPayRun, type PayRunPreview } from '../../imports/pay-run';
import { draftRun } from '../../payroll/runs';
import { action, form } from '../kit/form';
import { bytesOf } from '../kit/inputs';
import { facts, heading } from '../kit/markup';
import { pagesFor, type Page } from '../kit/page';
import { table } from '../kit/table';
import { staging } from '../staging';

import type { ReadOptions } from '../../imports/reading';

const staged = staging<{
  name: string;
  runId: string;
  options: ReadOptions;
  preview: PayRunPreview;
}>('payslips');

export const payRunImportPages: Page[] = pagesFor(
  ['payroll.prepare'],
  [
    {
      path: '/pay-runs/:id/import',
      uploads: true,
      repeatable: true,
      async view({ actor, up, id: runId }) {
        const { period } = await draftRun(actor, runId);
        const choosing = form({
          about:
            'The sheet needs an Employee column, of staff numbers, emails or names. Head each other column like “Earning: Basic pay” or “Deduction: Income tax”. Nothing is saved until you have seen the preview.',
          fields: { file: SHEET, decimal: DECIMAL_MARK },
          button: 'Preview',
          async save({ file, decimal }) {
            const bytes = await bytesOf(file);
            const options = { decimal: decimal ?? undefined };
            const preview = await previewPayRun(actor, runId, bytes, options);
            const id = await staged.put(actor, bytes, { name: file.name, runId, options, preview });
            return { to: `${up}/import/${id}` };
          },
        });
        return {
          title: 'Import payslips',
          back: { label: period, href: `${up}/${runId}` },
          parts: [choosing],
        };
      },
    },
    {
      path: '/pay-runs/import/:id',
      async view({ actor, up, id }) {
        const { name, runId, options, preview } = await staged.details(actor, id);
        const money = (minor: number): string => formatAmount(minor, actor.membership.tenant);
        const totals = facts({
          File: name,
          'New payslips': String(preview.added),
          Replaced: String(preview.replaced),
          'Net pay': money(preview.net),
        });
        const importing = action({
          name: 'import',
          about: 'All of the rows are saved, or none. The run stays a draft.',
          button: 'Import payslips',
          look: 'filled',
          async save() {
            const { added, replaced } = await importPayRun(
              actor,
              runId,
              await staged.take(actor, id),
              options,
            );
            return {
              to: `${up}/${runId}`,
              notice: `${plural(added, 'payslip')} added, ${replaced} replaced.`,
            };
          },
        });
        const firstRows = table(preview.firstRows, {
          ...payColumns(money),
          empty: 'The file has no payslips.',
        });
        return {
          title: 'Preview',
          back: { label: 'Choose another file', href: `${up}/${runId}/import` },
          parts: [
            ...findingsOf(preview),
            ...(preview.problemCount === 0
              ? [totals, heading('First rows'), firstRows, importing]
              : []),
          ],
        };
      },
    },
  ],
);
