import {
  formatDay,
  invoiceStatusLabel,
  isOverdue,
  type InvoiceStatus,
  type ListedInvoice,
} from '@companion/core';

import { AmountLine } from '@/components/Amount';
import { ItemCard } from '@/components/layout/ItemCard';
import { useToday } from '@/providers/workspace';

import type { Status } from '@/components/feedback/Notice';
import type { Tone } from '@/theme';

const TONES: Record<InvoiceStatus, Tone> = {
  draft: 'quiet',
  issued: 'action',
  partially_paid: 'waiting',
  paid: 'good',
  void: 'quiet',
};

/** Overdue is worked out here, so that it is right for an invoice that was fetched days ago. */
export const invoiceStatus = (invoice: ListedInvoice, today: string): Status => ({
  tone: isOverdue(invoice, today) ? 'bad' : TONES[invoice.status],
  label: invoiceStatusLabel(invoice, today),
});

interface Props {
  invoice: ListedInvoice;
  /** In place of the invoice's own. */
  status?: Status;
  selected?: boolean;
  onPress: () => void;
}

export function InvoiceCard({ invoice, status, ...card }: Props) {
  const today = useToday();
  const { customerName, number, dueDate, total, balance } = invoice;
  return (
    <ItemCard
      {...card}
      title={customerName}
      subtitle={`${number ?? 'Not issued'}\nDue ${formatDay(dueDate)}`}
      amount={total}
      status={status ?? invoiceStatus(invoice, today)}
    >
      {balance > 0 && balance < total && <AmountLine label="Still owed" value={balance} />}
    </ItemCard>
  );
}
