import { CATALOGUE_READERS, type AnswerOf, type CheckIn, type shiftsApi } from '@companion/core';

import { may, write, type Actor } from '../auth/actor';
import { catalogueRevision } from '../catalogue/products';
import { selectIn } from '../db/bulk';
import { salesOf, toVerdict } from '../sales/rows';
import { strayOutcomes } from '../sales/strays';
import { epochOf, nowIso } from '../site';
import { demandBusiness, loadShifts, shiftUpdate } from './access';

type Reply = AnswerOf<typeof shiftsApi.checkIn>;

function noteContact(
  actor: Actor,
  id: string,
  { closing, unsyncedCount }: CheckIn,
): Promise<Reply['shift']> {
  return write(actor, async (inside) => {
    const shift = (await loadShifts(inside, [id])).get(id);
    if (shift?.cashierId !== inside.user.id) return null;

    const settled = shift.status === 'closing' ? 'open' : shift.status;
    const status = closing && settled !== 'closed' ? 'closing' : settled;
    await shiftUpdate(inside, id, { status, unsyncedCount, lastSyncAt: nowIso(inside) }).execute();
    const register = await inside.db
      .selectFrom('registers')
      .select('offlineEnabled')
      .where('id', '=', shift.registerId)
      .executeTakeFirstOrThrow();
    const offlineAllowed =
      register.offlineEnabled === 1 && inside.membership.tenant.offlineSellingEnabled;
    return { status, offlineAllowed };
  });
}

export async function checkIn(actor: Actor, report: CheckIn): Promise<Reply> {
  demandBusiness(actor);
  const awaited = await selectIn(report.awaiting, (ids) =>
    salesOf(actor).selectAll().where('id', 'in', ids),
  );
  return {
    shift: report.shiftId ? await noteContact(actor, report.shiftId, report) : null,
    outcomes: [
      ...awaited
        .filter((sale) => sale.cashierId === actor.user.id && sale.resolution)
        .map(toVerdict),
      ...(await strayOutcomes(actor, report.awaiting)),
    ],
    catalogueRevision: may(actor, ...CATALOGUE_READERS) ? await catalogueRevision(actor) : null,
    epoch: await epochOf(actor),
    serverTime: nowIso(actor),
  };
}
