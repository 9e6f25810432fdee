import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

/** What outlives the app's process. The stand-ins for native modules read and write it. */
export const phone = (globalThis.phone ??= {});

export function resetPhone() {
  Object.assign(phone, {
    disk: mkdtempSync(join(globalThis.outside.folder, 'disk-')),
    databases: [],
    keychain: new Map(),
    /** MMKV's files by id, each with the key that it was written under. */
    values: new Map(),
    files: new Map(),
    connected: true,
    networkListeners: new Set(),
    stateListeners: new Set(),
    hasPasscode: true,
    ownerPresent: true,
    prompts: 0,
    previewCovered: false,
    shared: [],
    sockets: [],
  });
}
