import { randomUUID } from 'node:crypto';

import { catalogueApi, invoicesApi, LIMITS } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { invoicing, line } from '../testing/invoicing';
import { openWorld } from '../testing/world';

async function openDesk() {
  const world = await openWorld();
  const books = invoicing(world);
  const { accountant, manager } = world.shop;
  return {
    ...books,
    world,
    upload: (changes) =>
      world.reply(accountant, invoicesApi.create, { body: books.contents(changes) }),
    edit: ({ id, revision }, changes) =>
      world.reply(manager, invoicesApi.edit, {
        params: { id },
        body: books.contents({ revision, ...changes }),
      }),
    act: (route, { id, revision }) =>
      world.reply(manager, route, { params: { id }, query: { revision } }),
    customers: async (q) =>
      (await world.call(accountant, catalogueApi.customers, { query: { q } })).items,
  };
}

test('a line is rounded half-up, and then its tax', async () => {
  const { draft } = await openDesk();
  const half = line(5, { qty: '0.5', taxRate: '0.175' });
  expect(await draft({ lines: [half, half] })).toMatchObject({
    number: null,
    status: 'draft',
    subtotal: 6,
    tax: 2,
    total: 8,
  });
});

test.each([
  ['customerId', { customerId: undefined }],
  ['lines', { lines: [] }],
  ['lines', { lines: Array(LIMITS.lines + 1).fill(line(1)) }],
  ['lines', { lines: [line(LIMITS.amount, { qty: '999999999' })] }],
  ['lines.0.qty', { lines: [line(1, { qty: '1e3' })] }],
  ['lines.0.productId', { lines: [line(1, { productId: randomUUID() })] }],
  ['dueDate', { dueDate: '2026-01-31' }],
  ['issueDate', { issueDate: '2026-02-30' }],
])('a draft with a bad %s is refused', async (path, changes) => {
  const { upload, list } = await openDesk();
  expect(await upload(changes)).toMatchObject({ status: 422, body: { errors: [{ path }] } });
  expect(await list()).toEqual([]);
});

describe('editing', () => {
  test('of two edits of one revision, the second is a conflict', async () => {
    const { draft, edit, get } = await openDesk();
    const invoice = await draft();
    const replies = await Promise.all(['A', 'B'].map((note) => edit(invoice, { note })));
    const [won, lost] = replies.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
    expect(await get(invoice)).toMatchObject({ note: won.body.note, revision: 2 });
  });

  test('a draft that changed since it was seen is neither issued nor deleted', async () => {
    const { draft, edit, act } = await openDesk();
    const seen = await draft();
    await edit(seen, { note: 'Changed' });
    for (const route of [invoicesApi.issue, invoicesApi.remove])
      expect((await act(route, seen)).body.code).toBe('edit_conflict');
  });

  test('an issued invoice is frozen', async () => {
    const { issued, edit, act, get } = await openDesk();
    const invoice = await issued();
    expect((await edit(invoice, { note: 'Late' })).body.code).toBe('not_draft');
    expect((await act(invoicesApi.remove, invoice)).body.code).toBe('not_draft');
    expect(await get(invoice)).toEqual(invoice);
  });
});

describe('a draft made offline', () => {
  const offline = () => ({
    id: randomUUID(),
    editId: randomUUID(),
    customerId: randomUUID(),
    newCustomer: { name: 'Kiosk', email: 'kiosk@shop.test' },
  });

  test('is stored once, with its new customer, however often it arrives', async () => {
    const { upload, list, customers } = await openDesk();
    const made = offline();
    const replies = await Promise.all([1, 2, 3].map(() => upload(made)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await list()).toMatchObject([{ id: made.id, customerName: 'Kiosk', revision: 1 }]);
    expect(await customers('kiosk')).toMatchObject([{ id: made.customerId }]);
  });

  test('takes later edits from its device, though no reply ever reached it', async () => {
    const { upload, customers } = await openDesk();
    const made = offline();
    await upload(made);
    const corrected = { ...made, newCustomer: { name: 'Kiosk Two' }, lines: [line(500)] };
    expect((await upload(corrected)).body).toMatchObject({ total: 500, customerName: 'Kiosk Two' });
    expect(await customers('kiosk')).toMatchObject([{ name: 'Kiosk Two' }]);
    expect((await upload(made)).body).toMatchObject({ total: 10_000, revision: 3 });
  });

  test("never overwrites someone else's edit: a repeat is harmless, and a change conflicts", async () => {
    const { upload, edit, issue } = await openDesk();
    const made = offline();
    const { body: theirs } = await edit((await upload(made)).body, { note: 'Checked' });
    expect(await upload(made)).toMatchObject({ status: 200, body: theirs });
    expect((await upload({ ...made, note: 'Mine' })).body.code).toBe('edit_conflict');
    await issue(theirs);
    expect((await upload(made)).body).toMatchObject({ status: 'issued', note: 'Checked' });
  });

  test('is not brought back by a repeat after it was deleted', async () => {
    const { upload, act, list } = await openDesk();
    const made = offline();
    await act(invoicesApi.remove, (await upload(made)).body);
    expect((await upload(made)).status).toBe(404);
    expect(await list()).toEqual([]);
  });

  test("cannot rename a known customer, or take another business's", async () => {
    const { world, upload } = await openDesk();
    const [ours, theirs] = [world.shop, await world.addShop()].map((shop) => shop.customerIds[0]);
    const { body } = await upload({ ...offline(), customerId: ours });
    expect(body.customerName).toBe('Hilltop Primary School');
    expect((await upload({ ...offline(), customerId: theirs })).status).toBe(404);
  });
});
