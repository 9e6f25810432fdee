import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  app,
  fire,
  kill,
  labelled,
  launch,
  pass,
  press,
  see,
  sellBread,
  setConnected,
  shows,
  signIn,
  startShift,
} from './app';
import { phone } from './phone';

const salesOnServer = async () =>
  (await app.server.site.db.selectFrom('sales').select('id').execute()).length;

const readDisk = () =>
  new Map(readdirSync(phone.disk).map((name) => [name, readFileSync(join(phone.disk, name))]));

/** Leaves one unsynced sale on a phone whose app has been killed. */
async function sellOffline() {
  await startShift();
  await setConnected(false);
  await sellBread();
  kill();
}

test('acceptance 4: a sale survives a restart; acceptance 5: it syncs once on reconnecting', async () => {
  const before = await salesOnServer();
  await sellOffline();
  await launch();
  await press('Sync centre, 1 unsynced');
  await see('Pending');
  expect(await salesOnServer()).toBe(before);

  await setConnected(true);
  await see('Synced');
  await launch();
  await labelled('Sync centre, 0 unsynced');
  expect(await salesOnServer()).toBe(before + 1);
});

test('a damaged journal is set aside and reported, and its unsynced sale comes from the mirror', async () => {
  const before = await salesOnServer();
  await sellOffline();
  const [name, bytes] = [...readDisk()].find(([file, { length }]) => {
    return file.includes('.journal.') && length > 0;
  });
  // Every page but the first, so that the file opens and then cannot be read.
  writeFileSync(join(phone.disk, name), bytes.fill(0xa5, 4096));

  await launch();
  await see(/saved data is damaged/);
  await press('Try again', 'Sync centre, 1 unsynced');
  await see(/set aside, not deleted/);
  await setConnected(true);
  await see('Synced');
  expect(await salesOnServer()).toBe(before + 1);
  expect(readDisk().get(name).equals(bytes)).toBe(true);
});

test('a lost key is reported, and the old files are left as they were', async () => {
  await sellOffline();
  const oldFiles = readDisk();
  const encrypted = [...phone.values].filter(([, { encryptionKey }]) => encryptionKey);
  const contents = () => encrypted.map(([id, { map }]) => [id, [...map]]);
  const oldValues = contents();
  expect(encrypted).toHaveLength(phone.values.size - 1);
  phone.keychain.clear();

  await launch();
  await see(/set aside, not deleted/);
  await press('I understand');
  expect(shows(/set aside/)).toBe(false);
  await setConnected(true);
  await signIn('cashier');
  await see('Prepare a shift');
  kill();
  const files = readDisk();
  for (const [name, bytes] of oldFiles) expect(files.get(name).equals(bytes)).toBe(true);
  expect(contents()).toEqual(oldValues);
});

test('the unseen field takes scans, and takes focus only when no other field has it', async () => {
  await startShift();
  const { barcode, name } = await app.server.site.db
    .selectFrom('products')
    .select(['barcode', 'name'])
    .where('name', '=', 'Bread 400 g')
    .executeTakeFirstOrThrow();
  const { TextInput } = require('react-native');
  const field = () => app.screen.UNSAFE_getByProps({ caretHidden: true });
  const scan = (text) =>
    app.act(async () => field().props.onSubmitEditing({ nativeEvent: { text } }));
  expect(field().props.showSoftInputOnFocus).toBe(false);

  await scan(barcode);
  await scan(barcode);
  expect(field().instance.clear).toHaveBeenCalledTimes(2);
  await scan('0000');
  await see(/0000/);
  await press('Open the cart');
  await labelled(`One more ${name}`);
  await see('2');
  await press('Pay', 'Exact');
  await see('Change due');
  await scan(barcode);
  await see('Cart · 1 line');

  const { focus } = field().instance;
  const focused = jest.fn(() => ({}));
  TextInput.State = { currentlyFocusedInput: focused };
  focus.mockClear();
  await pass(1000);
  expect(focus).not.toHaveBeenCalled();
  focused.mockReturnValue(null);
  await pass(1000);
  expect(focus).toHaveBeenCalled();
});

test('a code that two products share is asked about over the open camera', async () => {
  // 01234565 is the first as an EAN-8, and the second as a UPC-E.
  for (const [name, barcode] of [
    ['Bread 400 g', '0000001234565'],
    ['Sugar 1 kg', '012345000065'],
  ])
    await app.server.site.db
      .updateTable('products')
      .set({ barcode })
      .where('name', '=', name)
      .execute();
  await startShift();
  await press('Scan a barcode');
  await fire(app.screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    data: '01234565',
    type: 'code128',
  });
  // The library takes the sheet's `aria-hidden`, which only a browser heeds, to hide the dialog too.
  const dialog = app.within(app.screen.UNSAFE_getByProps({ title: 'Which product is it?' }));
  await fire(dialog.getByText('Sugar 1 kg', { includeHiddenElements: true }), 'press');
  await labelled(/^Add Sugar 1 kg, .*, 1 in the cart/);
});
