const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { phonePage } = require('../../scripts/pdf-viewer.cjs');

const config = getDefaultConfig(__dirname);

// The PDF viewer's page goes into the phones' bundles as text.
const page = join(__dirname, 'generated', 'phone-page.json');
mkdirSync(dirname(page), { recursive: true });
writeFileSync(page, JSON.stringify({ html: phonePage() }));
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === './phone-page' ? page : name, platform);

module.exports = config;
