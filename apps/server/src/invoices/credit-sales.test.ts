import { fromMilli, lineAmount, MODULES, salesApi, shiftsApi, sumOf } from '@companion/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { invoicing } from '../testing/invoicing';
import { onHand, startShift } from '../testing/selling';
import { openWorld } from '../testing/world';

async function openCounter({ role = 'manager', plan } = {}) {
  const world = await openWorld({ plan });
  const { manager, customerIds } = world.shop;
  const cashier = world.shop[role];
  const till = await startShift(world, { cashier });
  const books = invoicing(world);
  const onCredit = (items, changes) => {
    const sale = till.sale(items, { createdOffline: false, customerId: customerIds[0] });
    return { ...sale, payments: [{ method: 'credit', amount: sale.total }], ...changes };
  };
  const act = (route, { id }, body) => world.reply(manager, route, { params: { id }, body });
  const invoiceOf = async (sale) => books.get((await act(salesApi.get, sale)).body.invoice);
  return {
    ...till,
    ...books,
    world,
    onCredit,
    invoiceOf,
    send: (body) => world.reply(cashier, salesApi.sync, { body }),
    async charge(items) {
      const sale = onCredit(items);
      await till.sync(sale);
      return { sale, invoice: await invoiceOf(sale) };
    },
    refund: (sale, qty) =>
      act(salesApi.refund, sale, {
        shiftId: till.shift.id,
        method: 'cash',
        lines: [{ index: 0, qty }],
        reason: 'Sour',
        restock: true,
      }),
    voidSale: (sale) => act(salesApi.void, sale, { reason: 'Rung twice' }),
    accept: (sale) => act(salesApi.review, sale, { outcome: 'accepted', note: 'Agreed' }),
    cancel: ({ id, shiftId, sequence, createdAt }) =>
      world.call(cashier, shiftsApi.syncEntries, {
        body: {
          entries: [{ kind: 'cancellation', id, shiftId, sequence, cause: 'cancelled', createdAt }],
        },
      }),
  };
}

test('a credit sale issues one invoice, moves stock once and leaves the drawer alone', async () => {
  const { world, charge, sync, list, report, voidInvoice } = await openCounter();
  const { sale, invoice } = await charge({ MILK: 2 });
  await sync(sale);
  expect(await list()).toMatchObject([
    { number: 'INV-00001', status: 'issued', balance: 12_000, dueDate: '2026-04-03' },
  ]);
  expect(await onHand(world, 'MILK')).toBe('198');
  expect(await report()).toMatchObject({ creditTotal: 12_000, expectedCash: 100_000 });
  expect((await voidInvoice(invoice)).body.code).toBe('not_voidable');
});

test('invoice and sale agree to the cent, whatever the quantities, rates and discounts', async () => {
  const { charge, report, list } = await openCounter();
  const anyLine = (price) =>
    fc
      .tuple(fc.integer({ min: 1, max: 20_000 }), fc.nat(100), fc.nat(300))
      .map(([milli, percentOff, perMille]) => ({
        qty: fromMilli(milli),
        discount: Math.floor((lineAmount(fromMilli(milli), price) * percentOff) / 100),
        taxRate: fromMilli(perMille),
      }));
  const carts = fc.record({ SUGAR: anyLine(17_500), SALT: anyLine(3500), MATCHES: anyLine(500) });
  const property = fc.asyncProperty(carts, async (items) => {
    const before = await report();
    const { sale, invoice } = await charge(items);
    expect(sumOf(invoice.lines, ({ net, tax }) => net + tax)).toBe(sale.total);
    expect(invoice).toMatchObject({
      total: sale.total,
      tax: (await report()).taxTotal - before.taxTotal,
    });
  });
  await fc.assert(property, { seed: 20_260_304, numRuns: 40 });
  expect(sumOf(await list(), ({ total }) => total)).toBe((await report()).creditTotal);
});

test('credit sales in one batch take consecutive numbers', async () => {
  const { world, onCredit, issued, list } = await openCounter();
  await issued();
  const sales = [onCredit({ MILK: 1 }), onCredit({ MILK: 2 })];
  await world.call(world.shop.manager, salesApi.syncBatch, { body: { sales } });
  expect((await list()).map(({ number }) => number.slice(-1)).sort()).toEqual(['1', '2', '3']);
});

const SPLIT = ['credit', 'cash'].map((method) => ({ method, amount: 3000 }));

test.each([
  ['without pos.credit', { role: 'cashier' }, {}, 'forbidden'],
  [
    'without invoicing',
    { plan: { modules: MODULES.filter((name) => name !== 'invoicing') } },
    {},
    'forbidden',
  ],
  ['without a customer', {}, { customerId: undefined }, 'customer_required'],
  ['for an unknown customer', {}, { customerId: crypto.randomUUID() }, 'customer_required'],
  ['split with cash', {}, { payments: SPLIT }, 'bad_totals'],
])('a credit sale %s is refused', async (_, setting, changes, code) => {
  const { world, send, onCredit } = await openCounter(setting);
  expect((await send(onCredit({ MILK: 1 }, changes))).body.code).toBe(code);
  expect(await world.dump()).toMatchObject({ sales: [], invoices: [] });
});

test('one made offline is rejected, and invoiced only when a manager accepts it', async () => {
  const { sync, onCredit, list, accept } = await openCounter();
  const sold = await sync(onCredit({ MILK: 1 }, { createdOffline: true }));
  const nameless = await sync(
    onCredit({ MILK: 1 }, { createdOffline: true, customerId: undefined }),
  );
  expect(sold).toMatchObject({ status: 'rejected', reason: { code: 'credit_offline' } });
  expect((await accept(nameless)).status).toBe(422);
  expect(await list()).toEqual([]);
  await accept(sold);
  expect(await list()).toMatchObject([{ saleId: sold.id, balance: 6000 }]);
});

test('a refund comes off the balance first, and only what was paid leaves the drawer', async () => {
  const { world, charge, pay, refund, get, report } = await openCounter();
  const { sale, invoice } = await charge({ MILK: 3 });
  await pay(invoice, 8000);
  await refund(sale, '1');
  expect(await get(invoice)).toMatchObject({ credited: 6000, balance: 4000 });
  expect((await report()).expectedCash).toBe(100_000);
  await refund(sale, '2');
  expect(await get(invoice)).toMatchObject({ credited: 10_000, balance: 0, status: 'paid' });
  expect(await report()).toMatchObject({ expectedCash: 92_000, refunds: { total: 18_000 } });
  expect(await onHand(world, 'MILK')).toBe('200');
});

test.each(['voidSale', 'cancel'])(
  '%s voids the invoice and restocks, paying nothing',
  async (undo) => {
    const counter = await openCounter();
    const { sale, invoice } = await counter.charge({ MILK: 3 });
    await counter[undo](sale);
    expect(await counter.get(invoice)).toMatchObject({ status: 'void', balance: 0 });
    expect(await onHand(counter.world, 'MILK')).toBe('200');
    expect((await counter.report()).expectedCash).toBe(100_000);
  },
);

test('once its invoice has a payment, a void is refused and a cancellation goes to review', async () => {
  const { world, charge, pay, voidSale, cancel, get, sales } = await openCounter();
  const { sale, invoice } = await charge({ MILK: 3 });
  await pay(invoice, 1000);
  expect((await voidSale(sale)).body.code).toBe('invoice_paid');
  await cancel(sale);
  expect(await sales()).toMatchObject([{ status: 'synced', flags: ['cancelled_late'] }]);
  expect((await get(invoice)).balance).toBe(17_000);
  expect(await onHand(world, 'MILK')).toBe('197');
});
