import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve, sep } from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

import { pdfScripts } from './pdf-viewer.cjs';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => statSync(join(folder, name)).isFile())
    .sort();

/** Runs `build` unless its sources are as they were last time. */
function whenChanged(name, folders, build) {
  const hash = createHash('sha256');
  const sources = folders.flatMap((folder) => filesIn(folder).map((file) => join(folder, file)));
  for (const file of [
    ...sources,
    'package.json',
    'apps/mobile/package.json',
    'apps/mobile/app.json',
  ])
    hash.update(file).update(readFileSync(file));
  const version = hash.digest('hex');
  const stamp = `dist/${name}.version`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === version) return;
  build(version);
  writeFileSync(stamp, version);
}

whenChanged(
  'web',
  ['apps/mobile/src', 'apps/mobile/assets', 'packages/core/src', 'packages/till/src', 'scripts'],
  (version) => {
    rmSync('dist/web', { recursive: true, force: true });
    execFileSync(
      process.execPath,
      [resolve('node_modules/expo/bin/cli'), 'export', '--platform', 'web'],
      {
        cwd: 'apps/mobile',
        stdio: ['ignore', 2, 2],
        env: {
          ...process.env,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    );
    cpSync('apps/mobile/dist', 'dist/web', { recursive: true });
    cpSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm', 'dist/web/zxing_reader.wasm');
    mkdirSync('dist/web/pdf');
    for (const [name, code] of Object.entries(pdfScripts()))
      writeFileSync(`dist/web/pdf/${name}.js`, code);
    const files = filesIn('dist/web');
    for (const file of files)
      writeFileSync(`dist/web/${file}.gz`, gzipSync(readFileSync(`dist/web/${file}`)));
    // The PDF viewer is large, and is no use offline, where no PDF can be fetched.
    const kept = files.filter((file) => !file.startsWith(`pdf${sep}`));
    const FILES = JSON.stringify(kept.map((file) => `/${file.replaceAll(sep, '/')}`));
    buildSync({
      entryPoints: ['scripts/service-worker.js'],
      outdir: 'dist/web',
      define: { FILES, VERSION: JSON.stringify(version) },
    });
  },
);

whenChanged('server', ['apps/server/src', 'packages/core/src', 'scripts'], () =>
  buildSync({
    entryPoints: { companion: 'apps/server/src/cli/main.ts' },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: [
      'pg-native',
      ...Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
    ],
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as __require__ } from 'node:module';\nconst require = __require__(import.meta.url);",
    },
  }),
);
