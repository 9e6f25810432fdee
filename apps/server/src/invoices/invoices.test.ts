import { invoiceHtml, invoicesApi } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { billCustomers } from '../demo/invoices';
import { LAKESIDE, SUNRISE } from '../demo/plans';
import { invoicing, line } from '../testing/invoicing';
import { openWorld } from '../testing/world';

async function openBooks() {
  const world = await openWorld();
  return { world, ...invoicing(world) };
}

const ids = (invoices) => invoices.map(({ id }) => id);

describe('payments', () => {
  test('acceptance 1: 40.00 against 100.00 leaves 60.00, partly paid', async () => {
    const { issued, pay, get, list } = await openBooks();
    const invoice = await issued();
    await pay(invoice, 4000);
    expect(await get(invoice)).toMatchObject({
      balance: 6000,
      status: 'partially_paid',
      payments: [{ amount: 4000, method: 'bank', createdByName: 'Demo Accountant' }],
    });
    expect(ids(await list({ status: 'issued' }))).toEqual([invoice.id]);
  });

  test.each([7000, 6001, 0, -1])(
    'acceptance 2: %i against a balance of 60.00 is refused, and nothing is saved',
    async (amount) => {
      const { world, issued, pay } = await openBooks();
      const invoice = await issued();
      await pay(invoice, 4000);
      const before = await world.dump();
      expect(await pay(invoice, amount, 'key')).toMatchObject({
        status: 422,
        body: { errors: [{ path: 'amount' }] },
      });
      expect(await world.dump()).toEqual(before);
    },
  );

  test('simultaneous payments cannot overpay', async () => {
    const { issued, pay, get } = await openBooks();
    const invoice = await issued();
    const replies = await Promise.all(
      ['a', 'b', undefined, undefined].map((key) => pay(invoice, 6000, key)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422, 422]);
    expect(await get(invoice)).toMatchObject({ balance: 4000, payments: [{ amount: 6000 }] });
  });

  test('a retried payment is recorded once', async () => {
    const { issued, pay, get } = await openBooks();
    const invoice = await issued();
    const [first, again] = await Promise.all([1, 2].map(() => pay(invoice, 4000, 'key')));
    expect(again).toEqual(first);
    expect(await get(invoice)).toMatchObject({ balance: 6000, payments: [{ amount: 4000 }] });
  });

  test('a reversal reopens the invoice, once, and lets it be voided', async () => {
    const { issued, pay, reverse, voidInvoice } = await openBooks();
    const { body: invoice } = await pay(await issued(), 10_000);
    expect(invoice.status).toBe('paid');
    expect((await voidInvoice(invoice)).body.code).toBe('not_voidable');
    expect((await reverse(invoice.payments[0])).body).toMatchObject({
      status: 'issued',
      balance: 10_000,
      payments: [{ reversal: { reason: 'Wrong invoice' } }],
    });
    expect((await reverse(invoice.payments[0])).body.code).toBe('already_reversed');
    expect((await voidInvoice(invoice)).body).toMatchObject({ status: 'void', balance: 0 });
    expect((await pay(invoice, 1)).body.code).toBe('not_payable');
  });

  test('a draft takes no payment and cannot be voided', async () => {
    const { draft, pay, voidInvoice } = await openBooks();
    const invoice = await draft();
    expect((await pay(invoice, 1)).body.code).toBe('not_payable');
    expect((await voidInvoice(invoice)).body.code).toBe('not_voidable');
  });
});

describe('issuing', () => {
  test('simultaneous issues take consecutive numbers, one each, counted for each business', async () => {
    const { world, draft, issue } = await openBooks();
    const drafts = await Promise.all([1, 2, 3, 4].map(() => draft()));
    const outcomes = await Promise.allSettled([...drafts, ...drafts].map(issue));
    expect(outcomes.flatMap(({ value }) => value?.number ?? []).sort()).toEqual(
      [1, 2, 3, 4].map((n) => `INV-0000${n}`),
    );
    expect((await invoicing(world, await world.addShop()).issued()).number).toBe('INV-00001');
  });

  test('needs invoice.issue, which an accountant lacks', async () => {
    const { world, draft, get } = await openBooks();
    const invoice = await draft();
    const params = { id: invoice.id };
    expect((await world.reply(world.shop.accountant, invoicesApi.issue, { params })).status).toBe(
      403,
    );
    expect(await get(invoice)).toEqual(invoice);
  });
});

