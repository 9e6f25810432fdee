import {
  businessDay,
  formatAmount,
  formatDay,
  PAYMENT_METHODS,
  paymentDetails,
  sentenceCase,
  type ListedInvoice,
} from '@companion/core';

import { getInvoice, listInvoices } from '../../invoices/lists';
import { recordPayment } from '../../invoices/payments';
import { form } from '../kit/form';
import { amount, choice, day, text, worded } from '../kit/inputs';
import { facts, heading, note, pill } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, searchBox, statusFilter, table } from '../kit/table';

const rules = paymentDetails.shape;

const statusOf = ({ overdue, status }: ListedInvoice) => pill(overdue ? 'overdue' : status);

export const invoicePages: Page[] = pagesFor(
  ['payment.record'],
  [
    {
      path: '/invoices',
      nav: {
        section: 'Office work',
        label: 'Invoice payments',
        about: 'Record money already received',
      },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, ['issued', 'overdue', 'paid']);
        const { tenant } = actor.membership;
        return {
          title: 'Invoice payments',
          parts: [
            searchBox(query, 'Number or customer'),
            filter,
            pagedTable(query, await listInvoices(actor, { ...listQuery(query), status }), {
              columns: {
                Customer: (it) => it.customerName,
                Number: (it) => it.number,
                Due: (it) => formatDay(it.dueDate),
                Balance: (it) => formatAmount(it.balance, tenant),
                Status: statusOf,
              },
              figures: ['Balance'],
              open: ({ id }) => `${here}/${id}`,
              empty: `No ${status} invoices – they are drafted and issued in the app.`,
            }),
          ],
        };
      },
    },
    {
      path: '/invoices/:id',
      async view({ actor, here, id }) {
        const invoice = await getInvoice(actor, id);
        const { tenant } = actor.membership;
        const payable = invoice.status === 'issued' || invoice.status === 'partially_paid';
        const recording = form({
          title: 'Record a payment',
          about: 'This notes money that you already have. No money is moved.',
          fields: {
            amount: amount('Amount', tenant, rules.amount),
            date: day('Date received'),
            method: choice('Method', worded(PAYMENT_METHODS)),
            reference: text('Reference (optional)', rules.reference.unwrap()),
          },
          values: { amount: invoice.balance, date: businessDay(actor.now(), tenant.timeZone) },
          button: 'Record payment',
          async save(payment) {
            await recordPayment(actor, id, payment);
            return { to: here, notice: 'The payment was recorded.' };
          },
        });
        return {
          title: invoice.number ?? 'Draft invoice',
          parts: [
            facts({
              Customer: invoice.customerName,
              Status: statusOf(invoice),
              Due: formatDay(invoice.dueDate),
              Total: formatAmount(invoice.total, tenant),
              Credited: invoice.credited > 0 && formatAmount(invoice.credited, tenant),
              Balance: formatAmount(invoice.balance, tenant),
            }),
            payable && recording,
            heading('Payments'),
            table(invoice.payments, {
              columns: {
                Date: (it) => formatDay(it.date),
                Method: (it) => sentenceCase(it.method),
                Reference: (it) => it.reference,
                Amount: (it) => formatAmount(it.amount, tenant),
                Status: (it) => pill(it.reversal ? 'reversed' : 'recorded'),
              },
              figures: ['Amount'],
              empty: 'No payments yet.',
            }),
            invoice.payments.length > 0 && note('A mistaken payment is reversed in the app.'),
          ],
        };
      },
    },
  ],
);
