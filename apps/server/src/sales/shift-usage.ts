import { stockUnits, type OfflineTerms, type OfflineUsage, type RungSale } from '@companion/core';

import { insertRows, selectIn } from '../db/bulk';
import { prepared } from '../db/prepared';
import { shiftUpdate, toShiftSummary, type ShiftRow } from '../shifts/access';
import { allocationRows } from '../shifts/allocations';
import { nowIso } from '../site';

import type { Actor } from '../auth/actor';

export interface ShiftUsage extends OfflineUsage {
  shift: ShiftRow;
  terms: OfflineTerms;
  /** Only accepted offline sales are spent, so the order of arrival cannot reject an honest one. */
  spend(sale: RungSale): void;
  save(): Promise<void>;
}

const allocationsFor = prepared((db, tenantId: string, shiftId: string, ...productIds: string[]) =>
  allocationRows({ db, tenantId }, shiftId).selectAll().where('productId', 'in', productIds),
);

const noteSync = prepared(
  (
    db,
    tenantId: string,
    id: string,
    status: ShiftRow['status'],
    offlineTotal: number,
    at: string,
  ) => shiftUpdate({ db, tenantId }, id, { status, offlineTotal, lastSyncAt: at }),
);

export async function loadUsage(
  actor: Actor,
  shift: ShiftRow,
  productIds: Iterable<string>,
): Promise<ShiftUsage> {
  const rows = await selectIn(shift.allocationsRequired ? productIds : [], (ids) =>
    allocationsFor(actor, actor.tenantId, shift.id, ...ids),
  );
  const allocations = new Map(rows.map((row) => [row.productId, row]));

  const usage: ShiftUsage = {
    shift,
    terms: toShiftSummary(shift),
    offlineTotal: shift.offlineTotal,
    allocationLeft(productId) {
      const allocation = allocations.get(productId);
      return allocation ? allocation.milli - allocation.usedMilli : 0;
    },
    spend(sale) {
      usage.offlineTotal += sale.total;
      for (const [productId, milli] of rows.length > 0 ? stockUnits(sale.lines) : []) {
        const allocation = allocations.get(productId);
        if (allocation) allocation.usedMilli += milli;
      }
    },
    async save() {
      const status = shift.status === 'prepared' ? 'open' : shift.status;
      await noteSync(
        actor,
        actor.tenantId,
        shift.id,
        status,
        usage.offlineTotal,
        nowIso(actor),
      ).execute();
      await insertRows(actor, 'allocations', rows, {
        on: ['tenantId', 'shiftId', 'productId'],
        update: ['usedMilli'],
      });
    },
  };
  return usage;
}
