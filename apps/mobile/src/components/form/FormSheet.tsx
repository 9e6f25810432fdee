import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useWrite } from '@/providers/writes';
import { useOnline } from '@/stores/connection';

import { useDraftForm, type DraftForm, type FormSpec } from './use-draft-form';
import { Button } from '../Button';
import { Notice } from '../feedback/Notice';
import { useToast } from '../feedback/Toasts';
import { Page } from '../layout/Page';
import { Sheet } from '../layout/Sheet';

import type { AnswerOf, Endpoint, InputOf, Result } from '@companion/core';
import type { FieldValues } from 'react-hook-form';

interface Shared<Values extends FieldValues, Output> extends FormSpec<Values, Output> {
  title: string;
  /** The button's label. */
  action: string;
  /** The brief message after success. */
  done: string;
  onClose: () => void;
  children: (form: DraftForm<Values, Output>) => ReactNode;
}

export const needsConnection = (action: string): string => `${action} needs a connection.`;

/** A modal form that saves on the device. */
export function FormSheet<Values extends FieldValues, Output>(
  props: Shared<Values, Output> & {
    save: (values: Output) => Promise<Result<unknown>>;
    /** Takes the place of `onClose` when the user leaves without saving. */
    onLeave?: () => void;
  },
) {
  const form = useDraftForm(props);
  const toast = useToast();
  async function save(values: Output): Promise<Result<unknown>> {
    const outcome = await props.save(values);
    if (outcome.ok) {
      toast(props.done);
      props.onClose();
    }
    return outcome;
  }
  return (
    <Sheet title={props.title} onClose={props.onLeave ?? props.onClose}>
      <Page>
        {form.restoreOffer}
        {props.children(form)}
        <Notice>{form.problem}</Notice>
        <Button label={props.action} busy={form.busy} onPress={() => form.submit(save)} />
      </Page>
    </Sheet>
  );
}

interface RequestProps<Values extends FieldValues, Output, E extends Endpoint> extends Shared<
  Values,
  Output
> {
  route: E;
  toInput: (values: Output) => InputOf<E>;
  onDone?: (answer: AnswerOf<E>) => void;
}

/**
 * A modal form that sends one request, and is blocked offline. If the last one had no definite
 * answer, that is settled before anything new can be typed.
 */
export function RequestSheet<Values extends FieldValues, Output, E extends Endpoint>(
  props: RequestProps<Values, Output, E>,
) {
  const form = useDraftForm(props);
  const write = useWrite(props.route, props.name);
  const [settling, setSettling] = useState<string>();
  const online = useOnline();
  const toast = useToast();

  function conclude(outcome: Result<AnswerOf<E>>): Result<unknown> {
    if (outcome.ok) {
      form.discardDraft();
      toast(props.done);
      props.onDone?.(outcome.value);
      props.onClose();
    }
    return outcome;
  }
  const settle = (): Promise<void> =>
    write.settle().then((outcome) => {
      if (outcome && !conclude(outcome).ok && !outcome.ok) setSettling(outcome.problem);
    });
  const settleOnOpening = useEffectEvent(settle);
  useEffect(() => void settleOnOpening(), []);

  function send(): Promise<void> {
    setSettling(undefined);
    return form.submit(async (values) => conclude(await write.send(props.toInput(values))));
  }
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      {write.unsettled ? (
        <Page>
          <Notice tone="waiting">
            This was sent, but the server&apos;s answer did not arrive. It may have gone through.
            Checking again cannot record it twice.
          </Notice>
          <Notice>{settling ?? form.problem}</Notice>
          <Button label="Check again" busy={write.busy} onPress={settle} />
        </Page>
      ) : (
        <Page>
          {form.restoreOffer}
          {props.children(form)}
          <Notice>{settling ?? form.problem}</Notice>
          <Button
            label={props.action}
            busy={form.busy}
            reason={!online && needsConnection('This')}
            onPress={send}
          />
        </Page>
      )}
    </Sheet>
  );
}
