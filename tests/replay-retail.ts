// Rings a real shop's invoices through the till, offline, and checks the server's total.
// The argument is the folder that holds retail-sales.csv (UCI "Online Retail", CC BY 4.0).
import assert from 'node:assert/strict';

import { parseDecimal, saleTotal, shiftsApi } from '@companion/core';

import { readRows } from './harness/data';
import { createDevice } from './harness/device';
import { openStandIn } from './harness/stand-in';

const invoices = new Map();
const products = new Map();
for (const { InvoiceNo, StockCode, Description, Quantity, UnitPrice } of readRows(
  process.argv[2],
  'retail-sales.csv',
)) {
  const price = parseDecimal(UnitPrice, 2).value;
  if (!(price > 0 && Quantity > 0)) continue;
  const sku = `${StockCode}@${price}#${Buffer.from(StockCode).toString('hex')}`;
  products.set(sku, { sku, name: Description || StockCode, price });
  if (!invoices.has(InvoiceNo)) invoices.set(InvoiceNo, []);
  invoices.get(InvoiceNo).push({ sku, qty: Quantity });
}

const { shop, link, api } = await openStandIn({
  currency: 'GBP',
  products: [...products.values()],
  scarce: products.keys().next().value,
});
const till = await createDevice(api).launch();
assert.equal(await till.prepare({ registerId: shop.tills[0], openingFloat: 0 }), undefined);
link.fault = 'offline';
await till.sync.run();
for (const lines of invoices.values()) {
  for (const { sku, qty } of lines)
    assert.equal(till.ringing.add(till.catalogue.byCode(sku)[0], qty), undefined);
  assert.ok((await till.selling.pay({ method: 'cash', amount: saleTotal(till.cart.lines) })).ok);
}
link.fault = undefined;
await till.sync.run();

const { saleCount, salesTotal } = await api.call(shiftsApi.report, {
  params: { id: till.ledger.shift.id },
});
assert.deepEqual({ saleCount, salesTotal }, { saleCount: 1615, salesTotal: 85_208_026 });
console.log(`${saleCount} invoices total ${salesTotal} pence on the server.`);
