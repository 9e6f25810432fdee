import { createReadStream } from 'node:fs';

import { LIMITS, plural } from '@companion/core';
import { Command, Option } from 'commander';

import { reasonOf } from './failure';
import { ownerOf } from './owner';
import { demandDatabase, storageCommand, withSite, type StorageOptions } from './storage';
import { DECIMAL_MARKS } from '../imports/numbers';
import { importProducts, type ImportOptions, type ImportSummary } from '../imports/products';

import type { Progress } from '../imports/sheet';

type Options = StorageOptions & ImportOptions & { business: string };

/** Stops one byte past the limit, which is enough for the import to refuse the file. */
async function readBounded(file: string): Promise<Buffer> {
  try {
    return Buffer.concat(await createReadStream(file, { end: LIMITS.fileBytes }).toArray());
  } catch (cause) {
    throw new Error(`Could not read ${file}: ${reasonOf(cause)}`, { cause });
  }
}

/** On stderr, so that stdout holds only the result. A small file is done before it could show. */
const progress: Progress = (stage, rows, total) => {
  if (total > 1000)
    process.stderr.write(`${stage === 'read' ? 'Reading' : 'Saving'}: ${rows} of ${total} rows\n`);
};

function report(summary: ImportSummary, { dryRun }: Options): string {
  const { added, updated, unchanged, stocked, alreadyStocked, ignoredColumns } = summary;
  const lines = [
    dryRun && 'Dry run: nothing was saved.',
    `${plural(added + updated + unchanged, 'product')}: ${added} added, ${updated} updated, ${unchanged} unchanged.`,
    stocked > 0 && `Opening stock set for ${plural(stocked, 'product')}.`,
    alreadyStocked > 0 &&
      `Stock left as it is for ${plural(alreadyStocked, 'product')} with a stock record at that location.`,
    ignoredColumns.length > 0 && `Columns ignored: ${ignoredColumns.join(', ')}.`,
    ...summary.notes,
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

async function run(file: string, options: Options): Promise<void> {
  demandDatabase(options);
  const bytes = await readBounded(file);
  await withSite(options, async (site) => {
    const owner = await ownerOf(site, options.business);
    const summary = await importProducts(owner, bytes, { ...options, progress });
    process.stdout.write(report(summary, options));
  });
}

export const importCommand = (): Command =>
  new Command('import').description('load records from a CSV or xlsx file').addCommand(
    storageCommand('products')
      .description('add or update products by SKU: all rows or none')
      .argument(
        '<file>',
        'CSV or xlsx with sku, name, price; optionally barcode, tax_percent, category, tracking, stock',
      )
      .requiredOption('--business <name>', 'the business that sells them')
      .option('--location <name>', 'where the opening stock is (default: the first store)')
      .addOption(
        new Option('--decimal <mark>', 'how to read numbers such as 1,250').choices(
          Object.keys(DECIMAL_MARKS),
        ),
      )
      .option('--dry-run', 'check the file and save nothing')
      .action(run),
  );
