import { fromMilli, salesApi, saleTotal, shiftsApi, toMilli } from '@companion/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addRegister } from '../../apps/server/src/business/places';
import { openWorld } from '../../apps/server/src/testing/world';
import { add, openShift } from '../harness/open-shift';

const share = fc.integer({ min: 0, max: 100 });
const line = fc.record({
  sku: fc.constantFrom('MILK', 'SUGAR', 'TOMATO', 'MATCHES', 'BREAKFAST'),
  milli: fc.integer({ min: 1, max: 3000 }),
  discount: fc.oneof(fc.constant(0), share),
  refunds: fc.array(fc.record({ share, method: fc.constantFrom('cash', 'mobile_money') }), {
    maxLength: 2,
  }),
});
const sale = fc.record({
  lines: fc.uniqueArray(line, { minLength: 1, selector: ({ sku }) => sku }),
  mobile: share,
  extra: fc.nat(5000),
  offline: fc.boolean(),
});

test('money is conserved over any mix of lines, discounts, tenders and refunds', async () => {
  const { till, link, shiftId, reconnect, report, asManager } = await openShift({ offline: false });
  const purse = { cash: 100_000, mobile_money: 0 };

  async function ring({ lines, mobile, extra, offline }) {
    link.reply = offline ? 'offline' : undefined;
    for (const [index, { sku, milli, discount }] of lines.entries()) {
      add(till, sku, fromMilli(milli));
      const off = Math.floor((saleTotal([till.cart.lines[index]]) * discount) / 100);
      till.ringing.edit(index, { qty: fromMilli(milli), discount: off, discountReason: 'Offer' });
    }
    const total = saleTotal(till.cart.lines);
    const sent = Math.floor((total * mobile) / 100);
    till.ringing.holdTenders(
      sent ? [{ method: 'mobile_money', amount: sent, reference: till.cart.id }] : [],
    );
    const { value } = await till.selling.pay({ method: 'cash', amount: total - sent + extra });
    expect(value.sale.change).toBe(extra);
    purse.cash += total - sent;
    purse.mobile_money += sent;
    await reconnect();
    return value;
  }

  async function refundAll({ id, sale: sold }, lines) {
    let paidBack = 0;
    for (const [index, { refunds }] of lines.entries()) {
      let left = toMilli(sold.lines[index].qty);
      for (const { share: part, method } of refunds.length > 0
        ? [...refunds, { share: 100, method: 'cash' }]
        : []) {
        const milli = Math.floor((left * part) / 100);
        if (milli === 0) continue;
        left -= milli;
        const body = {
          shiftId,
          method,
          reference: 'BACK',
          lines: [{ index, qty: fromMilli(milli) }],
          reason: 'Test',
          restock: true,
        };
        const { paybacks } = await asManager(salesApi.refund, { params: { id }, body });
        const amount = paybacks.reduce((sum, one) => sum + one.amount, 0) - paidBack;
        paidBack += amount;
        purse[method] -= amount;
      }
    }
    expect(paidBack).toBe(
      saleTotal(sold.lines.filter((_, index) => lines[index].refunds.length > 0)),
    );
  }

  await fc.assert(
    fc.asyncProperty(sale, async (wanted) => {
      await refundAll(await ring(wanted), wanted.lines);
      const figures = await report();
      expect(figures.expectedCash).toBe(purse.cash);
      expect(figures.mobileMoneyTotal - figures.mobileMoneyPaidBack).toBe(purse.mobile_money);
      expect(figures.salesTotal - figures.refunds.total).toBe(
        purse.cash - 100_000 + purse.mobile_money,
      );
    }),
    { seed: 3, numRuns: 40, endOnFailure: true },
  );
});

test('registers that prepare at once are never allocated the same stock', async () => {
  const world = await openWorld();
  const arrangement = fc.record({
    stock: fc.integer({ min: 0, max: 40 }),
    registers: fc.integer({ min: 2, max: 5 }),
  });
  await fc.assert(
    fc.asyncProperty(arrangement, async ({ stock, registers }) => {
      const shop = await world.addShop({
        products: [{ sku: 'X', name: 'Thing', price: 100, stock }],
        scarce: 'X',
      });
      const ids = [shop.tills[1]];
      const terms = {
        locationId: shop.storeId,
        offlineEnabled: true,
        allocationsRequired: true,
        maxSaleAmount: null,
        maxOfflineTotal: null,
      };
      while (ids.length < registers)
        ids.push(await addRegister(shop.owner, { ...terms, name: `Extra ${ids.length}` }));
      const shifts = await Promise.all(
        ids.map((registerId) =>
          world.call(shop.cashier, shiftsApi.prepare, { body: { registerId, openingFloat: 0 } }),
        ),
      );
      const allocated = shifts
        .flatMap(({ allocations }) => allocations)
        .reduce((sum, { qty }) => sum + toMilli(qty), 0);
      expect(allocated).toBeLessThanOrEqual(stock * 1000);
      expect(allocated > 0).toBe(stock > 0);
    }),
    { seed: 4, numRuns: 12, examples: [[{ stock: 2, registers: 5 }]] },
  );
});
