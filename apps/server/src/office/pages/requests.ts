import { field, formatAmount, purchaseRequestDetails, sentenceCase } from '@companion/core';

import { enterPurchaseRequest, listPurchaseRequests } from '../../approvals/purchases';
import { validated } from '../../refusal';
import { orNone } from '../kit/field';
import { form } from '../kit/form';
import { amount, choice, paragraph, text, worded } from '../kit/inputs';
import { pill } from '../kit/markup';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, statusFilter } from '../kit/table';

const rules = purchaseRequestDetails.shape;

export const requestPages: Page[] = pagesFor(
  ['capture.review'],
  [
    {
      path: '/requests',
      nav: {
        section: 'Office work',
        label: 'Bills and requests',
        about: 'Enter supplier bills and procurement for approval',
      },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, ['pending', 'approved', 'rejected']);
        return {
          title: 'Bills and requests',
          actions: [{ label: 'Enter one', href: `${here}/new` }],
          parts: [
            filter,
            pagedTable(query, await listPurchaseRequests(actor, { ...listQuery(query), status }), {
              columns: {
                For: (it) => it.summary,
                Type: (it) => sentenceCase(it.type),
                Amount: (it) =>
                  it.amount !== null && formatAmount(it.amount, actor.membership.tenant),
                ...(status !== 'pending' && { Comment: (it) => it.comment }),
                Status: (it) => pill(it.status),
              },
              figures: ['Amount'],
              empty: `Nothing is ${status} – enter a supplier bill or a procurement request.`,
            }),
          ],
        };
      },
    },
    {
      path: '/requests/new',
      view: async ({ actor, up }) => ({
        title: 'Enter a bill or request',
        parts: [
          form({
            about: 'It is approved or rejected in the app.',
            fields: {
              type: choice('Type', worded(rules.type.options)),
              summary: text(
                'What it is for',
                rules.summary,
                "Such as the supplier and the bill's number.",
              ),
              amount: orNone(
                amount(
                  'Amount',
                  actor.membership.tenant,
                  field.positiveAmount,
                  'A procurement request may leave this empty.',
                ),
              ),
              note: paragraph('Note (optional)', rules.note.unwrap()),
            },
            values: { type: 'supplier_bill' },
            button: 'Send for approval',
            async save(request) {
              await enterPurchaseRequest(actor, validated(purchaseRequestDetails, request));
              return { to: up, notice: 'It was sent for approval.' };
            },
          }),
        ],
      }),
    },
  ],
);
