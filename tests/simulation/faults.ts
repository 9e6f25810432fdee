import { salesApi, shiftsApi, toRequest } from '@companion/core';

import { INTERCEPTIONS } from './network';
import { actFor } from '../../apps/server/src/auth/memberships';
import { toProduct } from '../../apps/server/src/catalogue/products';
import { saveProducts } from '../../apps/server/src/catalogue/store';

const HOUR = 3_600_000;

export async function asOwner({ server }, tenantId, route, input) {
  const { owner } = server.shops.find((shop) => shop.tenantId === tenantId);
  const token = await server.signIn(owner.userId, 'office');
  return (await server.handle({ token, membershipId: owner.membershipId }, toRequest(route, input)))
    .body;
}

const liveShift = ({ server, chance }) =>
  chance.pick(server.rows("select * from shifts where status != 'closed' order by id"));

/** One store is harmed at a time, while the app is closed. Losing both at once is beyond any promise. */
const harm = (spoil) => (world, phone) => {
  if (!phone.sound) return false;
  phone.kill();
  phone.sound = false;
  return spoil(phone.stores.get(phone.member), world.chance) ?? true;
};

function tear(map, chance, torn) {
  const key = chance.pick([...map.keys()].slice(-6));
  if (key) map.set(key, torn(map.get(key)));
}

/** Each returns false if there was nothing for it to strike. */
export const FAULTS = {
  'network gone or back': (_, phone) => {
    phone.connected = !phone.connected;
    if (phone.connected) phone.catchUp();
    else for (const till of phone.app?.tills.values() ?? []) till.sync.setOnline(false);
  },
  'network silently gone': (_, phone) => void (phone.connected = false),
  'a portal or proxy answers for a while': ({ chance, timeline }, phone) => {
    const blockedUntil = timeline.now + chance.between(3000, 25_000);
    Object.assign(phone, { connected: true, blockedUntil, blockedBy: chance.pick(INTERCEPTIONS) });
    for (let tap = 0; tap < 3; tap++) timeline.after(tap * 1000, () => phone.catchUp());
  },
  'app killed': (_, phone) => phone.kill(),
  'app about to die': ({ chance }, phone) => void (phone.writesLeft = chance.between(0, 12)),
  'power cut': (_, phone) => phone.sound && phone.cutPower(),
  'disk full': ({ chance, timeline }, phone) => {
    timeline.after(chance.between(0, 400), () => void (phone.full = true));
    timeline.after(chance.between(500, 8000), () => void (phone.full = false));
  },
  'journal lost': harm(({ rows }) => rows.clear()),
  'journal record damaged': harm(({ rows }, chance) =>
    tear(rows, chance, (row) => ({ ...row, body: row.body.slice(0, 30) })),
  ),
  'mirror lost': harm(({ mirror, carts }) => [mirror, carts].forEach((store) => store.clear())),
  'mirror record damaged': harm(({ mirror }, chance) =>
    tear(mirror, chance, (text) => text.slice(0, 30)),
  ),
  'catalogue lost': harm(({ pages }) => pages.clear()),
  'clock moved': ({ chance }, phone) => {
    const by = chance.between(-14 * HOUR, 14 * HOUR);
    phone.skew += by;
    phone.setBack ||= by < 0;
  },
  'hours pass': ({ chance, timeline, phones }) => {
    // A request is not left in flight across the leap.
    if (phones.some(({ app }) => app?.busy.size)) return false;
    return timeline.leap(chance.happens(0.1) ? 35 * 24 * HOUR : chance.between(HOUR, 13 * HOUR));
  },
  'session revoked': ({ server }, phone) =>
    void server.run('delete from sessions where deviceId = ?', phone.name),
  'user switched': async ({ chance }, phone) => {
    phone.signOut();
    await phone.signIn(chance.pick(phone.people));
    // A manager uploads what others of their business left behind.
    for (const [member, till] of phone.app?.ready ? phone.app.tills : [])
      if (member.tenantId === phone.member.tenantId && member !== phone.member)
        void till.sync.uploadAs(phone.app.apis.get(phone.member));
  },
  'workspace switched': ({ chance }, phone) =>
    !!phone.person && void (phone.member = chance.pick(phone.person)),
  'Retry all tapped': (_, phone) => phone.catchUp(),
  'price changed': async ({ chance, server }) => {
    const { owner, tenantId } = chance.pick(server.shops);
    const row = chance.pick(
      server.rows('select * from products where tenantId = ? order by sku', tenantId),
    );
    const product = { ...toProduct(row), price: row.price + chance.between(1, 500) };
    await saveProducts(await actFor(server.site, owner.membershipId), [product]);
  },
  'shift forced closed': async (world) => {
    const shift = liveShift(world);
    const body = { force: true, reason: 'Lost' };
    return (
      !!shift && asOwner(world, shift.tenantId, shiftsApi.close, { params: { id: shift.id }, body })
    );
  },
  'limits tightened unseen': (world) => {
    const shift = liveShift(world);
    if (shift) world.model.tightened.add(shift.id);
    return (
      !!shift && world.server.run('update shifts set maxSaleAmount = 12000 where id = ?', shift.id)
    );
  },
  'rejected sale accepted': async (world) => {
    const [sale] = world.server.rows("select * from sales where status = 'rejected' order by id");
    const body = { outcome: 'accepted', note: 'Checked' };
    return (
      !!sale && asOwner(world, sale.tenantId, salesApi.review, { params: { id: sale.id }, body })
    );
  },
};
