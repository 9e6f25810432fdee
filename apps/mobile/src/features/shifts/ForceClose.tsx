import { field, shiftsApi, type ShiftSummary } from '@companion/core';
import { useState } from 'react';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';
import { useCan, useWorkspace } from '@/providers/workspace';

const schema = z.object({ reason: field.requiredText(300, 'Give a reason.') });

/** Frees a register whose shift is on a device that is lost or broken. */
export function ForceClose({ shift: { id, cashierId, code } }: { shift: ShiftSummary }) {
  const { membership, till } = useWorkspace();
  const allowed = useCan('pos.manage') || cashierId === membership.userId;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="danger"
        label="Force it closed"
        reason={!allowed && 'Its cashier or a manager must close it.'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <RequestSheet
          title={`Force shift ${code} closed`}
          action="Force it closed"
          done="The shift is closed."
          name={`force-${id}`}
          schema={schema}
          defaults={{ reason: '' }}
          route={shiftsApi.close}
          toInput={({ reason }) => ({ params: { id }, body: { force: true as const, reason } })}
          onDone={() => void till.sync.run(false)}
          onClose={() => setOpen(false)}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">
                Close it on its own device if you can. Forced, it has no cash count, and its report
                says so. Records that arrive later still join it.
              </Text>
              <Field control={control} name="reason" label="Reason" autoCapitalize="sentences" />
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}
