import { shiftsApi } from '@companion/core';

import { route } from '../http/route';
import { nowIso } from '../site';
import { ownShift } from './access';
import { checkIn } from './check-in';
import { closeShift } from './close';
import { storeEntries } from './entries';
import { listRegisters, listShifts } from './lists';
import { prepareShift } from './prepare';
import { reportOn } from './report';

export const shiftRoutes = [
  route(shiftsApi.registers, (actor, { query }) => listRegisters(actor, query)),
  route(shiftsApi.prepare, async (actor, { body }) => ({
    ...(await prepareShift(actor, body)),
    serverTime: nowIso(actor),
  })),
  route(shiftsApi.list, (actor, { query }) => listShifts(actor, query)),
  route(shiftsApi.report, async (actor, { params }) =>
    reportOn(actor, await ownShift(actor, params.id)),
  ),
  route(shiftsApi.close, (actor, { params, body }) => closeShift(actor, params.id, body)),
  route(shiftsApi.syncEntries, async (actor, { body }) => ({
    results: await storeEntries(actor, body.entries),
  })),
  route(shiftsApi.checkIn, (actor, { body }) => checkIn(actor, body)),
];
