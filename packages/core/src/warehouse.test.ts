import { expect, test } from 'vitest';

import { warehouseDraft } from './api/warehouse';
import { parseLineQuantity } from './warehouse';

const idOf = (n) => `00000000-0000-4000-8000-00000000000${n}`;
const line = { productId: idOf(3), qty: '1' };

test.each([
  ['adjustment', ' −2,5', '-2.5'],
  ['adjustment', '+3', '3'],
  ['adjustment', '-0', undefined],
  ['adjustment', '--2', undefined],
  ['count', '0', '0'],
  ['count', '', undefined],
  ['count', '-1', undefined],
  ['receiving', '0.000', undefined],
  ['transfer_request', '-1', undefined],
])('a %s line typed as "%s" is %s', (type, typed, qty) => {
  expect(parseLineQuantity(type, typed).value).toBe(qty);
});

test.each([
  [{ type: 'transfer_request', toLocationId: idOf(2) }, []],
  [{ type: 'transfer_request' }, ['toLocationId']],
  [{ type: 'transfer_request', toLocationId: idOf(1) }, ['toLocationId']],
  [{ toLocationId: idOf(2) }, ['toLocationId']],
  [{ lines: [line, line] }, ['lines.1.productId']],
  [{ lines: [{ ...line, qty: '1.0005' }] }, ['lines.0.qty']],
  [{ type: 'count' }, ['lines.0.countedAt']],
])('a draft with %j is at fault in %j', (changes, paths) => {
  const draft = { id: idOf(0), type: 'receiving', locationId: idOf(1), lines: [line], ...changes };
  const issues = warehouseDraft.safeParse(draft).error?.issues ?? [];
  expect(issues.map(({ path }) => path.join('.'))).toEqual(paths);
});
