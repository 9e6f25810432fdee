import { voidObstacle, type Invoice } from '@companion/core';

import { demandDraft } from './drafts';
import {
  billedTo,
  invoiceRow,
  invoicesOf,
  settled,
  undoing,
  updateInvoice,
  type InvoiceRow,
} from './rows';
import { demand, write, type Actor } from '../auth/actor';
import { findCustomer } from '../catalogue/customers';
import { conflict } from '../refusal';

/** Read inside the `write` that uses the next one. Issued invoices are never deleted: no gaps. */
export async function lastSequence(actor: Actor): Promise<number> {
  const { last } = await invoicesOf(actor)
    .select((eb) => eb.fn.max('sequence').as('last'))
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

export const issued = (draft: InvoiceRow, sequence: number): InvoiceRow =>
  settled({ ...draft, sequence, number: `INV-${String(sequence).padStart(5, '0')}` });

export const voided = (actor: Actor, row: InvoiceRow, reason: string): InvoiceRow => ({
  ...row,
  status: 'void',
  balance: 0,
  voided: undoing(actor, reason),
});

export function issueInvoice(actor: Actor, id: string, revision?: number): Promise<Invoice> {
  demand(actor, 'invoice.issue');
  return write(actor, async (inside) => {
    const row = await invoiceRow(inside, id);
    demandDraft(row, revision);
    const draft = { ...row, ...billedTo(await findCustomer(inside, row.customerId)) };
    return updateInvoice(inside, issued(draft, (await lastSequence(inside)) + 1));
  });
}

export function voidInvoice(actor: Actor, id: string, reason: string): Promise<Invoice> {
  demand(actor, 'invoice.issue');
  return write(actor, async (inside) => {
    const row = await invoiceRow(inside, id);
    const obstacle = voidObstacle(row);
    if (obstacle) throw conflict('not_voidable', obstacle);
    return updateInvoice(inside, voided(inside, row, reason));
  });
}
