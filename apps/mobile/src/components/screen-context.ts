import { createContext } from 'react';

/** Hide amounts, as it stands on the open screen. */
export const MaskContext = createContext<{ masked: boolean; reveal(): void }>({
  masked: false,
  reveal: () => undefined,
});

/** What the arrow beside a heading does. Tabs have none. */
export const BackContext = createContext<(() => void) | undefined>(undefined);
