import { leaveApi } from '@companion/core';

import { ownBalances, setBalance } from './balances';
import { cancelLeave, getOwnLeave, listOwnLeave, requestLeave } from './requests';
import { route } from '../http/route';

export const leaveRoutes = [
  route(leaveApi.balances, async (actor) => ({
    items: await ownBalances(actor),
    nextCursor: null,
  })),
  route(leaveApi.requests, (actor, { query }) => listOwnLeave(actor, query)),
  route(leaveApi.get, (actor, { params }) => getOwnLeave(actor, params.id)),
  route(leaveApi.request, (actor, { body }) => requestLeave(actor, body)),
  route(leaveApi.cancel, (actor, { params }) => cancelLeave(actor, params.id)),
  route(leaveApi.setBalance, async (actor, { params, body }) => ({
    items: await setBalance(actor, params.id, body),
    nextCursor: null,
  })),
];
