import { z } from 'zod';

import { customerDetails } from '../api/catalogue';
import {
  amount,
  day,
  id,
  lineList,
  positiveAmount,
  positiveQuantity,
  requiredText,
  taxRate,
  text,
} from '../api/fields';
import { LIMITS } from '../limits';
import { invoiceTotals } from '../money';

export const invoiceDraftLine = z.object({
  productId: id.nullish(),
  description: requiredText(300, 'Describe this line.'),
  qty: positiveQuantity,
  /** Net of tax. */
  unitPrice: amount,
  taxRate,
});
export type InvoiceDraftLine = z.infer<typeof invoiceDraftLine>;

/** What a person fills in to make an invoice. */
export const invoiceDraft = z
  .object({
    customerId: z.guid('Choose a customer.').toLowerCase(),
    /** Adds the customer, under a `customerId` that the device made. */
    newCustomer: customerDetails.optional(),
    issueDate: day,
    dueDate: day,
    lines: lineList(invoiceDraftLine),
    note: text(1000).default(''),
  })
  .refine(({ issueDate, dueDate }) => dueDate >= issueDate, {
    path: ['dueDate'],
    message: 'The due date cannot be before the issue date.',
  })
  .refine(({ lines }) => invoiceTotals(lines).total <= LIMITS.amount, {
    path: ['lines'],
    message: 'The total is too large for one invoice.',
    // Lines that failed their own checks cannot be added up.
    when: ({ issues }) => issues.length === 0,
  });
export type InvoiceDraft = z.infer<typeof invoiceDraft>;

export const PAYMENT_METHODS = ['cash', 'bank', 'mobile_money', 'other'] as const;

export const paymentDetails = z.object({
  amount: positiveAmount,
  date: day,
  method: z.enum(PAYMENT_METHODS),
  reference: text(64).default(''),
});
export type PaymentDetails = z.infer<typeof paymentDetails>;

/** A payment that an invoice with this balance can take. */
export const paymentWithin = (balance: number): typeof paymentDetails =>
  paymentDetails.extend({ amount: positiveAmount.max(balance, 'That is more than the balance.') });
