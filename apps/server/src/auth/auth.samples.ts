import { authApi } from '@companion/core';

import { hashPassword, storePassword } from './passwords';
import { openSession, recognise } from './sessions';

const plain =
  (input = {}) =>
  async (_, shop) => ({ as: shop.cashier, ...input });

export const samples = [
  [authApi.logout, plain()],
  [authApi.me, plain()],
  [authApi.sessions, plain()],
  [authApi.savePreferences, plain({ body: { deviceLockEnabled: true, hideAmounts: true } })],
  [
    authApi.changePassword,
    async (world, shop) => {
      await storePassword(world.site, shop.cashier.user.id, await hashPassword('old-password'));
      return {
        as: shop.cashier,
        body: { currentPassword: 'old-password', newPassword: 'a-new-password' },
      };
    },
  ],
  [
    authApi.revokeSession,
    async ({ site }, shop) => {
      const token = await openSession(site, shop.cashier.user.id, {
        deviceId: 'b',
        deviceName: 'Spare',
      });
      return { as: shop.cashier, params: { id: (await recognise(site, token)).session.id } };
    },
  ],
];
