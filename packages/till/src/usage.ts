import { addTo, stockUnits, toMilli, type OfflineUsage, type Shift } from '@companion/core';

import { hasReceipt, type SaleRecord } from './records';

export const WARN_AT_SHARE_LEFT = 0.2;

/** What a shift has used of its limits and receipt numbers. It is derived, never stored. */
export class ShiftUsage implements OfflineUsage {
  offlineTotal = 0;
  lastSequence = 0;
  /** Products with little of their allocation left. */
  readonly runningLow = new Set<string>();
  private readonly spent = new Set<string>();
  private readonly allocated: Map<string, number>;
  private readonly used = new Map<string, number>();

  constructor(readonly terms?: Shift) {
    this.allocated = new Map(
      terms?.allocations.map(({ productId, qty }) => [productId, toMilli(qty)]),
    );
  }

  allocationLeft(productId: string): number {
    return (this.allocated.get(productId) ?? 0) - (this.used.get(productId) ?? 0);
  }

  /** Each sale spends once, when it gains its receipt. Nothing gives a limit back. */
  note(record: SaleRecord): void {
    const { id, sale } = record;
    if (sale.shiftId !== this.terms?.id) return;
    this.lastSequence = Math.max(this.lastSequence, sale.sequence);
    if (!hasReceipt(record) || this.spent.has(id)) return;
    this.spent.add(id);
    if (sale.createdOffline) this.offlineTotal += sale.total;
    if (!this.terms.allocationsRequired) return;
    for (const [productId, milli] of stockUnits(sale.lines)) {
      addTo(this.used, productId, milli);
      const allocated = this.allocated.get(productId);
      if (allocated && this.allocationLeft(productId) <= allocated * WARN_AT_SHARE_LEFT)
        this.runningLow.add(productId);
    }
  }
}
