import { salesApi, type Sale } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';
import { useLiveShifts } from '@/features/shifts';
import { useCan } from '@/providers/workspace';

import { firstDrawer, NO_DRAWER, PAID_BACK_FIELDS, PaidBackBy, paidBackBy } from './PaidBackBy';

const noted = salesApi.reviewStray.body;

const WORDS = {
  accepted: {
    label: 'Accept the sale',
    effect: 'It becomes an ordinary sale, and its stock moves as of when it was made.',
  },
  noted: { label: 'Mark as reviewed', effect: 'The sale stands. Its flags stay on record.' },
};

/** A manager's ways to settle a rejected or flagged sale. Each is kept with its note, author and time. */
export function ReviewActions({ sale }: { sale: Sale }) {
  const manages = useCan('pos.manage');
  const shifts = useLiveShifts().paying;
  const [sheet, setSheet] = useState<'keep' | 'return'>();
  const rejected = sale.status === 'rejected';
  if (!manages || sale.resolution || (!rejected && sale.flags.length === 0)) return null;

  const outcome = rejected ? 'accepted' : 'noted';
  const { label, effect } = WORDS[outcome];
  const params = { id: sale.id };
  const shared = {
    route: salesApi.review,
    done: 'The review is recorded.',
    onClose: () => setSheet(undefined),
  };
  return (
    <>
      <Button label={label} onPress={() => setSheet('keep')} />
      {rejected && (
        <Button
          look="outlined"
          label="Record money returned"
          reason={shifts.length === 0 && NO_DRAWER}
          onPress={() => setSheet('return')}
        />
      )}
      {sheet === 'keep' && (
        <RequestSheet
          {...shared}
          title={label}
          action={label}
          name={`review-${sale.id}`}
          schema={noted}
          defaults={{ note: '' }}
          toInput={({ note }) => ({ params, body: { outcome, note } as const })}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">{effect}</Text>
              <Field control={control} name="note" label="Note" multiline />
            </>
          )}
        </RequestSheet>
      )}
      {sheet === 'return' && (
        <RequestSheet
          {...shared}
          title="Money returned"
          action="Record money returned"
          name={`return-${sale.id}`}
          schema={paidBackBy.safeExtend(noted.shape)}
          defaults={{ ...firstDrawer(shifts), note: '' }}
          toInput={(values) => ({ params, body: { outcome: 'returned' as const, ...values } })}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">The customer got their money back, and no stock moves.</Text>
              <Field control={control} name="note" label="Note" multiline />
              <PaidBackBy control={control} shifts={shifts} names={PAID_BACK_FIELDS} />
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}
