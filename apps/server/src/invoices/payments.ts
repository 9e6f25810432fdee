import { paymentWithin, type Invoice, type PaymentDetails } from '@companion/core';

import { invoiceRow, paymentsOf, settled, undoing, updateInvoice } from './rows';
import { demand, write, type Actor } from '../auth/actor';
import { conflict, found, validated } from '../refusal';
import { nowIso } from '../site';

export function recordPayment(actor: Actor, id: string, details: PaymentDetails): Promise<Invoice> {
  demand(actor, 'payment.record');
  return write(actor, async (inside) => {
    const row = await invoiceRow(inside, id);
    if (row.status === 'draft' || row.status === 'void')
      throw conflict('not_payable', `A ${row.status} invoice takes no payments.`);
    const payment = validated(paymentWithin(row.balance), details);
    await inside.db
      .insertInto('invoicePayments')
      .values({
        ...payment,
        id: inside.newId(),
        tenantId: inside.tenantId,
        invoiceId: id,
        createdBy: inside.user.id,
        createdByName: inside.user.displayName,
        createdAt: nowIso(inside),
        reversal: null,
      })
      .execute();
    return updateInvoice(inside, settled({ ...row, paid: row.paid + payment.amount }));
  });
}

export function reversePayment(
  actor: Actor,
  { id, paymentId }: { id: string; paymentId: string },
  reason: string,
): Promise<Invoice> {
  demand(actor, 'payment.record');
  return write(actor, async (inside) => {
    const row = await invoiceRow(inside, id);
    const query = paymentsOf(inside, id).selectAll().where('id', '=', paymentId);
    const payment = found(await query.executeTakeFirst(), 'payment');
    if (payment.reversal)
      throw conflict('already_reversed', 'This payment has already been reversed.');
    await inside.db
      .updateTable('invoicePayments')
      .set({ reversal: undoing(inside, reason) })
      .where('tenantId', '=', inside.tenantId)
      .where('id', '=', paymentId)
      .execute();
    return updateInvoice(inside, settled({ ...row, paid: row.paid - payment.amount }));
  });
}
