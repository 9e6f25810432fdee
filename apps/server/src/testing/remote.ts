import { randomUUID } from 'node:crypto';

import { authApi, catalogueApi, createClient, salesApi, shiftsApi, toMilli } from '@companion/core';

import { wireTo } from './wire';

/** The demo's manager, signed in over HTTP. `address` gives where the server now listens. */
export async function remoteManager(address) {
  const credentials = {};
  const clientAt = (where) =>
    createClient(
      wireTo(
        (path, request) => fetch(new URL(path, where()), request),
        () => credentials,
      ),
    );
  const api = clientAt(address);
  async function signIn() {
    const login = { email: 'manager@demo.test', password: 'demo-password' };
    const body = { ...login, deviceId: 'test', deviceName: 'Test' };
    const { token, memberships } = await api.call(authApi.login, { body });
    Object.assign(credentials, { token, membershipId: memberships[0].id });
  }
  await signIn();

  /** A shift on the first register, with a maker of one-line sales for it. */
  async function openShift() {
    const [register] = (await api.call(shiftsApi.registers, {})).items;
    const [product] = (
      await api.call(catalogueApi.products, { query: { q: 'MILK' } })
    ).items.filter(({ sku }) => sku === 'MILK');
    const body = { registerId: register.id, openingFloat: 0 };
    const { id } = await api.call(shiftsApi.prepare, { body });
    let sequence = 0;
    return {
      price: product.price,
      sale: () => ({
        id: randomUUID(),
        shiftId: id,
        sequence: ++sequence,
        lines: [{ productId: product.id, qty: '1', unitPrice: product.price }],
        total: product.price,
        payments: [{ method: 'cash', amount: product.price }],
        change: 0,
        createdOffline: sequence % 2 === 0,
        createdAt: new Date().toISOString(),
      }),
      report: () => api.call(shiftsApi.report, { params: { id } }),
      async onHand() {
        const { items } = await api.call(catalogueApi.stock, { params: { id: product.id } });
        return (
          toMilli(items.find((level) => level.locationId === register.locationId).onHand) / 1000
        );
      },
      async storedIds() {
        const ids = [];
        let cursor;
        do {
          const page = await api.call(salesApi.list, {
            query: { shiftId: id, limit: 200, cursor },
          });
          ids.push(...page.items.map((sale) => sale.id));
          cursor = page.nextCursor;
        } while (cursor);
        return ids.sort();
      },
    };
  }
  return { api, clientAt, signIn, openShift };
}
