import { z } from 'zod';

import { endpoint } from './endpoint';
import { amount, day, done, id, instant, pageOf, searchQuery, text } from './fields';
import { invoiceDraft, invoiceDraftLine, paymentDetails } from '../invoicing/forms';

const invoiceStatus = z.enum(['draft', 'issued', 'partially_paid', 'paid', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

const filter = z.enum(['draft', 'issued', 'overdue', 'paid', 'void']);
export type InvoiceFilter = z.infer<typeof filter>;

const invoiceLine = invoiceDraftLine.extend({
  description: z.string(),
  unitPrice: z.int(),
  net: amount,
  tax: amount,
});
export type InvoiceLine = z.infer<typeof invoiceLine>;

/** Who took something back, when and why. */
const undoing = z.object({ by: z.string(), at: instant, reason: z.string() });
export type Undoing = z.infer<typeof undoing>;

const invoicePayment = paymentDetails.extend({
  id,
  invoiceId: id,
  createdBy: id,
  createdByName: z.string(),
  createdAt: instant,
  /** A reversed payment stays listed, and counts for nothing. */
  reversal: undoing.nullable(),
});
export type InvoicePayment = z.infer<typeof invoicePayment>;

const revision = z.int().min(1);

const listedInvoice = z.object({
  id,
  tenantId: id,
  /** Given on issue. */
  number: z.string().nullable(),
  customerId: id,
  customerName: z.string(),
  customerEmail: z.string().nullable(),
  status: invoiceStatus,
  overdue: z.boolean(),
  issueDate: day,
  dueDate: day,
  subtotal: amount,
  tax: amount,
  total: amount,
  paid: amount,
  /** Taken off by refunds of its credit sale. */
  credited: amount,
  balance: amount,
  /** The credit sale that issued it. */
  saleId: id.nullable(),
  receiptNumber: z.string().nullable(),
  /** Counts the versions of its contents. */
  revision,
  updatedAt: instant,
});
export type ListedInvoice = z.infer<typeof listedInvoice>;

const invoice = listedInvoice.extend({
  lines: z.array(invoiceLine),
  note: z.string(),
  payments: z.array(invoicePayment),
  voided: undoing.nullable(),
});
export type Invoice = z.infer<typeof invoice>;

/**
 * Made by the device when it starts editing, and sent with each upload of those edits. Uploads
 * that share it do not conflict with each other, even when a reply was lost in between.
 */
const editId = id.optional();

const newInvoice = invoiceDraft.safeExtend({ id: id.optional(), editId });
export type NewInvoice = z.infer<typeof newInvoice>;

const invoiceEdit = invoiceDraft.safeExtend({ revision, editId });
export type InvoiceEdit = z.infer<typeof invoiceEdit>;

/** With the revision that the user saw, a draft that has changed since is left alone. */
const asSeen = z.object({ revision: z.coerce.number().int().min(1).optional() });

const withReason = z.object({ reason: text(300).default('') });

const owed = z.object({ count: z.int(), total: z.number() });
const receivables = z.object({ today: day, outstanding: owed, overdue: owed });
export type Receivables = z.infer<typeof receivables>;

export const invoicesApi = {
  list: endpoint({
    method: 'get',
    path: '/invoices',
    summary: 'Invoices, newest first; overdue ones, longest overdue first',
    query: searchQuery.extend({ status: filter.optional() }),
    response: pageOf(listedInvoice),
    cacheable: true,
  }),
  receivables: endpoint({
    method: 'get',
    path: '/receivables',
    summary: 'What customers owe, and how much of it is overdue',
    response: receivables,
    cacheable: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/invoices/{id}',
    summary: 'One invoice, with its lines and payments',
    response: invoice,
    cacheable: true,
  }),
  create: endpoint({
    method: 'post',
    path: '/invoices',
    summary: 'Save a new draft; with its own id, once, however often it is sent',
    body: newInvoice,
    response: invoice,
    idempotent: true,
  }),
  edit: endpoint({
    method: 'put',
    path: '/invoices/{id}',
    summary: 'Replace a draft, unless someone else has changed it',
    body: invoiceEdit,
    response: invoice,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/invoices/{id}',
    summary: 'Delete a draft',
    query: asSeen,
    response: done,
    idempotent: true,
  }),
  issue: endpoint({
    method: 'post',
    path: '/invoices/{id}/issue',
    summary: 'Give a draft the next number, and freeze it',
    query: asSeen,
    response: invoice,
    idempotent: true,
  }),
  void: endpoint({
    method: 'post',
    path: '/invoices/{id}/void',
    summary: 'Void an issued invoice that has no payments',
    body: withReason,
    response: invoice,
    idempotent: true,
  }),
  recordPayment: endpoint({
    method: 'post',
    path: '/invoices/{id}/payments',
    summary: 'Record a payment that was already received; no money is moved',
    body: paymentDetails,
    response: invoice,
    idempotent: true,
  }),
  reversePayment: endpoint({
    method: 'post',
    path: '/invoices/{id}/payments/{paymentId}/reverse',
    summary: 'Reverse a payment that was recorded by mistake',
    body: withReason,
    response: invoice,
    idempotent: true,
  }),
};
