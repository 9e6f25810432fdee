import { fail, type Result } from '@companion/core';
import { useState } from 'react';

import { Button, type ButtonProps } from './Button';
import { Notice } from './feedback/Notice';

interface Props extends Pick<ButtonProps, 'label' | 'reason'> {
  /** It may resolve to the reason that there was nothing to share. */
  share: () => Promise<Result<unknown> | void>;
}

export function ShareButton({ share, ...button }: Props) {
  const [{ busy, problem }, setState] = useState<{ busy?: boolean; problem?: string }>({});
  async function press(): Promise<void> {
    setState({ busy: true });
    const outcome = await share().catch(() => fail('The file could not be shared. Try again.'));
    setState(outcome && !outcome.ok ? { problem: outcome.problem } : {});
  }
  return (
    <>
      <Button {...button} look="outlined" icon="share-outline" busy={busy} onPress={press} />
      <Notice>{problem}</Notice>
    </>
  );
}