describe('lists', () => {
  test('acceptance 3: an issued invoice due yesterday is overdue, and no other is', async () => {
    const { world, draft, issued, pay, voidInvoice, list } = await openBooks();
    const yesterday = { dueDate: '2026-03-03' };
    const late = await issued(yesterday);
    const later = (await pay(await issued({ dueDate: '2026-02-10' }), 2500)).body;
    await issued({ dueDate: '2026-03-04' });
    await draft(yesterday);
    await pay(await issued(yesterday), 10_000);
    await voidInvoice(await issued(yesterday));

    expect(ids(await list({ status: 'overdue' }))).toEqual(ids([later, late]));
    expect(await world.call(world.shop.accountant, invoicesApi.receivables)).toEqual({
      today: '2026-03-04',
      outstanding: { count: 3, total: 27_500 },
      overdue: { count: 2, total: 17_500 },
    });
  });

  test('field case 15: an invoice due 28 February is overdue at 00:30 on 1 March in Nairobi', async () => {
    const { world, issued, list } = await openBooks();
    world.clock.now = Date.parse('2026-02-28T23:59:00+03:00');
    const { id } = await issued({ dueDate: '2026-02-28' });
    expect(await list({ status: 'overdue' })).toEqual([]);
    world.clock.now = Date.parse('2026-03-01T00:30:00+03:00');
    expect(await list({ status: 'overdue' })).toMatchObject([{ id, overdue: true }]);
  });

  test.each([
    [{}, [3, 1, 2, 5, 4]],
    [{ status: 'overdue' }, [4, 5, 2, 1, 3]],
    [{ q: 'corner cafe' }, [2, 4]],
    [{ q: 'inv-00003', status: 'issued' }, [3]],
  ])('the query %j pages through invoices %j', async (query, expected) => {
    const { world, issued } = await openBooks();
    for (const [index, day] of [14, 13, 15, 11, 12].entries()) {
      const date = `2026-02-${day}`;
      const customerId = world.shop.customerIds[index % 2 ? 2 : 0];
      await issued({ issueDate: date, dueDate: date, customerId });
    }
    const numbers = [];
    let cursor;
    do {
      const page = await world.call(world.shop.accountant, invoicesApi.list, {
        query: { ...query, limit: 2, cursor },
      });
      numbers.push(...page.items.map(({ number }) => Number(number.slice(4))));
      cursor = page.nextCursor;
    } while (cursor);
    expect(numbers).toEqual(expected);
  });
});

test("users' HTML stays text on the printed invoice", async () => {
  const { world, issued } = await openBooks();
  const marked = (name) => `</style><img src="${name}"> & '${name}'`;
  const { id } = await issued({
    customerId: crypto.randomUUID(),
    newCustomer: { name: marked('customer') },
    lines: [line(100, { description: marked('line') })],
    note: marked('note'),
  });
  const invoice = await world.call(world.shop.accountant, invoicesApi.recordPayment, {
    params: { id },
    body: { amount: 1, date: '2026-03-04', method: 'cash', reference: marked('reference') },
  });
  const html = invoiceHtml(invoice, {
    ...world.shop.owner.membership.tenant,
    name: marked('business'),
    receiptHeader: marked('address'),
  });

  expect(html).not.toContain('<img');
  const shown = html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  for (const name of ['customer', 'line', 'note', 'reference', 'business', 'address'])
    expect(shown).toContain(marked(name));
});

test.each([
  [SUNRISE.name, SUNRISE, 10_000],
  [LAKESIDE.name, LAKESIDE, 100],
])('the demo gives %s invoices in every state', async (_, plan, hundred) => {
  const world = await openWorld({ plan: { ...plan, modules: SUNRISE.modules } });
  await billCustomers(world.shop, plan);
  const invoices = await invoicing(world).list();
  expect(new Set(invoices.map(({ status }) => status)).size).toBe(5);
  for (const wanted of [{ total: hundred, paid: 0 }, { dueDate: '2026-03-03' }])
    expect(invoices).toContainEqual(expect.objectContaining({ status: 'issued', ...wanted }));
});
