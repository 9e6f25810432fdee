import { cashTaken, receiptSlip } from '@companion/core';

import { Amount } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Notice, Pill } from '@/components/feedback/Notice';
import { Page } from '@/components/layout/Page';
import { SlipActions, SlipView, type MakeSlip } from '@/features/receipts';
import { useWorkspace } from '@/providers/workspace';

import type { Shown } from '@companion/till';

export function Receipt({ record, printed = false, recovered }: Shown) {
  const { till, membership } = useWorkspace();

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
      <Notice tone="waiting">
        {recovered &&
          'The app closed as this sale was saved. It is recorded: do not ring it again.'}
      </Notice>
      <Button label="New sale" onPress={() => till.selling.dismissReceipt()} />
      <SlipActions
        make={make}
        openDrawer={!printed && cashTaken(record.sale) > 0}
        onPrinted={() => till.selling.notePrinted()}
      />
      <SlipView make={make} />
    </Page>
  );
}
