const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { pathToFileURL } = require('node:url');

const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const Sqlite = require('better-sqlite3');

let loading;

/**
 * Gives the app's tests what is not part of the app: the server, and a disk. They stay outside
 * Jest's sandbox, so they keep Node's own globals and survive a relaunch of the app.
 */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  folder = mkdtempSync(join(tmpdir(), 'companion-phone-'));

  async setup() {
    await super.setup();
    const { tsImport } = await import('tsx/esm/api');
    loading ??= tsImport('./stand-in.ts', pathToFileURL(__filename).href);
    const { openDemoStandIn } = await loading;
    this.global.outside = { openDemoStandIn, Sqlite, folder: this.folder };
  }

  async teardown() {
    rmSync(this.folder, { recursive: true });
    await super.teardown();
  }
};
