import { invoicesApi } from '@companion/core';

import { createDraft, deleteDraft, editDraft } from './drafts';
import { issueInvoice, voidInvoice } from './issuing';
import { getInvoice, listInvoices, receivables } from './lists';
import { recordPayment, reversePayment } from './payments';
import { DONE, route } from '../http/route';

export const invoiceRoutes = [
  route(invoicesApi.list, (actor, { query }) => listInvoices(actor, query)),
  route(invoicesApi.receivables, (actor) => receivables(actor)),
  route(invoicesApi.get, (actor, { params }) => getInvoice(actor, params.id)),
  route(invoicesApi.create, (actor, { body }) => createDraft(actor, body)),
  route(invoicesApi.edit, (actor, { params, body }) => editDraft(actor, params.id, body)),
  route(invoicesApi.remove, (actor, { params, query }) =>
    deleteDraft(actor, params.id, query.revision).then(DONE),
  ),
  route(invoicesApi.issue, (actor, { params, query }) =>
    issueInvoice(actor, params.id, query.revision),
  ),
  route(invoicesApi.void, (actor, { params, body }) => voidInvoice(actor, params.id, body.reason)),
  route(invoicesApi.recordPayment, (actor, { params, body }) =>
    recordPayment(actor, params.id, body),
  ),
  route(invoicesApi.reversePayment, (actor, { params, body }) =>
    reversePayment(actor, params, body.reason),
  ),
];
