import { readStored } from '@companion/till';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useWorkspace } from '@/providers/workspace';

import { Button } from '../Button';
import { Card, Row } from '../layout/Card';
import { Text } from '../Text';

import type { Result } from '@companion/core';

const SAVE_EVERY_MS = 2000;

export interface FormSpec<Values extends FieldValues, Output> {
  /** Names the form and its record, such as `payment-${id}`. */
  name: string;
  schema: z.ZodType<Output, Values>;
  /** What the fields hold at first, as they would be typed. */
  defaults: NoInfer<Values & DefaultValues<Values>>;
}

export interface DraftForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  /** Validates, then sends. Success clears the draft; a failure becomes `problem`. */
  submit(send: (values: Output) => Promise<Result<unknown>>): Promise<void>;
  discardDraft(): void;
  problem?: string;
  busy: boolean;
  restoreOffer: ReactNode;
}

/** A draft holds what was typed, valid or not, so only its outline is checked against the form's. */
function draftOf<Values extends FieldValues>(defaults: Values) {
  const fits = (values: unknown): boolean =>
    Object.entries(defaults).every(
      ([field, value]) => value === null || typeof Object(values)[field] === typeof value,
    );
  return z.object({ v: z.literal(1), savedAt: z.number(), values: z.custom<Values>(fits) });
}

/** A validated form whose draft is saved every 2 s, offered on reopening, and cleared on submit. */
export function useDraftForm<Values extends FieldValues, Output>({
  name,
  schema,
  defaults,
}: FormSpec<Values, Output>): DraftForm<Values, Output> {
  const { drafts } = useWorkspace();
  const [offered, setOffered] = useState(
    () => readStored(draftOf<Values>(defaults), drafts.getString(name))?.values,
  );
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const { subscribe } = form;
  const unsaved = useRef<Values>(undefined);
  const sending = useRef(false);

  useEffect(() => {
    function save(): void {
      const values = unsaved.current;
      unsaved.current = undefined;
      try {
        if (values) drafts.set(name, JSON.stringify({ v: 1, values, savedAt: Date.now() }));
      } catch {
        // The form still holds what was typed; only its recovery after a crash is lost.
      }
    }
    const timer = setInterval(save, SAVE_EVERY_MS);
    const unsubscribe = subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        if (isDirty) unsaved.current = values;
      },
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
      save();
    };
  }, [drafts, name, subscribe]);

  function discardDraft(): void {
    unsaved.current = undefined;
    drafts.remove(name);
    setOffered(undefined);
  }
  function restore(): void {
    form.reset(offered, { keepDefaultValues: true });
    setOffered(undefined);
  }

  async function submit(send: (values: Output) => Promise<Result<unknown>>): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setProblem(undefined);
    let done = false;
    await form
      .handleSubmit(async (values) => {
        const outcome = await send(values);
        done = outcome.ok;
        if (!outcome.ok) setProblem(outcome.problem);
      })()
      .finally(() => {
        if (done) discardDraft();
        sending.current = false;
        setBusy(false);
      });
  }

  return {
    ...form,
    submit,
    discardDraft,
    problem,
    busy,
    restoreOffer: offered && (
      <Card selected>
        <Text size="small">You left this form unfinished.</Text>
        <Row style={{ justifyContent: 'flex-start' }}>
          <Button compact label="Restore" onPress={restore} />
          <Button compact look="outlined" label="Discard" onPress={discardDraft} />
        </Row>
      </Card>
    ),
  };
}
