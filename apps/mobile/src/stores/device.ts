import { readStored } from '@companion/till';
import { create } from 'zustand';

import { openValues } from '@/storage/values';

import type { z } from 'zod';

const values = openValues('device');

/** A store that is saved as it changes, and checked when it is read back. */
export function savedStore<State extends { v: number }>(
  name: string,
  schema: z.ZodType<State>,
  initial: () => State,
) {
  const store = create<State>(() => readStored(schema, values.getString(name)) ?? initial());
  store.subscribe((state) => {
    try {
      values.set(name, JSON.stringify(state));
    } catch {
      // On a full device the change still holds until the app is closed.
    }
  });
  return store;
}
