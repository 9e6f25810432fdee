import { approvalsApi, APPROVERS, invoicesApi, plural, salesApi } from '@companion/core';

import { open } from '@/navigation/open';
import { useRead, type Read } from '@/providers/reads';
import { useCan, useTill } from '@/providers/workspace';

import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export interface Figure {
  title: string;
  icon: IconName;
  /** Absent until it has been fetched. */
  value?: ({ amount: number } | { count: number }) & { note: string; tone?: Tone };
  onPress: () => void;
}

/** The figures that this membership may see, the main one first, and the reads behind them. */
export function useFigures(): { figures: Figure[]; reads: Read<unknown>[] } {
  const bills = useCan('invoice.view');
  const sells = useCan('pos.sell', 'pos.manage');
  const approves = useCan(...APPROVERS);
  const owed = useRead(invoicesApi.receivables, {}, { enabled: bills });
  const takings = useRead(salesApi.takings, {}, { enabled: sells });
  const approvals = useRead(approvalsApi.count, {}, { enabled: approves });
  const unsynced = useTill(({ ledger }) => ledger.unsynced.size);

  const figures: (Figure | false)[] = [
    bills && {
      title: 'Outstanding',
      icon: 'document-text-outline',
      value: owed.value && {
        amount: owed.value.outstanding.total,
        note: `${plural(owed.value.outstanding.count, 'invoice')} awaiting payment`,
      },
      onPress: () => open('sales', { show: 'issued' }),
    },
    bills && {
      title: 'Overdue',
      icon: 'alarm-outline',
      value: owed.value && {
        amount: owed.value.overdue.total,
        note: plural(owed.value.overdue.count, 'invoice'),
        tone: owed.value.overdue.count > 0 ? 'bad' : undefined,
      },
      onPress: () => open('sales', { show: 'overdue' }),
    },
    sells && {
      title: "Today's takings",
      icon: 'cash-outline',
      value: takings.value && {
        amount: takings.value.total,
        note: `${plural(takings.value.saleCount, 'sale')}${takings.value.scope === 'own' ? ' on your shifts' : ''}`,
      },
      onPress: () => open('history'),
    },
    approves && {
      title: 'Approvals',
      icon: 'checkmark-done-outline',
      value: approvals.value && { count: approvals.value.pending, note: 'Pending' },
      onPress: () => open('approvals'),
    },
    {
      title: 'Unsynced',
      icon: 'sync-outline',
      value:
        unsynced > 0
          ? { count: unsynced, note: 'Only on this device', tone: 'waiting' }
          : { count: 0, note: 'Nothing to upload' },
      onPress: () => open('sync'),
    },
  ];
  return {
    figures: figures.filter((figure) => !!figure),
    reads: [bills && owed, sells && takings, approves && approvals].filter((read) => !!read),
  };
}
