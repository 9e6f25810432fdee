import { approvalsApi } from '@companion/core';

import { sample } from '../testing/staff';

export const samples = [
  sample(approvalsApi.list, 'manager'),
  sample(approvalsApi.count, 'manager'),
  sample(approvalsApi.get, 'manager', 'change'),
  sample(approvalsApi.decide, 'manager', 'leave', () => ({ body: { decision: 'approve' } })),
  sample(approvalsApi.purchaseRequests, 'accountant'),
  sample(approvalsApi.enter, 'accountant', null, () => ({
    body: { type: 'procurement', summary: 'Shelving' },
  })),
];
