import { randomUUID } from 'node:crypto';

import { capturesApi } from '@companion/core';

import { scanDue } from './scanner';
import { pdfHolding, upload } from '../testing/warehouse';

const inReview = (build) => async (world, shop) => {
  const { id } = await upload(world, pdfHolding('bill'), shop.warehouse);
  await scanDue(world.site);
  return { as: shop.accountant, ...build({ id }) };
};

export const samples = [
  [capturesApi.list, inReview(() => ({}))],
  [capturesApi.get, inReview((params) => ({ params }))],
  [capturesApi.file, inReview((params) => ({ params }))],
  [capturesApi.upload, inReview(() => ({ query: { id: randomUUID() }, body: pdfHolding('new') }))],
  [capturesApi.review, inReview((params) => ({ params, body: { outcome: 'accepted' } }))],
];
