import { router } from 'expo-router';

import type { ScreenName } from './screens';

/** Goes to a screen of the open workspace. The `id` parameter opens one of its records. */
export const open = (name: ScreenName, params: Record<string, string> = {}): void =>
  router.navigate({ pathname: `/${name}`, params });
