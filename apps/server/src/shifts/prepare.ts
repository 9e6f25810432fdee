import { OFFLINE_HOURS, toIso, type Shift } from '@companion/core';
import { addHours } from 'date-fns';

import { demand, may, mayUseLocation, write, type Actor } from '../auth/actor';
import { flag } from '../db/tables';
import { conflict, forbidden, found } from '../refusal';
import { loadShifts, toShiftSummary, type ShiftRow } from './access';
import { allocationsOf, reserveStock } from './allocations';

interface ShiftRequest {
  id?: string;
  registerId: string;
  openingFloat: number;
}

async function createShift(actor: Actor, request: Required<ShiftRequest>): Promise<ShiftRow> {
  const { db, tenantId, user } = actor;
  const register = found(
    await db
      .selectFrom('registers')
      .selectAll()
      .where('id', '=', request.registerId)
      .where('tenantId', '=', tenantId)
      .executeTakeFirst(),
    'register',
  );
  if (!mayUseLocation(actor, register.locationId)) throw forbidden();

  const last = await db
    .selectFrom('shifts')
    .select(['number', 'status', 'cashierName'])
    .where('registerId', '=', register.id)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last && last.status !== 'closed') {
    throw conflict(
      'register_busy',
      `${register.name} has a live shift of ${last.cashierName}'s. It must be closed first.`,
    );
  }

  const now = actor.now();
  const number = (last?.number ?? 0) + 1;
  const offline = actor.membership.tenant.offlineSellingEnabled && register.offlineEnabled === 1;
  const shift: ShiftRow = {
    id: request.id,
    tenantId,
    registerId: register.id,
    registerName: register.name,
    locationId: register.locationId,
    number,
    code: `R${register.number}-${number}`,
    cashierId: user.id,
    cashierName: user.displayName,
    deviceId: actor.session.deviceId,
    status: 'prepared',
    preparedAt: toIso(now),
    offlineExpiresAt: addHours(now, OFFLINE_HOURS).toISOString(),
    openingFloat: request.openingFloat,
    offlineAllowed: flag(offline),
    discountsAllowed: flag(may(actor, 'pos.discount')),
    allocationsRequired: flag(offline && register.allocationsRequired === 1),
    maxSaleAmount: register.maxSaleAmount,
    maxOfflineTotal: register.maxOfflineTotal,
    offlineTotal: 0,
    lastSyncAt: toIso(now),
    unsyncedCount: 0,
    closedAt: null,
    countedCash: null,
    expectedAtClose: null,
    forcedBy: null,
    forcedReason: null,
  };
  await db.insertInto('shifts').values(shift).execute();
  if (shift.allocationsRequired) await reserveStock(actor, shift);
  return shift;
}

/** The shift keeps its own copy of the terms, so later changes never judge its sales. */
export function prepareShift(actor: Actor, request: ShiftRequest): Promise<Shift> {
  demand(actor, 'pos.sell');
  return write(actor, async (inside) => {
    const id = request.id ?? inside.newId();
    const shift =
      (await loadShifts(inside, [id])).get(id) ?? (await createShift(inside, { ...request, id }));
    const repeat =
      shift.cashierId === inside.user.id &&
      shift.deviceId === inside.session.deviceId &&
      shift.registerId === request.registerId;
    if (!repeat) throw conflict('id_reused', 'That id belongs to another shift.');
    return { ...toShiftSummary(shift), allocations: await allocationsOf(inside, id) };
  });
}
