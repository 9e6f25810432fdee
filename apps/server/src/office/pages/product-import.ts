import { formatAmount, plural, rateToPercent } from '@companion/core';

import { DECIMAL_MARK, findingsOf, SHEET } from './sheets';
import { everyLocation } from '../../business/places';
import {
  importProducts,
  previewProducts,
  type ImportOptions,
  type ProductPreview,
} from '../../imports/products';
import { orNone } from '../kit/field';
import { action, form } from '../kit/form';
import { bytesOf, choice } from '../kit/inputs';
import { facts, heading } from '../kit/markup';
import { pagesFor, type Page } from '../kit/page';
import { table } from '../kit/table';
import { staging } from '../staging';

const staged = staging<{ name: string; options: ImportOptions; preview: ProductPreview }>(
  'products',
);

export const productImportPages: Page[] = pagesFor(
  ['catalogue.manage'],
  [
    {
      path: '/products/import',
      uploads: true,
      repeatable: true,
      async view({ actor, here }) {
        const locations = (await everyLocation(actor)).map(({ name }) => ({
          value: name,
          label: name,
        }));
        const choosing = form({
          about:
            'The sheet needs the columns sku, name and price. It may also have barcode, tax_percent, category, tracking and stock. A known SKU updates its product. Nothing is saved until you have seen the preview.',
          fields: {
            file: SHEET,
            location: orNone(
              choice('Put opening stock in', locations, undefined, 'The first store'),
            ),
            decimal: DECIMAL_MARK,
          },
          button: 'Preview',
          async save({ file, location, decimal }) {
            const bytes = await bytesOf(file);
            const options = { location: location ?? undefined, decimal: decimal ?? undefined };
            const preview = await previewProducts(actor, bytes, options);
            return {
              to: `${here}/${await staged.put(actor, bytes, { name: file.name, options, preview })}`,
            };
          },
        });
        return { title: 'Import products', parts: [choosing] };
      },
    },
    {
      path: '/products/import/:id',
      async view({ actor, up, id }) {
        const { name, options, preview } = await staged.details(actor, id);
        const counts = facts({
          File: name,
          'New products': String(preview.added),
          Updated: String(preview.updated),
          Unchanged: String(preview.unchanged),
          'Given opening stock': String(preview.stocked),
          'Stock left as it is': preview.alreadyStocked > 0 && String(preview.alreadyStocked),
        });
        const firstRows = table(preview.firstRows, {
          columns: {
            Name: (it) => it.name,
            SKU: (it) => it.sku,
            Barcode: (it) => it.barcode,
            Price: (it) => formatAmount(it.price, actor.membership.tenant),
            Tax: (it) => `${rateToPercent(it.taxRate)}%`,
            Stock: (it) => it.stock,
          },
          figures: ['Price', 'Tax', 'Stock'],
          empty: 'The file has no products.',
        });
        const importing = action({
          name: 'import',
          about: 'All of the rows are saved, or none.',
          button: 'Import products',
          look: 'filled',
          async save() {
            const { added, updated } = await importProducts(
              actor,
              await staged.take(actor, id),
              options,
            );
            return { to: up, notice: `${plural(added, 'product')} added, ${updated} updated.` };
          },
        });
        return {
          title: 'Preview',
          back: { label: 'Choose another file', href: `${up}/import` },
          parts: [
            ...findingsOf(preview),
            ...(preview.problemCount === 0
              ? [counts, heading('First rows'), firstRows, importing]
              : []),
          ],
        };
      },
    },
  ],
);
