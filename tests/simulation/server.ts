import { chanceFrom } from './chance';
import { START } from './timeline';
import { openSession } from '../../apps/server/src/auth/sessions';
import { connectSqlite, openSqlite } from '../../apps/server/src/db/open';
import { openStaffedShop } from '../../apps/server/src/demo/cast';
import { SUNRISE } from '../../apps/server/src/demo/plans';
import { openShop } from '../../apps/server/src/demo/shop';
import { createApp } from '../../apps/server/src/http/app';
import { openSite } from '../../apps/server/src/site';
import { wireTo } from '../../apps/server/src/testing/wire';

export const SKUS = ['BREAD', 'MILK', 'TOMATO', 'GAS', 'SAMOSA', 'SODA', 'BREAKFAST', 'SNACK'];

const PLAN = {
  ...SUNRISE,
  products: SUNRISE.products.filter(({ sku }) => SKUS.includes(sku)),
  limits: { maxSaleAmount: 150_000, maxOfflineTotal: 250_000 },
};

const memberOf = ({ user, membership, tenantId }) => ({
  userId: user.id,
  membershipId: membership.id,
  tenantId,
});

/** Two businesses with one owner. The cashier works at both. */
async function found() {
  const connection = connectSqlite(':memory:');
  const site = await openSite(openSqlite(connection), {
    now: () => START,
    newId: chanceFrom('shops').id,
  });
  const first = await openStaffedShop(site, PLAN, { domain: 'shop.test', passwordHash: null });
  const second = await openShop(site, first.owner.user.id, { ...PLAN, name: 'Second shop' });
  const moonlighter = await second.join(first.cashier.user.id, 'cashier');
  return {
    image: connection.serialize(),
    shops: [first, second].map(({ owner, tills, storeId }) => ({
      owner: memberOf(owner),
      tenantId: owner.tenantId,
      tills,
      storeId,
    })),
    members: {
      cashier: [first.cashier, moonlighter].map(memberOf),
      manager: [memberOf(first.manager)],
      owner: [first.owner, second.owner].map(memberOf),
    },
  };
}

let founded;

/** The real server on its own copy of those businesses. It can be killed at any statement of a request. */
export async function openServer({ chance, timeline }) {
  const { image, ...businesses } = await (founded ??= found());
  const connection = connectSqlite(image);
  let statementsLeft = Infinity;

  const mortal = {
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
    prepare(text) {
      const statement = connection.prepare(text);
      // A rollback is let through: it is what recovery does to a dead process's transaction.
      const guard = (method) => (values) => {
        if (text !== 'rollback' && statementsLeft-- <= 0) throw new Error('Killed');
        return statement[method](values);
      };
      return { reader: statement.reader, all: guard('all'), run: guard('run') };
    },
  };
  const site = await openSite(openSqlite(mortal), { now: () => timeline.now, newId: chance.id });
  const app = createApp(site);
  const statements = new Map();
  function prepared(text) {
    if (!statements.has(text)) statements.set(text, connection.prepare(text));
    return statements.get(text);
  }

  return {
    ...businesses,
    site,
    close: () => connection.close(),
    rows: (text, ...values) => prepared(text).all(values),
    run: (text, ...values) => prepared(text).run(values),
    signIn: (userId, deviceId) => openSession(site, userId, { deviceId, deviceName: deviceId }),
    /** Gives no reply if the server is killed, which happens after `dieAfter` statements. */
    async handle(credentials, request, dieAfter = Infinity) {
      statementsLeft = dieAfter;
      const reply = await wireTo(app.request, () => credentials)(request);
      statementsLeft = Infinity;
      return dieAfter === Infinity ? reply : undefined;
    },
  };
}
