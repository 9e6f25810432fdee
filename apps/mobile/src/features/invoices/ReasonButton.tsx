import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { RequestSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';

import type { Endpoint, InputOf } from '@companion/core';
import type { z } from 'zod';

interface Reason {
  reason: string;
}

interface Props<E extends Endpoint> extends Omit<ButtonProps, 'onPress'> {
  name: string;
  /** Says what will follow. */
  warning: string;
  done: string;
  route: E;
  schema: z.ZodType<Reason, Partial<Reason>>;
  toInput: (body: Reason) => InputOf<E>;
}

/** Takes something back, after asking why. */
export function ReasonButton<E extends Endpoint>(props: Props<E>) {
  const { label, reason, look = 'danger', compact, warning, ...request } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...{ label, reason, look, compact }} onPress={() => setAsking(true)} />
      {asking && (
        <RequestSheet
          {...request}
          title={label}
          action={label}
          defaults={{ reason: '' }}
          onClose={() => setAsking(false)}
        >
          {({ control }) => (
            <>
              <Text colour="secondary">{warning}</Text>
              <Field control={control} name="reason" label="Reason (optional)" multiline />
            </>
          )}
        </RequestSheet>
      )}
    </>
  );
}
