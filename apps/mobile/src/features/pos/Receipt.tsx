import { cashTaken, receiptSlip } from '@companion/core';
import { useState } from 'react';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Pill } from '@/components/feedback/Notice';
import { Page } from '@/components/layout/Page';
import { SlipActions, SlipView, type MakeSlip } from '@/features/receipts';
import { useWorkspace } from '@/providers/workspace';

import type { SaleRecord } from '@companion/till';

export function Receipt({ record }: { record: SaleRecord }) {
  const { till, membership } = useWorkspace();
  const [printed, setPrinted] = useState(false);
  const make: MakeSlip = (show) => receiptSlip(record, membership.tenant, { copy: printed, show });
  return (
    <Page
      title="Change due"
      aside={
        <Pill
          tone="good"
          label={record.state === 'synced' ? 'Sale synced' : 'Saved on this device'}
        />
      }
    >
      <Amount size="figure" value={record.sale.change} style={{ marginTop: -12 }} />
      <Button label="New sale" onPress={() => till.selling.dismissReceipt()} />
      <SlipActions
        make={make}
        openDrawer={!printed && cashTaken(record.sale) > 0}
        onPrinted={() => setPrinted(true)}
      />
      <SlipView make={make} />
    </Page>
  );
}
