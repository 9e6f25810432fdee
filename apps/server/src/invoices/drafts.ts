import {
  lineAmount,
  taxOn,
  type Customer,
  type Invoice,
  type InvoiceDraft,
  type InvoiceEdit,
  type InvoiceLine,
  type NewInvoice,
} from '@companion/core';

import {
  draftRow,
  insertInvoices,
  invoiceRow,
  loadInvoice,
  storedInvoice,
  updateInvoice,
  type InvoiceRow,
} from './rows';
import { demand, write, type Actor } from '../auth/actor';
import { findCustomer, storeCustomer } from '../catalogue/customers';
import { loadProducts } from '../catalogue/products';
import { insertRows } from '../db/bulk';
import { conflict, invalid } from '../refusal';
import { digest } from '../site';

type Upload = InvoiceDraft & { id: string; revision?: number; editId?: string };

/** Refuses unless the invoice is still a draft and, if a revision is given, still that one. */
export function demandDraft(row: InvoiceRow, revision = row.revision): void {
  if (row.status !== 'draft')
    throw conflict('not_draft', 'This invoice has been issued, and can no longer change.');
  if (row.revision !== revision)
    throw conflict('edit_conflict', 'Someone else has changed this draft since you opened it.');
}

async function pricedLines(actor: Actor, { lines }: InvoiceDraft): Promise<InvoiceLine[]> {
  const products = await loadProducts(
    actor,
    lines.flatMap((line) => line.productId ?? []),
  );
  const unknown = lines.findIndex(({ productId }) => productId && !products.has(productId));
  if (unknown >= 0)
    throw invalid(
      `lines.${unknown}.productId`,
      "That product is not in this business's catalogue.",
    );
  return lines.map(({ productId, ...line }) => {
    const net = lineAmount(line.qty, line.unitPrice);
    return { productId: productId ?? undefined, ...line, net, tax: taxOn(net, line.taxRate) };
  });
}

/** A draft may correct a customer whom it added, but never changes anyone else. */
async function customerOf(
  actor: Actor,
  { customerId, newCustomer }: Upload,
  stored?: InvoiceRow,
): Promise<{ customer: Customer; added: boolean }> {
  const correcting = stored?.status === 'draft' && stored.addedCustomerId === customerId;
  const added = newCustomer && (await storeCustomer(actor, customerId, newCustomer, correcting));
  return { customer: await findCustomer(actor, customerId), added: added === true };
}

const CONTENTS = [
  'customerId',
  'customerName',
  'customerEmail',
  'issueDate',
  'dueDate',
  'note',
  'lines',
] as const;

async function storeDraft(actor: Actor, upload: Upload): Promise<Invoice> {
  const { db, tenantId } = actor;
  const { id, revision, editId = null } = upload;
  const stored = await storedInvoice(actor, id);
  const ownEditIsLatest = editId !== null && stored?.editId === editId;
  const base = ownEditIsLatest ? stored.revision : (revision ?? 0);

  const receipt = { tenantId, fingerprint: digest(JSON.stringify(upload)) };
  if (stored?.status !== 'draft' || stored.revision !== base) {
    const repeat = await db
      .selectFrom('invoiceUploads')
      .selectAll()
      .where((eb) => eb.and(receipt))
      .executeTakeFirst();
    // A draft that was deleted is reported as missing, and is not brought back.
    if (repeat || (!stored && revision)) return loadInvoice(actor, id);
  }

  const { customer, added } = await customerOf(actor, upload, stored);
  const row: InvoiceRow = {
    ...draftRow(actor, id, { ...upload, customer, lines: await pricedLines(actor, upload) }),
    editId,
    addedCustomerId: added ? customer.id : (stored?.addedCustomerId ?? null),
  };
  await insertRows(actor, 'invoiceUploads', [receipt], { on: ['tenantId', 'fingerprint'] });
  if (!stored) await insertInvoices(actor, [row]);
  if (!stored || CONTENTS.every((column) => row[column] === stored[column]))
    return loadInvoice(actor, id);

  demandDraft(stored, base);
  return updateInvoice(actor, { ...row, createdAt: stored.createdAt, revision: base + 1 });
}

export function createDraft(actor: Actor, draft: NewInvoice): Promise<Invoice> {
  demand(actor, 'invoice.draft');
  return write(actor, (inside) => storeDraft(inside, { ...draft, id: draft.id ?? actor.newId() }));
}

export function editDraft(actor: Actor, id: string, edit: InvoiceEdit): Promise<Invoice> {
  demand(actor, 'invoice.draft');
  return write(actor, (inside) => storeDraft(inside, { ...edit, id }));
}

export function deleteDraft(actor: Actor, id: string, revision?: number): Promise<void> {
  demand(actor, 'invoice.draft');
  return write(actor, async (inside) => {
    demandDraft(await invoiceRow(inside, id), revision);
    await inside.db
      .deleteFrom('invoices')
      .where('tenantId', '=', inside.tenantId)
      .where('id', '=', id)
      .execute();
  });
}
