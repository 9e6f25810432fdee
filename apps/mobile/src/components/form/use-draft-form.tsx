import { readStored } from '@companion/till';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { scopeOf } from '@/providers/connection';
import { useWorkspace } from '@/providers/workspace';
import { openValues } from '@/storage/values';

import { Button } from '../Button';
import { Card, Row } from '../layout/Card';
import { Text } from '../Text';

const SAVE_EVERY_MS = 2000;
const draft = z.object({
  v: z.literal(1),
  values: z.record(z.string(), z.string()),
  savedAt: z.number(),
});

type Typed = Record<string, string>;

/** A validated form of typed fields whose draft is saved, offered on reopening, and cleared on submit. */
export function useDraftForm<Output>(
  formKey: string,
  schema: z.ZodType<Output, Typed>,
  defaultValues: Typed,
) {
  const { membership } = useWorkspace();
  const [drafts] = useState(() => openValues(`${scopeOf(membership)}.drafts`));
  const [offered, setOffered] = useState(
    () => readStored(draft, drafts.getString(formKey))?.values,
  );
  const { control, handleSubmit, reset, subscribe } = useForm<Typed, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const unsaved = useRef<Typed>(undefined);

  useEffect(() => {
    function save(): void {
      if (unsaved.current)
        drafts.set(formKey, JSON.stringify({ v: 1, values: unsaved.current, savedAt: Date.now() }));
      unsaved.current = undefined;
    }
    const timer = setInterval(save, SAVE_EVERY_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => void (unsaved.current = values),
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      save();
    };
  }, [drafts, formKey, subscribe]);

  function discard(): void {
    unsaved.current = undefined;
    drafts.remove(formKey);
    setOffered(undefined);
  }
  function restore(): void {
    reset({ ...defaultValues, ...offered });
    setOffered(undefined);
  }

  return {
    control,
    /** `send` resolves to true once the work is done; otherwise the draft stays. */
    submit: (send: (values: Output) => Promise<boolean>): Promise<void> =>
      handleSubmit(async (values) => {
        if (await send(values)) discard();
      })(),
    restoreOffer: offered && (
      <Card selected>
        <Text size="small">You left this form unfinished.</Text>
        <Row style={{ justifyContent: 'flex-start' }}>
          <Button label="Restore" onPress={restore} />
          <Button outlined label="Discard" onPress={discard} />
        </Row>
      </Card>
    ),
  };
}
