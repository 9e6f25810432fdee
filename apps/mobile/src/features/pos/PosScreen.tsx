import { PrepareShift } from '@/features/shifts';
import { useTill } from '@/providers/workspace';

import { Counter } from './Counter';
import { Unconfirmed } from './Unconfirmed';

export function PosScreen() {
  // A receipt stays up even if the shift has just been closed from elsewhere.
  const selling = useTill(({ ledger, selling: { receipt } }) => !!ledger.usage.terms || !!receipt);
  const waiting = useTill(({ ledger }) => !!ledger.unconfirmed);
  if (selling) return <Counter />;
  return waiting ? <Unconfirmed /> : <PrepareShift />;
}
