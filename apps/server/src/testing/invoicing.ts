import { invoicesApi } from '@companion/core';

export const line = (unitPrice, changes) => ({
  description: 'Delivery',
  qty: '1',
  unitPrice,
  taxRate: '0',
  ...changes,
});

/** Short ways to make a shop's invoices. Unless changed, each is for 100.00 and not yet due. */
export function invoicing(world, shop = world.shop) {
  const contents = (changes) => ({
    customerId: shop.customerIds[0],
    issueDate: '2026-02-01',
    dueDate: '2026-03-31',
    lines: [line(10_000)],
    ...changes,
  });
  const draft = (changes) =>
    world.call(shop.accountant, invoicesApi.create, { body: contents(changes) });
  const issue = ({ id }) => world.call(shop.manager, invoicesApi.issue, { params: { id } });
  return {
    contents,
    draft,
    issue,
    issued: async (changes) => issue(await draft(changes)),
    get: ({ id }) => world.call(shop.accountant, invoicesApi.get, { params: { id } }),
    list: async (query) => (await world.call(shop.accountant, invoicesApi.list, { query })).items,
    pay: ({ id }, amount, key) =>
      world.reply(shop.accountant, invoicesApi.recordPayment, {
        params: { id },
        body: { amount, date: '2026-03-04', method: 'bank', reference: 'TT-1' },
        key,
      }),
    reverse: ({ id, invoiceId }) =>
      world.reply(shop.accountant, invoicesApi.reversePayment, {
        params: { id: invoiceId, paymentId: id },
        body: { reason: 'Wrong invoice' },
      }),
    voidInvoice: ({ id }) =>
      world.reply(shop.manager, invoicesApi.void, {
        params: { id },
        body: { reason: 'Sent twice' },
      }),
  };
}
