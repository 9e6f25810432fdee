import { checkOfflineSale, type Refusal, type SaleLine } from '@companion/core';

import { WARN_AT_SHARE_LEFT } from './usage';

import type { Parts } from './parts';

/** Why these lines may not be sold offline now. With no lines, why nothing may be. */
export function offlineRefusal(
  { ledger, clock }: Parts,
  lines: readonly SaleLine[],
): Refusal | undefined {
  const { shift, usage } = ledger;
  if (!shift?.terms) return { code: 'no_shift' };
  if (shift.offlineStopped) return { code: 'offline_disabled' };
  const { setBack, highWater } = clock.read();
  if (setBack && shift.terms.offlineAllowed) return { code: 'clock_set_back' };
  return checkOfflineSale(shift.terms, usage, lines, highWater);
}

const WARN_BEFORE_MS = 2 * 3_600_000;

/** What the banner says of the shift's offline authorization. */
export interface Standing {
  /** Why nothing can be sold offline. */
  blocked?: Refusal;
  msLeft: number;
  /** Null where the shift has no offline total. */
  amountLeft: number | null;
  runningOut: boolean;
  /** How many products are near the end of their allocation. */
  lowAllocations: number;
}

export function standingOf(parts: Parts): Standing {
  const { terms, offlineTotal, runningLow } = parts.ledger.usage;
  const msLeft = terms ? Date.parse(terms.offlineExpiresAt) - parts.clock.read().highWater : 0;
  const limit = terms?.maxOfflineTotal ?? null;
  const left = (limit ?? Infinity) - offlineTotal;
  return {
    blocked: offlineRefusal(parts, []),
    msLeft,
    lowAllocations: runningLow.size,
    amountLeft: limit === null ? null : Math.max(0, left),
    runningOut: msLeft <= WARN_BEFORE_MS || (limit !== null && left <= limit * WARN_AT_SHARE_LEFT),
  };
}
