import { businessDay, formatMoment, plural, sentenceCase } from '@companion/core';
import { hasReceipt, type SaleRecord, type Till } from '@companion/till';
import { useEffect, useState } from 'react';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice, Pill } from '@/components/feedback/Notice';
import { DateField } from '@/components/form/DateField';
import { Card, Row } from '@/components/layout/Card';
import { ListDetail } from '@/components/layout/ListDetail';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { Receipt } from '@/features/pos';
import { useTill, useWorkspace } from '@/providers/workspace';

const SHOWN = 50;
const TONES = {
  failed: 'bad',
  rejected: 'bad',
  unconfirmed: 'waiting',
  pending: 'waiting',
  synced: 'good',
} as const;

function statusOf({ state, upload }: SaleRecord): keyof typeof TONES {
  if (upload === 'pending' || upload === 'failed') return upload;
  return state === 'rejected' || state === 'unconfirmed' ? state : 'synced';
}

/** What needs attention comes first, then the newest. */
function listed({ ledger }: Till): SaleRecord[] {
  const newest = [...ledger.sales.values()].reverse();
  return Object.keys(TONES).flatMap((status) =>
    newest.filter((record) => statusOf(record) === status),
  );
}

function SyncList({ chosen, choose }: { chosen?: string; choose: (id: string) => void }) {
  const { till, membership } = useWorkspace();
  const unsynced = useTill(({ ledger }) => ledger.queued.size);
  const damaged = useTill(({ ledger }) => ledger.damaged.size);
  const [all, setRecords] = useState(() => listed(till));
  const [shown, setShown] = useState(SHOWN);
  const [day, setDay] = useState('');
  const { timeZone } = membership.tenant;
  const records = day
    ? all.filter(({ sale }) => businessDay(sale.createdAt, timeZone) === day)
    : all;
  useEffect(() => till.subscribe(() => setRecords(listed(till))), [till]);

  return (
    <Page title="Sync centre">
      {unsynced > 0 && (
        <Notice tone="waiting">{`${plural(unsynced, 'item')} on this device only. Losing the device or removing the app before upload destroys unsynced work.`}</Notice>
      )}
      {damaged > 0 && (
        <Notice>{`${plural(damaged, 'record')} on this device could not be read. Nothing was deleted.`}</Notice>
      )}
      {unsynced > 0 && <Button label="Retry all" onPress={() => till.sync.run()} />}
      {all.length > 0 && <DateField label="Show one day" value={day} onChange={setDay} />}
      {!!day && <Button outlined label="Show all days" onPress={() => setDay('')} />}
      {records.length === 0 && (
        <Empty
          icon="cloud-done-outline"
          message={day ? 'Nothing was sold that day.' : 'Nothing to sync yet – make a sale.'}
        />
      )}
      {records.slice(0, shown).map((record) => (
        <Card key={record.id} selected={record.id === chosen} onPress={() => choose(record.id)}>
          <Row>
            <Text size="strong">
              {record.state === 'cancelled' || record.state === 'refused'
                ? sentenceCase(record.state)
                : 'Sale'}{' '}
              {record.receiptNumber}
            </Text>
            <Amount value={record.sale.total} />
          </Row>
          <Row>
            <Text size="small" colour="quiet">
              {formatMoment(record.sale.createdAt, timeZone)}
            </Text>
            <Pill tone={TONES[statusOf(record)]}>{sentenceCase(statusOf(record))}</Pill>
          </Row>
          <Notice>{record.reason?.message ?? record.lastError}</Notice>
        </Card>
      ))}
      {records.length > shown && (
        <Button outlined label="Show more" onPress={() => setShown(shown + SHOWN)} />
      )}
    </Page>
  );
}

function SyncDetail({ id }: { id: string }) {
  const record = useTill(({ ledger }) => ledger.sales.get(id));
  if (!record || !hasReceipt(record))
    return <Empty icon="receipt-outline" message="This sale has no receipt." />;
  return (
    <Page title="Receipt (copy)">
      <Receipt record={record} />
    </Page>
  );
}

export function SyncScreen() {
  return (
    <ListDetail
      hint="Choose a sale to see its receipt."
      list={(chosen, choose) => <SyncList chosen={chosen} choose={choose} />}
      detail={(id) => <SyncDetail id={id} />}
    />
  );
}
