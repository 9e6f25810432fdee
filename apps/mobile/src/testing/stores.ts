// Stand-ins for the native stores. They keep their data in `phone`, so that it survives a relaunch.
import { join } from 'node:path';

import { phone } from './phone';

export const secureStore = {
  getItem: (name) => phone.keychain.get(name) ?? null,
  setItem: (name, value) => void phone.keychain.set(name, value),
};

export function createMMKV({ id, encryptionKey }) {
  if (!phone.values.has(id)) phone.values.set(id, { encryptionKey, map: new Map() });
  const { map, encryptionKey: writtenWith } = phone.values.get(id);
  // The real one would look empty, and its first write would destroy the data.
  if (writtenWith !== encryptionKey) throw new Error(`${id} was opened with the wrong key.`);
  return {
    getString: (key) => map.get(key),
    getNumber: (key) => map.get(key),
    contains: (key) => map.has(key),
    set: (key, value) => void map.set(key, value),
    remove: (key) => map.delete(key),
    getAllKeys: () => [...map.keys()],
  };
}

/** Real files, through better-sqlite3, which ignores the key. */
export async function openDatabaseAsync(name) {
  const db = new globalThis.outside.Sqlite(join(phone.disk, name));
  phone.databases.push(db);
  const local = (value) => (ArrayBuffer.isView(value) ? Uint8Array.from(value) : value);
  return {
    execAsync: async (text) => void db.exec(text),
    runAsync: async (text, values) => db.prepare(text).run(values),
    getAllAsync: async (text, values) =>
      Array.from(db.prepare(text).all(values), (row) =>
        Object.fromEntries(Object.entries(row).map(([column, value]) => [column, local(value)])),
      ),
  };
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...phone.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of this.contents) phone.files.delete(uri);
  }
}

class File extends Entry {
  get size() {
    return phone.files.get(this.uri).length;
  }
  create() {
    if (this.exists) throw new Error(`${this.uri} exists already.`);
  }
  write(bytes) {
    phone.files.set(this.uri, bytes);
  }
  async bytes() {
    return phone.files.get(this.uri);
  }
}

export const fileSystem = { File, Directory: Entry, Paths: { cache: 'file:///cache' } };
