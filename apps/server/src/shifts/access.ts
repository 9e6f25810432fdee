import { may, mayUseLocation, type Actor, type Scope } from '../auth/actor';
import { byId, selectIn } from '../db/bulk';
import { prepared } from '../db/prepared';
import { conflict, forbidden, found } from '../refusal';

import type { Row } from '../db/tables';
import type { ShiftSummary } from '@companion/core';

export type ShiftRow = Row<'shifts'>;

export function toShiftSummary(row: ShiftRow): ShiftSummary {
  return {
    id: row.id,
    registerId: row.registerId,
    registerName: row.registerName,
    locationId: row.locationId,
    code: row.code,
    cashierId: row.cashierId,
    cashierName: row.cashierName,
    status: row.status,
    preparedAt: row.preparedAt,
    offlineExpiresAt: row.offlineExpiresAt,
    openingFloat: row.openingFloat,
    offlineAllowed: row.offlineAllowed === 1,
    discountsAllowed: row.discountsAllowed === 1,
    allocationsRequired: row.allocationsRequired === 1,
    maxSaleAmount: row.maxSaleAmount,
    maxOfflineTotal: row.maxOfflineTotal,
    lastSyncAt: row.lastSyncAt,
    unsyncedCount: row.unsyncedCount,
    closedAt: row.closedAt,
    forced: row.forcedBy === null ? null : { by: row.forcedBy, reason: row.forcedReason ?? '' },
  };
}

export const shiftsOf = ({ db, tenantId }: Scope) =>
  db.selectFrom('shifts').selectAll().where('tenantId', '=', tenantId);

const shiftsWithIds = prepared((db, tenantId: string, ...ids: string[]) =>
  shiftsOf({ db, tenantId }).where('id', 'in', ids),
);

export async function loadShifts(
  actor: Actor,
  ids: Iterable<string>,
): Promise<Map<string, ShiftRow>> {
  return byId(await selectIn(ids, (some) => shiftsWithIds(actor, actor.tenantId, ...some)));
}

export function demandBusiness(actor: Actor): void {
  if (actor.membership.kind !== 'business') throw forbidden();
}

/**
 * The shift's own cashier, or a manager. Modules and selling permissions are left out on
 * purpose: switching them off must not strand money that has already been taken.
 */
export const answersFor = (actor: Actor, shift: ShiftRow): boolean =>
  actor.membership.kind === 'business' &&
  (shift.cashierId === actor.user.id ||
    (actor.membership.permissions.includes('pos.manage') &&
      mayUseLocation(actor, shift.locationId)));

export async function ownShift(actor: Actor, id: string): Promise<ShiftRow> {
  demandBusiness(actor);
  const shift = found((await loadShifts(actor, [id])).get(id), 'shift');
  if (!answersFor(actor, shift)) throw forbidden();
  return shift;
}

/** A shift whose drawer the actor may pay from. */
export async function payingShift(actor: Actor, id: string): Promise<ShiftRow> {
  const shift = await ownShift(actor, id);
  if (shift.status === 'closed') {
    throw conflict('shift_closed', 'That shift is closed. Money is paid back from a live shift.');
  }
  return shift;
}

export const maySell = (actor: Actor, shift: ShiftRow): boolean =>
  shift.cashierId === actor.user.id &&
  may(actor, 'pos.sell') &&
  mayUseLocation(actor, shift.locationId);

export const shiftUpdate = ({ db, tenantId }: Scope, id: string, changes: Partial<ShiftRow>) =>
  db.updateTable('shifts').set(changes).where('tenantId', '=', tenantId).where('id', '=', id);
