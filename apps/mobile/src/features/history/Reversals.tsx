import { NO_PERMISSION, salesApi, type Sale } from '@companion/core';
import { useState } from 'react';

import { AmountLine } from '@/components/Amount';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { needsConnection, RequestSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';
import { useLiveShifts } from '@/features/shifts';
import { useCan } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';

import { NO_DRAWER } from './PaidBackBy';
import { refundable, RefundSheet } from './RefundSheet';

function VoidSheet({ sale, onClose }: { sale: Sale; onClose: () => void }) {
  return (
    <RequestSheet
      title={`Void ${sale.receiptNumber}`}
      action="Void the sale"
      done="The sale is voided."
      name={`void-${sale.id}`}
      schema={salesApi.void.body}
      defaults={{ reason: '' }}
      route={salesApi.void}
      toInput={(body) => ({ params: { id: sale.id }, body })}
      onClose={onClose}
    >
      {({ control }) => (
        <>
          <Text colour="secondary">
            The whole sale is reversed and its goods go back in stock. Return each payment the way
            it came, from the sale&apos;s own shift.
          </Text>
          <AmountLine size="strong" label="Sale" value={sale.total} />
          <Field control={control} name="reason" label="Reason" autoCapitalize="sentences" />
        </>
      )}
    </RequestSheet>
  );
}

/** Refund and Void, each disabled with its reason. `sale` is the server's copy, once there is one. */
export function Reversals({ sale }: { sale?: Sale }) {
  const online = useOnline();
  const { paying: shifts, isClosed } = useLiveShifts();
  const [mayRefund, mayVoid] = [useCan('pos.refund'), useCan('pos.void')];
  const [sheet, setSheet] = useState<'refund' | 'void'>();
  const close = (): void => setSheet(undefined);

  function obstacle(action: string, allowed: boolean): string | false {
    if (!online) return needsConnection(action);
    if (!allowed) return `${NO_PERMISSION}.`;
    if (sale?.status !== 'synced') return 'The server must have accepted the sale first.';
    return refundable(sale).every((qty) => qty === '0') && 'All of it has been paid back.';
  }
  return (
    <>
      <Button
        look="outlined"
        label="Refund"
        reason={obstacle('A refund', mayRefund) || (shifts.length === 0 && NO_DRAWER)}
        onPress={() => setSheet('refund')}
      />
      <Button
        look="danger"
        label="Void"
        reason={
          obstacle('Voiding', mayVoid) ||
          (!!sale && isClosed(sale.shiftId) && 'Its shift is closed. Refund it instead.') ||
          (!!sale?.paybacks.length && 'It is partly refunded.')
        }
        onPress={() => setSheet('void')}
      />
      {sale && sheet === 'refund' && <RefundSheet sale={sale} shifts={shifts} onClose={close} />}
      {sale && sheet === 'void' && <VoidSheet sale={sale} onClose={close} />}
    </>
  );
}
