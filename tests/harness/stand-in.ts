import { createApi } from '../../apps/mobile/src/services/api';
import { openSession } from '../../apps/server/src/auth/sessions';
import { connectSqlite, openSqlite } from '../../apps/server/src/db/open';
import { fillDemo } from '../../apps/server/src/demo';
import { openStaffedShop } from '../../apps/server/src/demo/cast';
import { SUNRISE } from '../../apps/server/src/demo/plans';
import { createApp } from '../../apps/server/src/http/app';
import { openSite } from '../../apps/server/src/site';

/**
 * A site's API as an axios adapter. Set `link.delay` to a number of milliseconds, and `link.fault`
 * to `offline`, `lost-reply`, `portal`, `fail` or `refuse`.
 */
function linkTo(site) {
  const app = createApp(site);
  const link = { fault: undefined, delay: 0 };
  const REFUSAL = {
    type: 'about:blank',
    title: 'Forbidden',
    status: 403,
    code: 'forbidden',
    detail: 'No',
  };

  async function adapter({ method, url, data, headers, responseType }) {
    if (link.delay) await new Promise((resolve) => setTimeout(resolve, link.delay));
    if (link.fault === 'offline') throw new Error('No network');
    if (link.fault === 'portal')
      return { status: 200, data: '<h1>Wi-Fi sign-in</h1>', headers: {} };
    if (link.fault === 'fail') return { status: 500, data: '', headers: {} };
    if (link.fault === 'refuse') return { status: 403, data: REFUSAL, headers: {} };
    const response = await app.request(`/api${url}`, {
      method: method.toUpperCase(),
      body: data,
      headers: headers.toJSON(),
    });
    if (link.fault === 'lost-reply') throw new Error('The reply was lost');
    return {
      status: response.status,
      data: await (responseType === 'arraybuffer' ? response.arrayBuffer() : response.text()),
      headers: Object.fromEntries(response.headers),
    };
  }
  return { link, adapter };
}

/** The real server, in memory, behind the app's own `api` module. */
export async function openStandIn(plan = {}) {
  const site = await openSite(openSqlite(connectSqlite(':memory:')));
  const shop = await openStaffedShop(
    site,
    { ...SUNRISE, ...plan },
    { domain: 'shop.test', passwordHash: null },
  );
  const { link, adapter } = linkTo(site);
  const token = await openSession(site, shop.cashier.user.id, {
    deviceId: 'phone',
    deviceName: 'Phone',
  });
  const api = createApi({ server: '', token, membershipId: shop.cashier.membership.id, adapter });
  return { site, shop, link, api };
}

let demo;

async function serialiseDemo() {
  const connection = connectSqlite(':memory:');
  await fillDemo(await openSite(openSqlite(connection)));
  return connection.serialize();
}

/** The same, on a fresh copy of the demo's data, for a test that signs in by itself. */
export async function openDemoStandIn(now) {
  const database = openSqlite(connectSqlite(await (demo ??= serialiseDemo())));
  const site = await openSite(database, { now });
  return { site, ...linkTo(site) };
}
