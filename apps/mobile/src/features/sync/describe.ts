import { sentenceCase } from '@companion/core';
import { factsOf, hasReceipt, type SyncItem } from '@companion/till';

import type { Tone } from '@/theme';

/** In the order that they are listed: what needs attention comes first. */
export const TONES = {
  failed: 'bad',
  rejected: 'bad',
  unconfirmed: 'waiting',
  pending: 'waiting',
  draft: 'quiet',
  returned: 'quiet',
  synced: 'good',
} as const satisfies Record<string, Tone>;
export type SyncState = keyof typeof TONES;

export function stateOf(item: SyncItem): SyncState {
  if (item.upload === 'pending' || item.upload === 'failed') return item.upload;
  if (item.upload === 'none') return item.kind === 'work' ? 'draft' : 'unconfirmed';
  if (item.kind === 'work' || item.state !== 'rejected') return 'synced';
  if (!item.resolution) return 'rejected';
  return item.resolution.outcome === 'returned' ? 'returned' : 'synced';
}

export function describe(item: SyncItem): { title: string; amount?: number; createdAt: string } {
  if (item.kind === 'work') return item;
  const { createdAt } = factsOf(item);
  if (item.kind === 'cash') {
    const { direction, reason, amount } = item.movement;
    return { title: `Cash ${direction}: ${reason}`, amount, createdAt };
  }
  const what = hasReceipt(item) || item.upload === 'none' ? 'sale' : `${item.state} sale`;
  return {
    title: `${sentenceCase(what)} ${item.receiptNumber}`,
    amount: item.sale.total,
    createdAt,
  };
}
