import { execFileSync } from 'node:child_process';

// Read in another process: Node takes the app's files for CommonJS, which Playwright cannot mix with `core`.
const TABLE = "JSON.stringify(require('./apps/mobile/src/navigation/screens.ts').SCREENS)";
const SCREENS = JSON.parse(
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', TABLE]),
);

/** Every screen in the app's own table, by its address, so that a new one is swept without being listed here. */
export const tours = ['business', 'employee'].map((kind) => ({
  name: kind,
  login: 'owner',
  role: kind === 'business' ? 'owner' : 'employee',
  async walk(page, stop, demo) {
    for (const [name, screen] of Object.entries(SCREENS)) {
      if ((screen.kind ?? kind) !== kind) continue;
      await page.goto(`${demo.url}/${name}`);
      await page.getByRole('main').waitFor();
      await stop(name);
    }
  },
}));
