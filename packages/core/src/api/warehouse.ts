import { z } from 'zod';

import { endpoint } from './endpoint';
import {
  id,
  instant,
  lineList,
  pageOf,
  pageQuery,
  requiredText,
  signedQuantity,
  text,
} from './fields';
import { draftProblems, WAREHOUSE_DOC_TYPES } from '../warehouse';

const type = z.enum(WAREHOUSE_DOC_TYPES);

/** A draft exists only on the device that made it, so the server never reports one. */
const status = z.enum(['submitted', 'posted', 'rejected']);

/** A whole document as it is submitted. The app's form and the server both check it with this. */
export const warehouseDraft = z
  .object({
    id,
    type,
    locationId: z.guid('Choose a location.').toLowerCase(),
    /** Where a transfer goes. `locationId` is where it comes from. */
    toLocationId: id.nullish(),
    note: text(500).default(''),
    lines: lineList(z.object({ productId: id, qty: signedQuantity, countedAt: instant.nullish() })),
  })
  .superRefine((draft, context) => {
    for (const problem of draftProblems(draft)) context.addIssue({ code: 'custom', ...problem });
  });
export type WarehouseDraft = z.output<typeof warehouseDraft>;

const summary = z.object({
  id,
  tenantId: id,
  /** Order of submission within the business. */
  number: z.int(),
  type,
  status,
  locationId: id,
  locationName: z.string(),
  toLocationId: id.nullable(),
  toLocationName: z.string().nullable(),
  note: z.string(),
  lineCount: z.int(),
  submittedByName: z.string(),
  submittedAt: instant,
  decidedByName: z.string().nullable(),
  decidedAt: instant.nullable(),
  comment: z.string().nullable(),
});
export type WarehouseDocSummary = z.infer<typeof summary>;

const line = z.object({
  productId: id,
  name: z.string(),
  sku: z.string(),
  qty: z.string(),
  countedAt: instant.nullable(),
  /** Today's stock at `locationId`, or null for someone who may not view stock. */
  onHand: z.string().nullable(),
});
export type WarehouseLine = z.infer<typeof line>;

const warehouseDoc = summary.extend({ lines: z.array(line) });
export type WarehouseDoc = z.infer<typeof warehouseDoc>;

export const warehouseRejection = z.object({
  comment: requiredText(500, 'Say why it is rejected.'),
});

export const warehouseApi = {
  list: endpoint({
    method: 'get',
    path: '/warehouse-docs',
    summary: 'Warehouse documents at permitted locations, newest first',
    query: pageQuery.extend({ status: status.optional() }),
    response: pageOf(summary),
    cacheable: true,
  }),
  get: endpoint({
    method: 'get',
    path: '/warehouse-docs/{id}',
    summary: 'A warehouse document with its lines',
    response: warehouseDoc,
    cacheable: true,
  }),
  submit: endpoint({
    method: 'post',
    path: '/warehouse-docs',
    summary: 'Submit a document. Repeating its id returns it again',
    body: warehouseDraft,
    response: warehouseDoc,
  }),
  post: endpoint({
    method: 'post',
    path: '/warehouse-docs/{id}/post',
    summary: 'Post a submitted document, which moves its stock',
    body: z.object({ comment: text(500).optional() }),
    response: warehouseDoc,
    idempotent: true,
  }),
  reject: endpoint({
    method: 'post',
    path: '/warehouse-docs/{id}/reject',
    summary: 'Reject a submitted document',
    body: warehouseRejection,
    response: warehouseDoc,
    idempotent: true,
  }),
};
