import { salesApi } from '@companion/core';

export const samples = [[salesApi.takings, async (_, shop) => ({ as: shop.cashier })]];
