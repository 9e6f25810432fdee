import { randomUUID } from 'node:crypto';

import { BUSINESS_PERMISSIONS, withImplied } from '@companion/core';
import { describe, expect, test } from 'vitest';

import { OPEN_PAGES, PAGES } from './pages';
import { invite, listInvitations } from '../auth/invitations';
import { createUser } from '../business/accounts';
import { scanDue } from '../captures/scanner';
import { invoicing } from '../testing/invoicing';
import { openOffice } from '../testing/office';
import { fileRecords } from '../testing/staff';
import { pdfHolding, upload } from '../testing/warehouse';

const OWN_SITE = { Origin: 'http://localhost' };
const FORGERIES = [
  {},
  { Origin: 'http://elsewhere.test' },
  { Origin: 'null', 'Sec-Fetch-Site': 'same-site' },
];

/** For each path with an `:id`, a way to get a record that the shop's owner can open there. */
async function recordsOf(office, shop) {
  const owner = await office.as(shop.owner);
  const staff = await fileRecords(shop);
  const capture = await upload(office, pdfHolding('bill'), shop.warehouse);
  await scanDue(office.site);
  const access = { role: 'cashier', grants: [], locationIds: [], employee: null };
  await invite(shop.owner, { ...access, displayName: 'New Cashier', email: 'new@shop.test' });
  const staged = async (path, text) =>
    (await owner.submit(path, 'Preview', { Sheet: new File([text], 'sheet.csv') })).path
      .split('/')
      .at(-1);
  return {
    '/products': shop.productId('MILK'),
    '/products/import': await staged('/products/import', 'sku,name,price\nA,Apple,1'),
    '/customers': shop.customerIds[0],
    '/invoices': (await invoicing(office, shop).issued()).id,
    '/captures': capture.id,
    '/employees': staff.driver,
    '/pay-runs': staff.draftRun,
    '/pay-runs/import': await staged(
      `/pay-runs/${staff.draftRun}/import`,
      'employee,Earning: Pay\nS-001,1',
    ),
    '/pay-runs/payslips': staff.payslip,
    '/documents': staff.contract,
    '/tasks': staff.task,
    '/locations': shop.storeId,
    '/registers': shop.tills[1],
    '/people': shop.cashier.user.id,
    '/people/invited': (await listInvitations(shop.owner))[0].id,
  };
}

function addressOf({ path }, records) {
  const [kind, rest] = path.split('/:id');
  if (rest === undefined) return path;
  if (!records[kind]) throw new Error(`Add a record for ${kind} to recordsOf`);
  return `${kind}/${records[kind]}${rest}`;
}

/** A GET, and a POST of each form that the page holds, as its owner was shown it. */
async function requestsTo(owner, path) {
  const shown = await owner.request(owner.base + path);
  expect(shown.status).toBe(200);
  const forms = shown.headers.has('Content-Disposition')
    ? []
    : (await owner.open(path)).document.querySelectorAll('main form[method=post]');
  const bodies = [...forms].map(
    (form) =>
      new URLSearchParams(
        [...new form.ownerDocument.defaultView.FormData(form)].filter(
          ([, entry]) => typeof entry === 'string',
        ),
      ),
  );
  const blank = new URLSearchParams({ _form: 'main', _key: randomUUID() });
  return [{}, ...[blank, ...bodies].map((body) => ({ method: 'POST', body, headers: OWN_SITE }))];
}

test('the tables hold every route of the website, and few are open to strangers', async () => {
  const { app } = await openOffice();
  const mounted = app.routes.filter(
    ({ method, path }) => method === 'POST' && path.startsWith('/office'),
  );
  expect(mounted).toHaveLength(PAGES.length + OPEN_PAGES.length + ['/sign-out'].length);
  expect(OPEN_PAGES.map(({ path }) => path)).toEqual([
    '/',
    '/businesses',
    '/sign-in',
    '/setup/:token',
    '/join/:token',
    '/reset/:token',
    '/ready',
  ]);
  expect(PAGES.filter(({ needs }) => needs.length === 0).map(({ path }) => path)).toEqual(['']);
});

