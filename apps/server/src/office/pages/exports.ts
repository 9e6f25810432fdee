import { may } from '../../auth/actor';
import { checkedPeriod, type Period } from '../../exports/csv';
import { exportInvoices } from '../../exports/invoices';
import { exportProducts } from '../../exports/products';
import { csvResponse } from '../../exports/response';
import { exportSales } from '../../exports/sales';
import { optional } from '../kit/field';
import { action, form, type Form } from '../kit/form';
import { day } from '../kit/inputs';
import { note } from '../kit/markup';

import type { Page } from '../kit/page';

const EXPORTS = [
  {
    name: 'products',
    title: 'Products',
    about: 'Each product, with its stock at each location.',
    needs: 'catalogue.manage',
    run: exportProducts,
  },
  {
    name: 'sales',
    title: 'Sales',
    about: 'Each receipt, with its tenders and references.',
    needs: 'pos.manage',
    run: exportSales,
  },
  {
    name: 'invoices',
    title: 'Invoices',
    about: 'Each invoice, with what is paid and owed.',
    needs: 'invoice.view',
    run: exportInvoices,
  },
] as const;

function downloading(here: string, { name, title, about }: (typeof EXPORTS)[number]): Form {
  const spec = { name, title, about, button: `Download ${name}`, look: 'outlined' } as const;
  const to = `${here}/${name}/download`;
  if (name === 'products') return action({ ...spec, save: async () => ({ to }) });
  return form({
    ...spec,
    fields: { from: optional(day('From')), to: optional(day('To')) },
    async save(days) {
      const period: Period = {
        ...(days.from && { from: days.from }),
        ...(days.to && { to: days.to }),
      };
      return { to: `${to}?${new URLSearchParams(checkedPeriod(period))}` };
    },
  });
}

export const exportPages: Page[] = [
  {
    path: '/exports',
    needs: EXPORTS.map(({ needs }) => needs),
    nav: { section: 'Office work', label: 'Exports', about: 'Products, sales and invoices as CSV' },
    repeatable: true,
    view: async ({ actor, here }) => ({
      title: 'Exports',
      parts: [
        note('Each is a CSV file that a spreadsheet opens.'),
        ...EXPORTS.filter(({ needs }) => may(actor, needs)).map((it) => downloading(here, it)),
      ],
    }),
  },
  ...EXPORTS.map(({ name, needs, run }): Page => ({
    path: `/exports/${name}/download`,
    needs: [needs],
    repeatable: true,
    view: async ({ actor, query: { from, to } }) => csvResponse(await run(actor, { from, to })),
  })),
];
