import { approvalsApi, documentsApi, leaveApi, payrollApi, payslipsApi } from '@companion/core';
import { expect, test } from 'vitest';

import { employStaff } from './people';
import { openWorld } from '../testing/world';

test.each(['2026-03-01T21:30:00Z', '2026-05-31T09:00:00Z'])(
  'the demo staff are in mid-life on %s',
  async (now) => {
    const { shop, clock, call } = await openWorld();
    clock.now = Date.parse(now);
    await employStaff(shop);
    const { employee } = shop.staff;
    const each = async (actor, route, name, query) =>
      (await call(actor, route, { query })).items.map((item) => item[name]);

    expect((await call(employee, leaveApi.balances)).items[0]).toMatchObject({
      type: 'annual',
      available: '3',
    });
    expect(await each(employee, leaveApi.requests, 'status')).toEqual(['rejected', 'approved']);
    expect(await each(employee, payslipsApi.list, 'status')).toEqual(['approved', 'paid', 'paid']);
    expect(await each(employee, documentsApi.list, 'title')).toEqual([
      'Employment contract',
      'Staff handbook',
    ]);
    expect(await each(shop.manager, payrollApi.runs, 'status')).toEqual([
      'draft',
      'approved',
      'paid',
      'paid',
    ]);
    expect(await each(shop.manager, approvalsApi.list, 'type', { status: 'pending' })).toEqual([
      'leave',
      'profile_change',
      'supplier_bill',
      'procurement',
    ]);
  },
);
