import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** Not encrypted, so that it can be read when the key is gone. It holds no business data. */
export const storeNotes = createMMKV({ id: 'store-notes' });

export const readSecret = (name: string): string => SecureStore.getItem(name, OPTIONS) ?? '';
export const saveSecret = (name: string, value: string): void =>
  SecureStore.setItem(name, value, OPTIONS);

/** True from when a store had to be set aside until the user has been told. */
export const wasSetAside = (): boolean => storeNotes.contains('set-aside');
export const noteSetAside = (): void => storeNotes.set('set-aside', true);
export const forgetSetAside = (): void => void storeNotes.remove('set-aside');

/**
 * The stores' 32-byte key, and a tag that goes in their file names. A lost key brings a new
 * tag, so the old files are left as they are and never opened with the wrong key.
 */
export function storageKey(): { key: string; tag: string } {
  let secret = readSecret('storage-key');
  if (!secret) {
    secret = Array.from(getRandomBytes(40), (byte) => ALPHABET[byte % 64]).join('');
    saveSecret('storage-key', secret);
  }
  const [key, tag] = [secret.slice(0, 32), secret.slice(32)];
  const lastTag = storeNotes.getString('tag');
  if (lastTag && lastTag !== tag) noteSetAside();
  if (lastTag !== tag) storeNotes.set('tag', tag);
  return { key, tag };
}
