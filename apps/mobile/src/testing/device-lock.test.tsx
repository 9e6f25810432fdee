import {
  app,
  fire,
  go,
  labelled,
  launch,
  press,
  see,
  setAppState,
  setConnected,
  shows,
  signIn,
} from './app';
import { phone } from './phone';

const LOCKED = 'Business Companion is locked.';

async function turnLock(on) {
  await go('settings');
  await fire(await labelled('Device lock'), 'valueChange', on);
}

/** A phone runs no timers for an app in the background. */
async function stayAway(minutes) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await setAppState('active');
}

async function expectOnlyTheLock() {
  await see(LOCKED);
  const texts = app.screen.queryAllByText(/./, { includeHiddenElements: true });
  expect(texts.map(({ props }) => props.children)).toEqual([LOCKED, 'Unlock', 'Sign out']);
}

async function unlock() {
  phone.ownerPresent = true;
  await press('Unlock');
  await see('Sunrise Mini-Market');
  phone.ownerPresent = false;
}

test('offline, it locks at launch and after 5 minutes away, with nothing behind it', async () => {
  await launch();
  await signIn('cashier');
  await setConnected(false);
  expect(phone.previewCovered).toBe(false);
  await turnLock(true);
  expect(phone.previewCovered).toBe(true);

  Object.assign(phone, { ownerPresent: false, prompts: 0, previewCovered: false });
  await launch();
  await expectOnlyTheLock();
  expect(phone).toMatchObject({ prompts: 1, previewCovered: true });
  await press('Unlock');
  await expectOnlyTheLock();
  await unlock();

  await go('settings');
  await press('Change password');
  const field = await labelled('Current password');
  await setAppState('inactive');
  // Android's own cover takes in modals; iOS's does not.
  if (process.env.EXPO_OS === 'ios') expect(field).not.toBeVisible();
  await stayAway(4);
  expect(shows(LOCKED)).toBe(false);
  expect(field).toBeVisible();
  await stayAway(5);
  await expectOnlyTheLock();
  await unlock();

  await stayAway(-60);
  await expectOnlyTheLock();
});

test('it belongs to one user, and only the owner of the phone turns it off', async () => {
  await launch();
  await signIn('cashier');
  await turnLock(true);
  phone.ownerPresent = false;
  await turnLock(false);
  await stayAway(5);
  await expectOnlyTheLock();

  await press('Sign out');
  await signIn('manager');
  await stayAway(5);
  expect(shows(LOCKED)).toBe(false);
  expect(phone.previewCovered).toBe(false);

  await go('settings');
  await press('Sign out');
  await signIn('cashier');
  await see('Prepare a shift');
  await stayAway(5);
  await expectOnlyTheLock();

  // The setting follows its user to a phone that has nothing to unlock with.
  phone.hasPasscode = false;
  await press('Unlock');
  await see('Sunrise Mini-Market');
});
