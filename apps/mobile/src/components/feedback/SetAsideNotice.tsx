import { useState } from 'react';

import { forgetSetAside, wasSetAside } from '@/storage/secrets';

import { Button } from '../Button';
import { Notice } from './Notice';

/** Tells the user, until they acknowledge it, that a store was damaged or its key lost. */
export function SetAsideNotice() {
  const [shown, setShown] = useState(wasSetAside);
  if (!shown) return null;
  function acknowledge(): void {
    forgetSetAside();
    setShown(false);
  }
  return (
    <>
      <Notice>
        Some of this device&apos;s saved data could not be opened: it is damaged, or its key is
        lost. The files have been set aside, not deleted. Ask a manager to check your last shift
        against its receipts.
      </Notice>
      <Button compact look="outlined" label="I understand" onPress={acknowledge} />
    </>
  );
}
