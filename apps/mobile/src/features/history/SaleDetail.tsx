import {
  FLAG_MESSAGES,
  formatMoment,
  receiptSlip,
  salesApi,
  sentenceCase,
  type ReceiptFacts,
  type Resolution,
  type Sale,
} from '@companion/core';
import { hasReceipt } from '@companion/till';
import { useQuery } from '@tanstack/react-query';

import { Waiting } from '@/components/feedback/Loaded';
import { Notice, Pill } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/layout/ItemCard';
import { Page } from '@/components/layout/Page';
import { SlipActions, SlipView, type MakeSlip } from '@/features/receipts';
import { useRead } from '@/providers/reads';
import { useWorkspace } from '@/providers/workspace';

import { Reversals } from './Reversals';
import { ReviewActions } from './ReviewActions';
import { recordStatus, saleStatus } from './status';

const OUTCOMES = { accepted: 'Accepted', returned: 'Money returned', noted: 'Reviewed' };

export function Resolved({ resolution }: { resolution?: Resolution }) {
  const { timeZone } = useWorkspace().membership.tenant;
  if (!resolution) return null;
  const { outcome, by, at, note } = resolution;
  return (
    <Notice tone="quiet">{`${OUTCOMES[outcome]} by ${by}, ${formatMoment(at, timeZone)}: ${note}`}</Notice>
  );
}

function Paybacks({ sale }: { sale: Sale }) {
  const { timeZone } = useWorkspace().membership.tenant;
  return sale.paybacks.map(({ id, kind, amount, reason, by, createdAt }) => (
    <ItemCard
      key={id}
      title={`${sentenceCase(kind)}: ${reason}`}
      subtitle={`${by} · ${formatMoment(createdAt, timeZone)}`}
      amount={-amount}
    />
  ));
}

/** The device's copy shows offline; the server's adds refunds, flags and the review. */
export function SaleDetail({ id }: { id: string }) {
  const { till, membership } = useWorkspace();
  const { data: record, isPending } = useQuery({
    queryKey: ['record', id],
    async queryFn() {
      const found = await till.ledger.find(id);
      return found?.kind === 'sale' && hasReceipt(found) ? found : null;
    },
  });
  const unsent = record?.state === 'completed_local';
  const read = useRead(salesApi.get, { params: { id } }, { enabled: !isPending && !unsent });
  const sale = read.value;
  const facts: ReceiptFacts | null | undefined = sale
    ? { ...sale, sale, customerName: sale.invoice?.customerName }
    : record;
  const status = sale ? saleStatus(sale) : record && recordStatus(record);
  if (!facts || !status) {
    return (
      <Page title="Sale">
        <Waiting read={read} />
      </Page>
    );
  }

  const { reason, resolution } = sale ?? record ?? {};
  const make: MakeSlip = (show) => receiptSlip(facts, membership.tenant, { copy: true, show });
  return (
    <Page title={`Sale ${facts.receiptNumber}`} aside={<Pill {...status} />}>
      <Notice>{reason && `Rejected: ${reason.message}`}</Notice>
      <Notice tone="waiting">{sale?.flags.map((flag) => FLAG_MESSAGES[flag]).join('\n')}</Notice>
      <Resolved resolution={resolution} />
      {sale && <ReviewActions sale={sale} />}
      <SlipView make={make} />
      {sale && <Paybacks sale={sale} />}
      <SlipActions make={make} />
      <Reversals sale={sale} />
    </Page>
  );
}
