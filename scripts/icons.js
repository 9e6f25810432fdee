// Draws the app's icons from its mark, an awning over a receipt. Commit the PNGs that it writes.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

const ASSETS = 'apps/mobile/assets';
const { blue, path } = JSON.parse(readFileSync(`${ASSETS}/mark.json`, 'utf8'));

function draw(size, viewBox, ground = '') {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    ${ground}<path d="${path}" fill="#FFFFFF" fill-rule="evenodd"/></svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true, dither: 0 });
}

const tile = (size, radius) =>
  draw(
    size,
    '16 16 76 76',
    `<rect x="16" y="16" width="76" height="76" rx="${radius}" fill="${blue}"/>`,
  );

await tile(1024, 0).removeAlpha().toFile(`${ASSETS}/icon.png`);
await tile(384, 17).toFile(`${ASSETS}/tile.png`);
// Android shows only the middle two thirds of an adaptive icon.
await draw(432, '-9 -9 126 126').toFile(`${ASSETS}/adaptive-icon.png`);
