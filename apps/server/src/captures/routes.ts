import { capturesApi } from '@companion/core';

import { captureFile, getCapture, listCaptures } from './records';
import { reviewCapture } from './review';
import { uploadCapture } from './upload';
import { route } from '../http/route';

export const captureRoutes = [
  route(capturesApi.list, (actor, { query }) => listCaptures(actor, query)),
  route(capturesApi.get, (actor, { params }) => getCapture(actor, params.id)),
  route(capturesApi.file, (actor, { params }) => captureFile(actor, params.id)),
  route(capturesApi.upload, (actor, { query, body }) => uploadCapture(actor, query, body)),
  route(capturesApi.review, (actor, { params, body }) => reviewCapture(actor, params.id, body)),
];
