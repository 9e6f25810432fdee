import { leaveApi } from '@companion/core';

import { march, sample } from '../testing/staff';

export const samples = [
  sample(leaveApi.balances, 'employee'),
  sample(leaveApi.requests, 'employee'),
  sample(leaveApi.get, 'employee', 'leave'),
  sample(leaveApi.request, 'employee', null, () => ({ body: march(10) })),
  sample(leaveApi.cancel, 'employee', 'leave'),
  sample(leaveApi.setBalance, 'manager', 'employee', () => ({
    body: { type: 'study', balance: '2.5' },
  })),
];
