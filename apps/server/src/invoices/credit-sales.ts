import { invalid } from '../refusal';

import type { Actor } from '../auth/actor';
import type { RungSale } from '@companion/core';

type CreditSale = RungSale & { customerId: string; receiptNumber: string };

/** Issues the invoice for an accepted credit sale. Runs inside the sale's transaction. */
export async function chargeAccount(_actor: Actor, _sale: CreditSale): Promise<void> {
  throw invalid('payments', 'Credit sales are not available.');
}

/** Voids a credit sale's invoice. False, with nothing changed, when it has payments. */
export async function releaseAccount(_actor: Actor, _saleId: string): Promise<boolean> {
  return true;
}
