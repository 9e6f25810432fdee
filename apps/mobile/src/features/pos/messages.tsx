import { describeRefusal, type Refusal } from '@companion/core';
import { createContext, use } from 'react';

import { useMoney } from '@/components/Amount';
import { Notice } from '@/components/feedback/Notice';

import type { PriceChange } from '@companion/till';

export interface Message {
  refusal?: Refusal;
  changes?: PriceChange[];
}

/** Tells the cashier how their last action went. With nothing, it clears what was said. */
export const ReportContext = createContext<(refusal?: Refusal, changes?: PriceChange[]) => void>(
  () => undefined,
);
export const useReport = () => use(ReportContext);

export const MessageContext = createContext<Message>({});

export function Messages() {
  const { refusal, changes = [] } = use(MessageContext);
  const money = useMoney();
  const changed = changes.map(({ name, from, to }) =>
    to === undefined
      ? `${name} is no longer sold, and was taken out.`
      : `${name} is now ${money(to)}, not ${money(from)}.`,
  );
  return (
    <>
      <Notice tone="waiting">{changed.join('\n')}</Notice>
      <Notice>{refusal && describeRefusal(refusal, money)}</Notice>
    </>
  );
}
