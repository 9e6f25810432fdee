import {
  invoiceDraft,
  invoiceDraftLine,
  invoiceTotals,
  lineAmount,
  taxOn,
  usualDueDate,
  type Invoice,
  type InvoiceDraft,
} from '@companion/core';
import { z } from 'zod';

import { newId } from '@/services/ids';

/**
 * What the editor holds. It carries its own revision, so that edits restored days later still
 * conflict with whatever has changed since.
 */
export const draftValues = z.object({
  id: z.string(),
  /** Shared by every upload of these edits, so that they never conflict with each other. */
  editId: z.string(),
  /** The revision that the edits began from, or 0 for a new invoice. */
  revision: z.int(),
  customerId: z.string(),
  customer: z.object({ name: z.string(), email: z.string(), isNew: z.boolean() }),
  issueDate: z.string(),
  dueDate: z.string(),
  lines: z.array(invoiceDraftLine),
  note: z.string(),
});
export type Draft = z.infer<typeof draftValues>;

export function contentsOf(draft: Draft): InvoiceDraft {
  const { customerId, customer, issueDate, dueDate, lines, note } = draft;
  const newCustomer = { name: customer.name, email: customer.email.trim() || null };
  return { customerId, ...(customer.isNew && { newCustomer }), issueDate, dueDate, lines, note };
}

/** Checked by the server's own rules, so that a queued draft is not refused for its form. */
export const draftForm = draftValues.superRefine((draft, context) => {
  for (const { path, message } of invoiceDraft.safeParse(contentsOf(draft)).error?.issues ?? []) {
    const field = path.map((step) => (step === 'newCustomer' ? 'customer' : step));
    context.addIssue({ code: 'custom', path: field, message });
  }
});

export const freshIdentity = (): Pick<Draft, 'id' | 'editId' | 'revision'> => ({
  id: newId(),
  editId: newId(),
  revision: 0,
});

export const blankDraft = (today: string): Draft => ({
  ...freshIdentity(),
  customerId: '',
  customer: { name: '', email: '', isNew: false },
  issueDate: today,
  dueDate: usualDueDate(today),
  lines: [],
  note: '',
});

export const draftFrom = (invoice: Invoice): Draft => ({
  id: invoice.id,
  editId: newId(),
  revision: invoice.revision,
  customerId: invoice.customerId,
  customer: { name: invoice.customerName, email: invoice.customerEmail ?? '', isNew: false },
  issueDate: invoice.issueDate,
  dueDate: invoice.dueDate,
  lines: invoice.lines.map(({ net: _net, tax: _tax, ...line }) => line),
  note: invoice.note,
});

/** A draft as the server will give it back, to be listed, read and printed meanwhile. */
export function previewOf(draft: Draft, stamp: Pick<Invoice, 'tenantId' | 'updatedAt'>): Invoice {
  const { subtotal, tax, total } = invoiceTotals(draft.lines);
  return {
    ...draft,
    ...stamp,
    number: null,
    customerName: draft.customer.name,
    customerEmail: draft.customer.email || null,
    status: 'draft',
    overdue: false,
    lines: draft.lines.map((line) => {
      const net = lineAmount(line.qty, line.unitPrice);
      return { ...line, net, tax: taxOn(net, line.taxRate) };
    }),
    subtotal,
    tax,
    total,
    paid: 0,
    credited: 0,
    balance: total,
    saleId: null,
    receiptNumber: null,
    payments: [],
    voided: null,
  };
}
