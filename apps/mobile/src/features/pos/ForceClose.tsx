import { can, field, shiftsApi, type ShiftSummary } from '@companion/core';
import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { Field } from '@/components/form/Field';
import { useDraftForm } from '@/components/form/use-draft-form';
import { apiFor } from '@/providers/connection';
import { useWorkspace } from '@/providers/workspace';

const schema = z.object({ reason: field.requiredText(300, 'Give a reason.') });

/** Frees a register whose shift is on a device that is lost or broken. */
export function ForceClose({ shift, closed }: { shift: ShiftSummary; closed: () => unknown }) {
  const { membership } = useWorkspace();
  const { control, submit, restoreOffer } = useDraftForm(`force-${shift.id}`, schema, {
    reason: '',
  });
  const { mutateAsync, error, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: ({ reason }: { reason: string }) =>
      apiFor(membership).call(shiftsApi.close, {
        params: { id: shift.id },
        body: { force: true, reason },
      }),
    onSuccess: closed,
  });
  const held = `${shift.cashierName} has a shift on ${shift.registerName} on another device.`;
  if (shift.cashierId !== membership.userId && !can(membership, 'pos.manage')) {
    return <Notice tone="waiting">{`${held} They or a manager must close it first.`}</Notice>;
  }
  return (
    <>
      <Notice tone="waiting">{`${held} Close it there if you can. If it is forced closed, sales that arrive later still join it.`}</Notice>
      {restoreOffer}
      <Field
        control={control}
        name="reason"
        label="Why must it be forced closed?"
        autoCapitalize="sentences"
      />
      <Notice>{error?.message}</Notice>
      <Button
        outlined
        label="Force it closed"
        busy={isPending}
        onPress={() => submit((values) => mutateAsync(values).then(Boolean, () => false))}
      />
    </>
  );
}
