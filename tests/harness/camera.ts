import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const [WIDTH, HEIGHT, FRAMES_A_SECOND, MODULE] = [640, 480, 2, 4];
const [BLACK, WHITE] = [16, 235];

/** The widths of each digit's two spaces and two bars. */
const DIGITS = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'];
/** The first digit has no bars: it is told by which of the next six are drawn backwards. */
const BACKWARDS = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

/** An EAN-13 symbol's 95 modules, with 1 for a bar. */
function ean13(code) {
  const [first, ...digits] = [...code].map(Number);
  const drawn = digits.map((digit, place) =>
    place < 6 && BACKWARDS[first] & (32 >> place)
      ? [...DIGITS[digit]].reverse().join('')
      : DIGITS[digit],
  );
  const runs = ['111', ...drawn.slice(0, 6), '11111', ...drawn.slice(6), '111'].join('');
  return [...runs].flatMap((width, run) => Array(Number(width)).fill(run % 2 ? 0 : 1));
}

/** A grey 4:2:0 frame with the codes one above another. */
function frameOf(codes) {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 1.5, 128).fill(WHITE, 0, WIDTH * HEIGHT);
  const band = Math.floor(HEIGHT / codes.length);
  for (const [index, code] of codes.entries()) {
    const row = Buffer.from(ean13(code).flatMap((bar) => Array(MODULE).fill(bar ? BLACK : WHITE)));
    for (let y = index * band + band / 4; y < (index + 0.75) * band; y++)
      row.copy(pixels, y * WIDTH + (WIDTH - row.length) / 2);
  }
  return Buffer.concat([Buffer.from('FRAME\n'), pixels]);
}

/**
 * Launch options for a camera that plays these scenes over and over. A scene is `{ codes, seconds }`,
 * and one with no codes is a blank wall.
 */
export function fakeCamera(folder, ...scenes) {
  const film = join(folder, 'camera.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(({ codes = [], seconds = 1 }) =>
    Array(seconds * FRAMES_A_SECOND).fill(frameOf(codes)),
  );
  writeFileSync(film, Buffer.concat([Buffer.from(header), ...frames]));
  return {
    permissions: ['camera'],
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
  };
}

export const DENIED_CAMERA = {
  args: ['--use-fake-device-for-media-stream', '--deny-permission-prompts'],
};

/** Every address that the page asks for, with those that its content security policy stopped. */
export async function watchAddresses(page) {
  const addresses = [];
  page.context().on('request', (request) => addresses.push(request.url()));
  await page.exposeFunction('reportBlocked', (address) => addresses.push(address));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ blockedURI }) =>
      globalThis.reportBlocked(blockedURI),
    ),
  );
  return addresses;
}
