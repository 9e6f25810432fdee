// Bundles the PDF viewer for the browser build and for the phones. Metro's config needs CommonJS.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { basename } = require('node:path');

const { buildSync } = require('esbuild');

const RESOURCES = [
  'wasm/jbig2.wasm',
  'wasm/openjpeg.wasm',
  'standard_fonts/FoxitSymbol.pfb',
  'standard_fonts/FoxitDingbats.pfb',
];

const bundle = (entry, options) =>
  buildSync({
    entryPoints: [require.resolve(entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome100', 'safari16.4'],
    logLevel: 'error',
    ...options,
  }).outputFiles[0].text;

function pdfScripts() {
  const resources = RESOURCES.map((file) => [
    basename(file),
    readFileSync(require.resolve(`pdfjs-dist/${file}`), 'base64'),
  ]);
  return {
    worker: bundle('pdfjs-dist/legacy/build/pdf.worker.mjs'),
    viewer: bundle('../apps/mobile/src/components/pdf/viewer.ts', {
      globalName: 'pdfViewer',
      define: { PDF_RESOURCES: JSON.stringify(Object.fromEntries(resources)) },
    }),
  };
}

/** A page whose policy lets it run these two scripts and fetch nothing. */
function phonePage() {
  const scripts = Object.values(pdfScripts());
  const hashes = scripts.map(
    (code) => `'sha256-${createHash('sha256').update(code).digest('base64')}'`,
  );
  const policy = [
    "default-src 'none'",
    `script-src ${hashes.join(' ')} 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    "base-uri 'none'",
    "form-action 'none'",
  ];
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<main style="position: absolute; inset: 0; overflow-y: auto"></main>
${scripts.map((code) => `<script>${code}</script>`).join('')}`;
}

module.exports = { pdfScripts, phonePage };
