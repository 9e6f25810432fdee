import { mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { build } from 'esbuild';

const TILL = 'packages/till/src';

/** Mistakes that other tills have made, as edits to our source: a file, its text, and the replacement. */
export const PLANTED = {
  'a receipt before the write': [
    `${TILL}/selling.ts`,
    'const { ledger, clock, cart } = this.parts;',
    '$& this.receipt = { record }; this.parts.changed();',
  ],
  'no duplicate check on the server': [
    'apps/server/src/sales/intake.ts',
    'if (earlier) return earlier;',
    '',
  ],
  'an outbox cleared on 401': [
    `${TILL}/outbox.ts`,
    'if (stopsUploads(failure)) return failure;',
    "if (failure.kind === 'unauthorized') await settle(parts, batch, (item) => ({ ...item, upload: 'done' })); $&",
  ],
  'an item dropped when its retries run out': [
    `${TILL}/outbox.ts`,
    "? 'failed' : item.upload",
    "? 'done' : item.upload",
  ],
  'any 200 taken as an acknowledgement': [
    `${TILL}/outbox.ts`,
    'verdicts.get(item.id)',
    "verdicts.get(item.id) ?? { id: item.id, status: 'synced', flags: [] }",
  ],
  'no second copy of unsynced sales': [
    `${TILL}/ledger.ts`,
    'if (isUnsynced(item)) mirror.set',
    'if (false) mirror.set',
  ],
  'limits and numbers forgotten at launch': [`${TILL}/ledger.ts`, '[...settled, ...open]', 'open'],
  'a paid cart restored after a crash': [
    `${TILL}/index.ts`,
    'cart.renew(hasReceipt(sold) ? {} : cart)',
    'cart.set({})',
  ],
  'a cancellation that is never sent': [
    `${TILL}/selling.ts`,
    "state, upload: 'pending' }]",
    "state, upload: 'done' }]",
  ],
  'the offline total not counted': [
    `${TILL}/usage.ts`,
    'this.offlineTotal += sale.total',
    'this.offlineTotal += 0',
  ],
};

/** The simulation, built with one of them in it. */
export async function withPlanted(name) {
  const [file, text, replacement] = PLANTED[name];
  const source = readFileSync(file, 'utf8');
  if (!source.includes(text)) throw new Error(`${file} no longer has: ${text}`);
  mkdirSync('node_modules/.cache', { recursive: true });
  const outfile = resolve(`node_modules/.cache/planted-${name.replaceAll(' ', '-')}.mjs`);
  const plant = {
    name: 'plant',
    setup({ onLoad, onResolve }) {
      onResolve({ filter: /^@companion\// }, ({ path }) => ({
        path: resolve(`packages/${path.split('/')[1]}/src/index.ts`),
      }));
      onLoad({ filter: /\.ts$/ }, ({ path }) =>
        path === resolve(file)
          ? { contents: source.replace(text, replacement), loader: 'ts' }
          : undefined,
      );
    },
  };
  await build({
    entryPoints: ['tests/simulation/run.ts'],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    plugins: [plant],
    logLevel: 'error',
  });
  return (await import(pathToFileURL(outfile).href)).simulate;
}