test('sign-in, sign-out and the links refuse a forged request too', async () => {
  const { owner } = await openOffice();
  for (const { path } of [...OPEN_PAGES.slice(1), { path: '/sign-out' }]) {
    for (const headers of FORGERIES) {
      const init = { method: 'POST', body: new URLSearchParams({ _form: 'main' }), headers };
      expect((await owner.request(`/office${path}`, init)).status).toBe(403);
    }
  }
  expect((await owner.open('/office')).title).toBe('Sunrise Mini-Market');
});

describe('every page of a business', () => {
  test.each(PAGES)(
    '$path refuses strangers, forgeries, other roles and other businesses',
    async (page) => {
      const office = await openOffice();
      const { shop, owner, as, dump } = office;
      const other = await office.addShop();
      const [neighbour, path] = [
        await as(other.owner),
        addressOf(page, await recordsOf(office, shop)),
      ];
      const userId = await createUser(office.site, {
        email: 'most@shop.test',
        displayName: 'Most',
        passwordHash: null,
      });
      const allElse = BUSINESS_PERMISSIONS.filter(
        (name) => !withImplied([name]).some((held) => page.needs.includes(held)),
      );
      const lacking = [
        await as(await shop.join(userId, 'no-role', allElse)),
        await as(shop.staff.owner),
        await as(shop.cashier),
        await as(shop.warehouse),
      ];

      const requests = await requestsTo(owner, path);
      const before = await dump();
      for (const request of requests) {
        const statusOf = async (browser, base = browser.base, changes) =>
          (await browser.request(base + path, { ...request, ...changes })).status;
        const unknown = await office.stranger().request(owner.base + path, request);
        expect(unknown.headers.get('Location')).toBe('/office/sign-in');
        expect(await statusOf(neighbour, owner.base)).toBe(403);
        if (page.path.includes(':id')) expect(await statusOf(neighbour)).toBe(404);
        for (const browser of page.needs.length > 0 ? lacking : [])
          expect(await statusOf(browser)).toBe(403);
        for (const headers of request.body ? FORGERIES : [])
          expect(await statusOf(owner, owner.base, { headers })).toBe(403);
      }
      expect(await dump()).toEqual(before);
    },
  );
});

test.each([
  ['/registers/new', 'Add register', { Name: 'Kiosk' }, 'locationId', '/locations'],
  [
    '/people/invite',
    'Make invitation link',
    { Name: 'A', Email: 'a@shop.test' },
    'locationIds',
    '/locations',
  ],
  [
    '/people/invite',
    'Make invitation link',
    { Name: 'A', Email: 'a@shop.test' },
    'employee',
    '/employees',
  ],
  ['/tasks/new', 'Add task', { What: 'Sweep' }, 'assigneeId', '/employees'],
  ['/pay-runs/new', 'Start pay run', { Period: 'May' }, 'copyFrom', '/pay-runs'],
])(
  "%s refuses another business's id inside its form (%#)",
  async (path, button, values, name, kind) => {
    const office = await openOffice();
    const own = await recordsOf(office, office.shop);
    const foreign = await recordsOf(office, await office.addShop());
    const send = (await office.owner.open(path)).prepare(button, values);
    send.body.set(name, foreign[kind]);
    expect((await send()).status).toBe(422);
    send.body.set(name, own[kind]);
    expect((await send()).status).toBe(200);
  },
);

test('an address that is not a page, and a body that is not a form, get a clear answer', async () => {
  const { owner } = await openOffice();
  for (const path of ['/nowhere', '/products/%00', '/office/nowhere'])
    expect(await owner.open(path)).toMatchObject({ status: 404, title: 'Not found' });
  expect((await owner.open('/products?cursor=x')).status).toBe(422);
  const post = (body) =>
    owner.request(`${owner.base}/locations`, { method: 'POST', body, headers: OWN_SITE });
  expect((await post('{}')).status).toBe(422);
  expect((await post(new URLSearchParams({ name: 'x'.repeat(300_000) }))).status).toBe(413);
});
