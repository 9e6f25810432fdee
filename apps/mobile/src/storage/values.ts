import { createMMKV } from 'react-native-mmkv';

import { storageKey } from './secrets';

import type { KeyValues } from '@companion/till';

export function openValues(name: string): KeyValues {
  const { key, tag } = storageKey();
  return createMMKV({ id: `${tag}.${name}`, encryptionKey: key, encryptionType: 'AES-256' });
}
