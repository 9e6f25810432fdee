import type { Status } from '@/components/feedback/Notice';
import type { Sale } from '@companion/core';
import type { SaleRecord } from '@companion/till';

export function saleStatus({ status, paybacks, flags, resolution }: Sale): Status {
  const kind = paybacks.at(-1)?.kind;
  if (kind)
    return {
      tone: 'quiet',
      label: { refund: 'Refunded', void: 'Voided', return: 'Money returned' }[kind],
    };
  if (status === 'cancelled') return { tone: 'quiet', label: 'Cancelled' };
  if (status === 'rejected') return { tone: 'bad', label: 'Rejected' };
  return flags.length > 0 && !resolution
    ? { tone: 'waiting', label: 'Flagged' }
    : { tone: 'good', label: 'Synced' };
}

export function recordStatus({ state, upload, resolution }: SaleRecord): Status {
  if (upload === 'failed') return { tone: 'bad', label: 'Failed' };
  if (upload !== 'done') return { tone: 'waiting', label: 'Pending' };
  if (resolution?.outcome === 'returned') return { tone: 'quiet', label: 'Money returned' };
  return state === 'rejected'
    ? { tone: 'bad', label: 'Rejected' }
    : { tone: 'good', label: 'Synced' };
}
