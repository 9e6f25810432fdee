import { preferences } from '@companion/core';
import { z } from 'zod';

import { savedStore } from './device';
import { useSession } from './session';

export type UserPreferences = z.infer<typeof preferences>;

export const THEMES = ['system', 'light', 'dark'] as const;

export const usePreferences = savedStore(
  'preferences',
  z.object({
    v: z.literal(1),
    theme: z.enum(THEMES),
    /** By user id: choices that hold here and have not reached the server yet. */
    unsent: z.record(z.string(), preferences.optional()),
  }),
  () => ({ v: 1 as const, theme: 'system' as const, unsent: {} }),
);

export const setUnsent = (userId: string, choices?: UserPreferences): void =>
  usePreferences.setState(({ unsent }) => ({ unsent: { ...unsent, [userId]: choices } }));

export function useUserPreference(name: keyof UserPreferences): boolean {
  const user = useSession(({ account }) => account?.user);
  return usePreferences(({ unsent }) => !!user && (unsent[user.id] ?? user)[name]);
}
