import { createMMKV } from 'react-native-mmkv';

import type { KeyValues } from '@companion/till';

export const openValues = (name: string): KeyValues => createMMKV({ id: name });
