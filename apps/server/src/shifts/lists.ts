import { shiftsOf, toShiftSummary } from './access';
import { atPermittedLocation, demand, may, type Actor } from '../auth/actor';
import { selectIn } from '../db/bulk';
import { mapPage, pageOf } from '../db/paging';
import { pageAtPermittedLocations } from '../stock/locations';

import type { Page, PageQuery, Register, ShiftSummary } from '@companion/core';

export async function listRegisters(actor: Actor, query: PageQuery): Promise<Page<Register>> {
  demand(actor, 'pos.sell', 'pos.manage');
  const registers = actor.db
    .selectFrom('registers')
    .innerJoin('locations', 'locations.id', 'registers.locationId')
    .selectAll('registers')
    .select('locations.name as locationName')
    .where('registers.tenantId', '=', actor.tenantId)
    .where(atPermittedLocation(actor, 'locationId'));
  const page = await pageOf(registers, { by: 'number', numeric: true, table: 'registers' }, query);
  const live = await selectIn(
    page.items.map((register) => register.id),
    (ids) =>
      actor.db
        .selectFrom('shifts')
        .selectAll()
        .where('registerId', 'in', ids)
        .where('closedAt', 'is', null),
  );
  return mapPage(page, (row) => {
    const shift = live.find(({ registerId }) => registerId === row.id);
    return {
      ...row,
      offlineEnabled: row.offlineEnabled === 1,
      allocationsRequired: row.allocationsRequired === 1,
      liveShift: shift ? toShiftSummary(shift) : null,
    };
  });
}

export async function listShifts(actor: Actor, query: PageQuery): Promise<Page<ShiftSummary>> {
  demand(actor, 'pos.sell', 'pos.manage');
  const order = { by: 'preparedAt', descending: true } as const;
  const page = may(actor, 'pos.manage')
    ? await pageAtPermittedLocations(actor, shiftsOf(actor), order, query)
    : await pageOf(shiftsOf(actor).where('cashierId', '=', actor.user.id), order, query);
  return mapPage(page, toShiftSummary);
}
