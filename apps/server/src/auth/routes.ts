import { authApi } from '@companion/core';

import { flag } from '../db/tables';
import { DONE, route } from '../http/route';
import { nowIso } from '../site';
import { accountOf } from './memberships';
import { changePassword, checkPassword } from './passwords';
import { listSessions, openSession, revokeSession } from './sessions';

export const authRoutes = [
  route(authApi.health, async (site) => ({
    service: 'business-companion' as const,
    serverTime: nowIso(site),
  })),
  route(authApi.login, async (site, { body, address }) => {
    const user = await checkPassword(site, { ...body, address });
    return { token: await openSession(site, user.id, body), ...(await accountOf(site, user)) };
  }),
  route(authApi.logout, (visitor) => revokeSession(visitor, visitor.session.id).then(DONE)),
  route(authApi.changePassword, (visitor, { body, address }) =>
    changePassword(visitor, { ...body, address }).then(DONE),
  ),
  route(authApi.me, (visitor) => accountOf(visitor, visitor.user)),
  route(authApi.savePreferences, ({ db, user }, { body }) =>
    db
      .updateTable('users')
      .set({ deviceLockEnabled: flag(body.deviceLockEnabled), hideAmounts: flag(body.hideAmounts) })
      .where('id', '=', user.id)
      .execute()
      .then(DONE),
  ),
  route(authApi.sessions, (visitor, { query }) => listSessions(visitor, query)),
  route(authApi.revokeSession, (visitor, { params }) =>
    revokeSession(visitor, params.id).then(DONE),
  ),
];
