import { customerDetails } from '@companion/core';

import {
  addCustomer,
  archiveCustomer,
  editCustomer,
  findCustomer,
  listCustomers,
} from '../../catalogue/customers';
import { optional } from '../kit/field';
import { archiving, form } from '../kit/form';
import { email, text } from '../kit/inputs';
import { listQuery, pagesFor, type Page } from '../kit/page';
import { pagedTable, searchBox, statusFilter } from '../kit/table';

const fields = { name: text('Name', customerDetails.shape.name), email: optional(email('Email')) };

export const customerPages: Page[] = pagesFor(
  ['catalogue.manage'],
  [
    {
      path: '/customers',
      nav: { section: 'Catalogue', label: 'Customers', about: 'Who you invoice' },
      async view({ actor, here, query }) {
        const { status, filter } = statusFilter(query, ['current', 'archived']);
        const archived = status === 'archived';
        return {
          title: 'Customers',
          actions: [{ label: 'Add customer', href: `${here}/new` }],
          parts: [
            searchBox(query, 'Name or email'),
            filter,
            pagedTable(query, await listCustomers(actor, { ...listQuery(query), archived }), {
              columns: { Name: (it) => it.name, Email: (it) => it.email },
              open: ({ id }) => `${here}/${id}`,
              empty: archived
                ? 'Nobody is archived.'
                : 'No customers yet – add one to invoice them.',
            }),
          ],
        };
      },
    },
    {
      path: '/customers/new',
      view: async ({ actor, up }) => ({
        title: 'Add a customer',
        parts: [
          form({
            fields,
            button: 'Save customer',
            async save(details) {
              await addCustomer(actor, details);
              return { to: up, notice: `${details.name} was saved.` };
            },
          }),
        ],
      }),
    },
    {
      path: '/customers/:id',
      async view({ actor, up, id }) {
        const customer = await findCustomer(actor, id);
        return {
          title: customer.name,
          parts: [
            form({
              fields,
              values: customer,
              button: 'Save customer',
              async save(details) {
                await editCustomer(actor, id, details);
                return { to: up, notice: `${details.name} was saved.` };
              },
            }),
            archiving({
              name: customer.name,
              archived: customer.archivedAt !== null,
              about: 'An archived customer leaves the lists. Their invoices stay.',
              to: up,
              set: (archived) => archiveCustomer(actor, id, archived),
            }),
          ],
        };
      },
    },
  ],
);
