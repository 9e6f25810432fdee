import { NO_PERMISSION } from '@companion/core';
import { StyleSheet } from 'react-native';

import { SCREENS } from '@/navigation/screens';

import {
  app,
  fire,
  go,
  labelled,
  launch,
  prepareShift,
  press,
  see,
  sellBread,
  setConnected,
  shows,
  signIn,
} from './app';
import { phone } from './phone';

const namesOf = (kind) =>
  Object.keys(SCREENS).filter((name) => (SCREENS[name].kind ?? kind) === kind);

const ofType = (type) => app.screen.UNSAFE_root.findAll((node) => node.type === type);

/** The library's query by role is slow on a full list. */
function buttonsIn(node) {
  if (!node.props || StyleSheet.flatten(node.props.style)?.display === 'none') return [];
  const { role, accessibilityState } = node.props;
  if (node.type === 'View' && role === 'button') return accessibilityState.disabled ? [] : [node];
  return node.children.flatMap(buttonsIn);
}

const buttonsOnScreen = () => buttonsIn(app.screen.UNSAFE_root.findByProps({ role: 'main' }));

function expectSound(name) {
  const faults = [NO_PERMISSION, /Something went wrong/].filter(shows);
  expect({ name, faults }).toEqual({ name, faults: [] });
}

/** Presses each button once, to mount what it opens. */
async function openForms(name) {
  const labelOf = ({ props }) => props.accessibilityLabel ?? '';
  for (const label of new Set(buttonsOnScreen().map(labelOf))) {
    const button = buttonsOnScreen().find((one) => labelOf(one) === label);
    if (!button || /^(Back|Sign out|Add .*,.*)?$/.test(label)) continue;
    await fire(button, 'press');
    expectSound(`${name}: ${label}`);
    for (const modal of ofType('Modal')) await app.act(async () => modal.props.onRequestClose());
    if (app.screen.getPathname() !== `/${name}`) await go(name);
  }
}

/** Mounts a screen, its first record and their forms. */
async function visit(name) {
  await go(name);
  expect(app.screen.getPathname()).toBe(`/${name}`);
  expectSound(name);
  await openForms(name);
  const card = buttonsOnScreen().find(({ props }) => !props.accessibilityLabel);
  if (!card) return;
  await fire(card, 'press');
  expectSound(`${name}: first record`);
  if (app.screen.getPathname() === `/${name}`) await openForms(name);
}

test('every business screen mounts on a phone', async () => {
  await launch();
  await signIn('owner');
  await prepareShift();
  for (const name of namesOf('business')) await visit(name);
});

test('every employee screen mounts on a phone', async () => {
  await launch();
  await signIn('cashier', 'employee');
  for (const name of namesOf('employee')) await visit(name);
});

test('a tablet sells with its cart beside the products', async () => {
  await launch({ width: 1180, height: 820 });
  await signIn('owner');
  await prepareShift();
  await see('Tap or scan a product to start.');
  await sellBread();
});

test('a day is chosen from the calendar, which stays open only on iOS', async () => {
  await launch();
  await signIn('employee');
  await go('leave');
  await press('Request leave', /^First day/);
  const [calendar] = ofType('DateTimePicker');
  await app.act(async () => calendar.props.onValueChange({}, new Date(2031, 2, 4, 23, 30)));
  await labelled('First day: 4 Mar 2031');
  expect(ofType('DateTimePicker')).toHaveLength(process.env.EXPO_OS === 'ios' ? 1 : 0);
});

test('a file captured offline survives a restart, uploads whole, and leaves no copy', async () => {
  const bytes = Uint8Array.from(Buffer.from('%PDF-1.4\n\x00\xff\x80\n%%EOF', 'latin1'));
  phone.files.set('file:///cache/picked', bytes);
  phone.picked = { uri: 'file:///cache/picked', name: 'bill.pdf', mimeType: 'application/pdf' };
  await launch();
  await signIn('owner');
  await setConnected(false);
  await go('captures');
  await press('New', 'Choose a file', 'Send for review');
  expect(phone.files.size).toBe(0);

  await launch();
  await labelled('Sync centre, 1 unsynced');
  await setConnected(true);
  await labelled('Sync centre, 0 unsynced');
  const stored = await app.server.site.db.selectFrom('files').select('bytes').execute();
  expect(stored.filter((file) => file.bytes.equals(bytes))).toHaveLength(1);
});
