import { useState } from 'react';

import { useWrite } from '@/providers/writes';
import { useOnline } from '@/stores/connection';

import { needsConnection } from './FormSheet';
import { Button, type ButtonProps } from '../Button';
import { Dialog } from '../feedback/Dialog';
import { Notice } from '../feedback/Notice';
import { useToast } from '../feedback/Toasts';

import type { AnswerOf, Endpoint, InputOf } from '@companion/core';

interface Props<E extends Endpoint> extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** Names the action and its record, such as `issue-${id}`. */
  name: string;
  route: E;
  input: InputOf<E>;
  /** Asked first, for what cannot be undone. */
  confirm?: { title: string; message: string; cancelLabel?: string };
  /** The brief message after success. */
  done?: string;
  onDone?: (answer: AnswerOf<E>) => void;
}

/** An action that is one request with nothing to type. Offline it is disabled, with the reason. */
export function RequestButton<E extends Endpoint>(props: Props<E>) {
  const { name, route, input, confirm, done, onDone, ...button } = props;
  const write = useWrite(route, name);
  const online = useOnline();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function send(): Promise<void> {
    setAsking(false);
    const outcome = await write.send(input);
    setProblem(outcome.ok ? undefined : outcome.problem);
    if (!outcome.ok) return;
    if (done) toast(done);
    onDone?.(outcome.value);
  }
  return (
    <>
      <Button
        {...button}
        busy={write.busy}
        reason={button.reason || (!online && needsConnection('This'))}
        onPress={confirm ? () => setAsking(true) : send}
      />
      <Notice>{problem}</Notice>
      {asking && confirm && (
        <Dialog {...confirm} onCancel={() => setAsking(false)}>
          <Button label={button.label} onPress={send} />
        </Dialog>
      )}
    </>
  );
}
