import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

export const readSecret = (name: string): string => SecureStore.getItem(name, OPTIONS) ?? '';
export const saveSecret = (name: string, value: string): void =>
  SecureStore.setItem(name, value, OPTIONS);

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
  return { key: secret.slice(0, 32), tag: secret.slice(32) };
}
