import {
  checkLeave,
  countWorkingDays,
  formatDays,
  leaveApi,
  leaveDetails,
  plural,
  type LeaveBalance,
  type LeaveDetails,
  type LeaveRequest,
} from '@companion/core';
import { useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Notice } from '@/components/feedback/Notice';
import { ChoiceField, DateField, Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { useToday, useWorkspace } from '@/providers/workspace';

import type { DraftForm } from '@/components/form/use-draft-form';
import type { z } from 'zod';

const availableOf = (balances: LeaveBalance[], type: string): string =>
  balances.find((balance) => balance.type === type)?.available ?? '0';

interface FieldsProps {
  form: DraftForm<z.input<typeof leaveDetails>, LeaveDetails>;
  balances: LeaveBalance[];
}

function Fields({ form: { control, trigger, getValues, setValue }, balances }: FieldsProps) {
  const { workingDays } = useWorkspace().membership.tenant;
  const [type, start, end] = useWatch({ control, name: ['type', 'start', 'end'] });
  const { isSubmitted } = useFormState({ control });
  // Otherwise the last day's picker would open before the first day.
  useEffect(() => {
    if (start > getValues('end')) setValue('end', start, { shouldDirty: true });
  }, [start, getValues, setValue]);
  // The three are judged together, so a change to one can mend the error beside another.
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [type, start, end, isSubmitted, trigger]);
  const days = countWorkingDays({ start, end }, workingDays) || 0;
  const available = availableOf(balances, type);
  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        options={balances.map((balance) => balance.type)}
      />
      <DateField control={control} name="start" label="First day" />
      <DateField control={control} name="end" label="Last day" />
      <Notice tone={days === 0 || days > Number(available) ? 'waiting' : 'action'}>
        {`${plural(days, 'working day')} · ${formatDays(available)} available`}
      </Notice>
      <Field control={control} name="reason" label="Reason (optional)" multiline />
    </>
  );
}

interface Props {
  balances: LeaveBalance[];
  /** Those that are loaded. The server checks for an overlap with the rest. */
  requests: LeaveRequest[];
  onClose: () => void;
}

export function RequestLeave({ balances, requests, onClose }: Props) {
  const { workingDays } = useWorkspace().membership.tenant;
  const today = useToday();
  const booked = requests.filter(({ status }) => status === 'pending' || status === 'approved');
  const schema = leaveDetails.transform((request, context) => {
    const available = availableOf(balances, request.type);
    const days = checkLeave(request, { workingDays, available, booked });
    if (!days.ok)
      context.addIssue({
        code: 'custom',
        path: [days.problem.field],
        message: days.problem.message,
      });
    return request;
  });
  return (
    <RequestSheet
      title="Request leave"
      action="Send request"
      done="Your request is sent."
      name="leave"
      schema={schema}
      defaults={{ type: balances[0]?.type ?? 'annual', start: today, end: today, reason: '' }}
      route={leaveApi.request}
      toInput={(body) => ({ body })}
      onClose={onClose}
    >
      {(form) => <Fields form={form} balances={balances} />}
    </RequestSheet>
  );
}
