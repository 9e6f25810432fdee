// Runs the whole app, from its route files, against the real server in memory.
import { join } from 'node:path';

import { modalsAbreast, strayText } from './faults';
import { phone, resetPhone } from './phone';

const STEP_MS = 50;
const PHONE = { width: 390, height: 844 };

/** `server` is the stand-in. The rest is the testing library and router of the present launch. */
export const app = {};
const requests = new Set();
let complaints;

beforeEach(async () => {
  resetPhone();
  jest.useFakeTimers();
  app.server = await globalThis.outside.openDemoStandIn(() => Date.now());
  complaints = jest.spyOn(console, 'error');
});

afterEach(() => {
  kill();
  const calls = [...complaints.mock.calls];
  complaints.mockRestore();
  expect(calls).toEqual([]);
});

function send(config) {
  const data = config.data instanceof ArrayBuffer ? Buffer.from(config.data) : config.data;
  const request = app.server.adapter({ ...config, data });
  requests.add(request);
  return request.finally(() => requests.delete(request));
}

/** Ends the app's process: only what is in `phone` is left. */
export function kill() {
  app.cleanup?.();
  jest.clearAllTimers();
  phone.databases.splice(0).forEach((db) => db.close());
  phone.stateListeners.clear();
}

export async function launch(size = PHONE) {
  kill();
  jest.resetModules();
  // The library's own clean-up hooks cannot be added in the middle of a test.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  const window = { ...size, scale: 2, fontScale: 1 };
  require('react-native').Dimensions.set({ window, screen: window });
  require('axios').defaults.adapter = send;
  const { renderRouter, ...library } = require('expo-router/testing-library');
  const screen = renderRouter(join(__dirname, '../app'));
  Object.assign(app, library, { screen, router: require('expo-router').router });
  await settle();
}

/** Lets the phone's time pass. The server's answers take none of it. */
export async function pass(ms) {
  await app.act(async () => {
    await jest.advanceTimersByTimeAsync(ms);
    await Promise.allSettled(requests);
  });
}

export async function settle() {
  do await pass(STEP_MS);
  while (requests.size > 0);
  await pass(STEP_MS);
  const tree = app.screen.toJSON();
  expect(strayText(tree)).toEqual([]);
  expect(modalsAbreast(tree)).toBeLessThan(2);
}

/** Gives `check` two seconds of the phone's time to stop throwing. */
export async function until(check) {
  for (let waited = 0; waited < 2000; waited += STEP_MS) {
    try {
      return check();
    } catch {
      await pass(STEP_MS);
    }
  }
  return check();
}

export const see = (text) => until(() => app.screen.getAllByText(text)[0]);
export const shows = (text) => app.screen.queryAllByText(text).length > 0;
export const labelled = (label) => until(() => app.screen.getAllByLabelText(label).at(-1));

export async function fire(element, event, value) {
  await app.act(async () => void app.fireEvent(element, event, value));
  await settle();
}

export async function press(...labels) {
  for (const label of labels) await fire(await labelled(label), 'press');
}

export const type = async (label, text) => app.fireEvent.changeText(await labelled(label), text);

export async function go(name) {
  await app.act(async () => app.router.navigate(`/${name}`));
  await settle();
}

export async function setConnected(connected) {
  phone.connected = connected;
  app.server.link.fault = connected ? undefined : 'offline';
  await app.act(async () =>
    phone.networkListeners.forEach((listener) => listener({ isConnected: connected })),
  );
  await settle();
}

export async function setAppState(state) {
  await app.act(async () => [...phone.stateListeners].forEach((listener) => listener(state)));
  await settle();
}

export async function signIn(login, role = login) {
  await type('Email', `${login}@demo.test`);
  await type('Password', 'demo-password');
  await type('Server address', 'https://shop.test');
  await press('Sign in', new RegExp(`^Sunrise Mini-Market, ${role}`));
}

export async function prepareShift() {
  await go('pos');
  await press('Till 1');
  await type(/^Opening float/, '1000');
  await press('Prepare shift');
  await labelled('Search products');
}

export async function startShift() {
  await launch();
  await signIn('cashier');
  await prepareShift();
}

export async function sellBread() {
  await type('Search products', 'bread 400');
  await press(/^Add Bread 400 g/, 'Pay', 'Exact');
  await see('Change due');
}
