import { warehouseApi } from '@companion/core';

import { draftOf, submit } from '../testing/warehouse';

const transfer = (world, shop) => draftOf(world, 'transfer_request', { MILK: 2 }, { shop });

const onSubmitted = (body) => async (world, shop) => {
  const { id } = await submit(world, transfer(world, shop), shop.warehouse);
  return { as: shop.manager, params: { id }, body };
};

export const samples = [
  [
    warehouseApi.list,
    async (world, shop) =>
      (await submit(world, transfer(world, shop), shop.warehouse)) && { as: shop.warehouse },
  ],
  [warehouseApi.get, onSubmitted()],
  [
    warehouseApi.submit,
    async (world, shop) => ({ as: shop.warehouse, body: transfer(world, shop) }),
  ],
  [warehouseApi.post, onSubmitted({})],
  [warehouseApi.reject, onSubmitted({ comment: 'Not needed' })],
];
