import { formatMoment, plural, sentenceCase } from '@companion/core';
import { useEffect, useState } from 'react';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice, Pill } from '@/components/feedback/Notice';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';

import type { SaleRecord, Till } from '@companion/till';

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

export function SyncScreen() {
  const { till, membership } = useWorkspace();
  const unsynced = useTill(({ ledger }) => ledger.queued.size);
  const damaged = useTill(({ ledger }) => ledger.damaged.size);
  const [records, setRecords] = useState(() => listed(till));
  const [shown, setShown] = useState(SHOWN);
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
      {records.length === 0 && (
        <Empty icon="cloud-done-outline" message="Nothing to sync yet – make a sale." />
      )}
      {records.slice(0, shown).map((record) => (
        <Card key={record.id}>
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
              {formatMoment(record.sale.createdAt, membership.tenant.timeZone)}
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
