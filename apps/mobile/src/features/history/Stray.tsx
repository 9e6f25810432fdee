import { formatMoment, salesApi, type StrayRecord } from '@companion/core';
import { use, useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Card } from '@/components/layout/Card';
import { ItemCard } from '@/components/layout/ItemCard';
import { MaskContext } from '@/components/screen-context';
import { Hint, Text } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';

import { Resolved } from './SaleDetail';

/** A completed record that the server could not place, shown as it was sent. */
export function Stray({ record }: { record: StrayRecord }) {
  const { timeZone } = useWorkspace().membership.tenant;
  const { masked } = use(MaskContext);
  const [open, setOpen] = useState(false);
  const { id, reason, sentBy, receivedAt, contents, resolution } = record;
  return (
    <ItemCard
      title={`A record from ${sentBy}`}
      subtitle={`${formatMoment(receivedAt, timeZone)} · ${reason.message}`}
      status={{ tone: resolution ? 'quiet' : 'bad', label: 'Not placed' }}
    >
      <Resolved resolution={resolution} />
      {!resolution && (
        <Button compact look="outlined" label="Review" onPress={() => setOpen(true)} />
      )}
      {open && (
        <RequestSheet
          title="A record that could not be placed"
          action="Mark as reviewed"
          done="The review is recorded."
          name={`stray-${id}`}
          schema={salesApi.reviewStray.body}
          defaults={{ note: '' }}
          route={salesApi.reviewStray}
          toInput={(body) => ({ params: { id }, body })}
          onClose={() => setOpen(false)}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">
                Money may have been taken for it, but it is in no report. Amounts below are in minor
                units, such as cents.
              </Text>
              <Field control={control} name="note" label="What was done about it" multiline />
              <Card>
                <Hint selectable>
                  {masked ? 'Show amounts to read it.' : contents.slice(0, 5000)}
                </Hint>
              </Card>
            </>
          )}
        </RequestSheet>
      )}
    </ItemCard>
  );
}
