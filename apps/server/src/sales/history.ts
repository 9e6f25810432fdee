import { demand, may, mayUseLocation, type Actor } from '../auth/actor';
import { matching, pageOf } from '../db/paging';
import { forbidden, found } from '../refusal';
import { salesOf, toSales, type SaleRow } from './rows';
import { loadShifts } from '../shifts/access';
import { pageAtPermittedLocations } from '../stock/locations';

import type { Page, PageQuery, Permission, Sale } from '@companion/core';

/** Whoever may reverse a sale must be able to find it, whichever cashier rang it. */
const SEE_OTHERS: Permission[] = ['pos.manage', 'pos.refund', 'pos.void'];

interface SalesQuery extends PageQuery {
  q?: string;
  shiftId?: string;
  review?: 'waiting' | 'done';
}

async function pageSales(actor: Actor, query: SalesQuery): Promise<Page<SaleRow>> {
  const { q, shiftId, review } = query;
  const order = { by: 'createdAt', descending: true } as const;
  const seesOthers = may(actor, ...SEE_OTHERS);
  let sales = salesOf(actor)
    .selectAll()
    .where('status', '!=', 'cancelled')
    .where(matching('search', q));
  if (review) sales = sales.where('review', '=', review);
  if (!shiftId) {
    return seesOthers
      ? pageAtPermittedLocations(actor, sales, order, query)
      : pageOf(sales.where('cashierId', '=', actor.user.id), order, query);
  }
  // A sale has its shift's cashier and location, so checking those once leaves one index to choose.
  const { cashierId, locationId } = found(
    (await loadShifts(actor, [shiftId])).get(shiftId),
    'shift',
  );
  const visible = seesOthers ? mayUseLocation(actor, locationId) : cashierId === actor.user.id;
  if (!visible) return { items: [], nextCursor: null };
  return pageOf(sales.where('shiftId', '=', shiftId), order, query);
}

export async function listSales(actor: Actor, query: SalesQuery): Promise<Page<Sale>> {
  demand(actor, 'pos.sell', ...SEE_OTHERS);
  const page = await pageSales(actor, query);
  return { ...page, items: await toSales(actor, page.items) };
}

export async function loadSale(
  actor: Actor,
  id: string,
): Promise<{ row: SaleRow; sale: Sale } | undefined> {
  const row = await salesOf(actor).selectAll().where('id', '=', id).executeTakeFirst();
  const [sale] = row ? await toSales(actor, [row]) : [];
  return row && sale && { row, sale };
}

export async function visibleSale(actor: Actor, id: string): Promise<{ row: SaleRow; sale: Sale }> {
  demand(actor, 'pos.sell', ...SEE_OTHERS);
  const loaded = found(await loadSale(actor, id), 'sale');
  const { cashierId, locationId } = loaded.row;
  const visible =
    cashierId === actor.user.id || (may(actor, ...SEE_OTHERS) && mayUseLocation(actor, locationId));
  if (!visible) throw forbidden();
  return loaded;
}

export const getSale = async (actor: Actor, id: string): Promise<Sale> =>
  (await visibleSale(actor, id)).sale;
