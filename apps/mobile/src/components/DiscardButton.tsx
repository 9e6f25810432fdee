import { useState } from 'react';

import { Button } from './Button';
import { Dialog } from './feedback/Dialog';
import { useToast } from './feedback/Toasts';

interface Props {
  label?: string;
  title: string;
  /** The label of the button that confirms it. */
  action: string;
  disabled?: boolean;
  /** Resolves to whether it is gone. */
  discard: () => Promise<boolean>;
}

/** Throws away work that exists only on this device, after asking. */
export function DiscardButton({ label = 'Discard', title, action, disabled, discard }: Props) {
  const [asking, setAsking] = useState(false);
  const toast = useToast();
  async function confirm(): Promise<void> {
    setAsking(false);
    toast((await discard()) ? 'Discarded.' : 'It could not be discarded. Try again.');
  }
  return (
    <>
      <Button look="danger" label={label} disabled={disabled} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={title}
          message="What has not been uploaded is only on this device, and cannot be brought back."
          onCancel={() => setAsking(false)}
        >
          <Button look="danger" label={action} disabled={disabled} onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
