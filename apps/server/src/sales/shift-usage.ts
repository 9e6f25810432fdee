import { stockUnits, type OfflineTerms, type OfflineUsage, type RungSale } from '@companion/core';

import { insertRows, selectIn } from '../db/bulk';
import { toShiftSummary, updateShift, type ShiftRow } from '../shifts/access';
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

export async function loadUsage(
  actor: Actor,
  shift: ShiftRow,
  productIds: Iterable<string>,
): Promise<ShiftUsage> {
  const rows = await selectIn(shift.allocationsRequired ? productIds : [], (ids) =>
    allocationRows(actor, shift.id).selectAll().where('productId', 'in', ids),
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
      await updateShift(actor, shift.id, {
        status: shift.status === 'prepared' ? 'open' : shift.status,
        offlineTotal: usage.offlineTotal,
        lastSyncAt: nowIso(actor),
      });
      await insertRows(actor, 'allocations', rows, {
        on: ['tenantId', 'shiftId', 'productId'],
        update: ['usedMilli'],
      });
    },
  };
  return usage;
}
