import { expect } from '@playwright/test';

import { test } from '../harness/demo-test';
import { addLine, loseReply, openInvoice } from '../harness/invoice-steps';
import { button, enter, press, see, type } from '../harness/steps';

const CUSTOMER = 'Lakeside Bakery';
const LINE = { description: 'Flour', qty: '1', unitPrice: 1000, taxRate: '0' };

const draftsOn = async (demo) => (await demo.asManager('/invoices?q=Lakeside')).items;

async function serverDraft(demo, lines = [LINE]) {
  const contents = {
    customerId: crypto.randomUUID(),
    newCustomer: { name: CUSTOMER },
    issueDate: '2099-01-01',
    dueDate: '2099-01-31',
    lines,
  };
  const { id } = await demo.asManager('/invoices', contents);
  const read = () => demo.asManager(`/invoices/${id}`);
  async function changeNote(note) {
    const body = JSON.stringify({ ...contents, note, revision: (await read()).revision });
    await fetch(`${demo.url}/api/invoices/${id}`, { method: 'PUT', headers: demo.headers, body });
  }
  return { id, read, changeNote };
}

async function editNote(page, note, meanwhile = undefined) {
  await press(page, 'Edit draft');
  await type(page, 'Note', note);
  await meanwhile?.();
  await press(page, 'Save draft');
}

const uploaded = (page) => expect(button(page, 'Delete draft')).toBeEnabled();

test('an offline draft with a new customer survives a relaunch, and uploads once', async ({
  demo,
}) => {
  let page = await demo.launch();
  await enter(page, demo.url, 'accountant');
  await page.context().setOffline(true);
  await press(page, 'New invoice', /^Customer:/, 'Add a new customer');
  await type(page, "Customer's name", CUSTOMER);
  await addLine(page, 'Flour', '2', '50', '16');
  await press(page, 'Save draft');
  await see(page, 'It uploads by itself when connected');

  page = await demo.launch({ offline: true });
  await page.goto(demo.url);
  await expect(button(page, /^Unsynced/)).toContainText('1Only on this device');
  await press(page, /^Unsynced/, /^Invoice draft for Lakeside/, 'Edit draft');
  await addLine(page, 'Yeast', '1', '4', '0');
  await press(page, 'Save draft', 'Back');
  await expect(button(page, /^Lakeside/)).toContainText('KES 120.00Unsynced');

  await press(page, 'New invoice', /^Customer:/, /Added on this device/);
  await addLine(page, 'Salt', '1', '1', '0');
  await press(page, 'Save draft');
  await expect(button(page, 'Sync centre, 2 unsynced')).toBeVisible();
  await press(page, 'Discard draft', 'Discard');
  await expect(button(page, 'Sync centre, 1 unsynced')).toBeVisible();
  expect(await draftsOn(demo)).toEqual([]);

  let uploads = 0;
  await page
    .context()
    .route('**/api/invoices', (route) =>
      route.request().method() === 'POST' && uploads++ === 0 ? loseReply(route) : route.continue(),
    );
  await page.context().setOffline(false);
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Lakeside/ })).toHaveText([/KES 120\.00Draft/]);
  expect(uploads).toBe(2);
  expect(await draftsOn(demo)).toMatchObject([{ status: 'draft', total: 12_000 }]);
  expect((await demo.asManager('/customers?q=Lakeside')).items).toHaveLength(1);
});

test('edits never conflict with themselves, and a real conflict loses nothing', async ({
  demo,
}) => {
  const { id, read, changeNote } = await serverDraft(demo);
  const page = await demo.launch();
  await enter(page, demo.url, 'accountant');
  await openInvoice(page, CUSTOMER, 'Draft');

  // Each upload reaches the server, and its reply waits here.
  const replies = [];
  const address = `**/api/invoices/${id}`;
  await page.context().route(address, async (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    const response = await route.fetch();
    replies.push(() => route.fulfill({ response }));
  });
  async function reply() {
    await expect.poll(() => replies.length).toBe(1);
    await replies.pop()();
  }
  await editNote(page, 'First');
  await expect.poll(async () => (await read()).note).toBe('First');
  await editNote(page, 'Second');
  await see(page, /^Second$/);
  await reply();
  await editNote(page, 'Third', async () => {
    await reply();
    await page.getByLabel('Sync centre, 0 unsynced').waitFor();
  });
  await reply();
  await uploaded(page);
  expect(await read()).toMatchObject({ note: 'Third', revision: 4 });
  await page.context().unroute(address);

  await editNote(page, 'Mine', () => changeNote('Theirs'));
  await see(page, 'Someone else has changed this draft');
  await see(page, /^Mine$/);
  await press(page, 'See the other version');
  await see(page, /^Theirs$/);
  expect((await read()).note).toBe('Theirs');
  await press(page, 'Replace it with mine');
  await uploaded(page);
  expect((await read()).note).toBe('Mine');

  await editNote(page, 'Unwanted', () => changeNote('Theirs again'));
  await see(page, 'Someone else has changed this draft');
  await press(page, 'Discard my changes', 'Discard');
  await see(page, /^Theirs again$/);

  await editNote(page, 'Too late', () => demo.asManager(`/invoices/${id}/issue`, {}));
  await see(page, 'This invoice has been issued');
  await press(page, 'Save mine as a new draft');
  await uploaded(page);
  await see(page, /^Too late$/);
  await expect(button(page, 'Sync centre, 0 unsynced')).toBeVisible();
  expect(await draftsOn(demo)).toHaveLength(2);

  await press(page, 'Delete draft', 'Delete draft');
  await see(page, 'Draft deleted.');
  expect(await draftsOn(demo)).toMatchObject([{ id, status: 'issued' }]);
});

test('an invoice of 675 lines is opened, edited, saved and printed', async ({ demo }) => {
  const lines = Array.from({ length: 675 }, (_, n) => ({ ...LINE, description: `Part ${n + 1}.` }));
  const { read } = await serverDraft(demo, lines);
  const page = await demo.launch();
  await enter(page, demo.url, 'accountant');
  await openInvoice(page, CUSTOMER, 'Draft');
  await press(page, 'Later lines');
  await see(page, '21–40 of 675 lines');

  await press(page, 'Edit draft');
  const editor = page.getByRole('dialog');
  await expect(editor.getByRole('button', { name: /^Part/ })).toHaveCount(20);
  await type(page, 'Find a line', 'part 600');
  await press(page, /^Part 600\./);
  await type(page, 'Quantity', '11');
  await press(page, 'Save line');
  await see(page, /^TotalKES 6,850\.00$/);
  await type(page, 'Find a line', 'part 601');
  await press(page, /^Part 601\./, 'Remove line');
  await addLine(page, 'Crate', '1', '5', '0');
  await see(page, '661–675 of 675 lines');
  await press(page, 'Save draft');
  await expect.poll(async () => (await read()).total).toBe(684_500);
  const saved = (await read()).lines;
  expect([saved[599].qty, saved[600].description, saved[674].description]).toEqual([
    '11',
    'Part 602.',
    'Crate',
  ]);

  await uploaded(page);
  await press(page, 'Share PDF');
  await expect(page.frameLocator('iframe').locator('.lines tbody tr')).toHaveCount(675);
});
