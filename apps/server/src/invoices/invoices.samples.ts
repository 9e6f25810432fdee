import { invoicesApi } from '@companion/core';

import { invoicing, line } from '../testing/invoicing';

/** Builds a request in a shop that has a draft, an issued invoice and a partly paid one. */
const withInvoices = (build) => async (world, shop) => {
  const books = invoicing(world, shop);
  const scene = {
    draft: await books.draft(),
    issued: await books.issued(),
    partlyPaid: (await books.pay(await books.issued(), 100)).body,
    contents: books.contents({ lines: [line(500, { productId: shop.productId('MILK') })] }),
  };
  return { as: shop.manager, ...build(scene) };
};

export const samples = [
  [invoicesApi.list, withInvoices(() => ({}))],
  [invoicesApi.receivables, withInvoices(() => ({}))],
  [invoicesApi.get, withInvoices(({ partlyPaid }) => ({ params: { id: partlyPaid.id } }))],
  [invoicesApi.create, withInvoices(({ contents }) => ({ body: contents }))],
  [
    invoicesApi.edit,
    withInvoices(({ draft, contents }) => ({
      params: { id: draft.id },
      body: { ...contents, revision: 1 },
    })),
  ],
  [invoicesApi.remove, withInvoices(({ draft }) => ({ params: { id: draft.id } }))],
  [invoicesApi.issue, withInvoices(({ draft }) => ({ params: { id: draft.id } }))],
  [invoicesApi.void, withInvoices(({ issued }) => ({ params: { id: issued.id }, body: {} }))],
  [
    invoicesApi.recordPayment,
    withInvoices(({ issued }) => ({
      params: { id: issued.id },
      body: { amount: 100, date: '2026-03-04', method: 'cash' },
    })),
  ],
  [
    invoicesApi.reversePayment,
    withInvoices(({ partlyPaid: { id, payments } }) => ({
      params: { id, paymentId: payments[0].id },
      body: {},
    })),
  ],
];
