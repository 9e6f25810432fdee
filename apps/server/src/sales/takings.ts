import { businessDay, businessDaySpan, type Takings } from '@companion/core';
import { sql, type RawBuilder } from 'kysely';

import { salesOf } from './rows';
import { atPermittedLocation, demand, may, type Actor } from '../auth/actor';

/** A sale counts on the day it was rung, and a payback on the day and at the till that paid it. */
export async function takingsToday(actor: Actor): Promise<Takings> {
  demand(actor, 'pos.sell', 'pos.manage');
  const { timeZone } = actor.membership.tenant;
  const now = actor.now();
  const { start, end } = businessDaySpan(now, timeZone);
  const scope = may(actor, 'pos.manage') ? 'business' : 'own';
  const inScope: RawBuilder<boolean> =
    scope === 'business'
      ? atPermittedLocation(actor, 'locationId')
      : sql`${sql.ref('cashierId')} = ${actor.user.id}`;

  const { saleCount, salesTotal } = await salesOf(actor)
    .select((eb) => [
      eb.fn.countAll<number>().as('saleCount'),
      eb.fn.coalesce(eb.fn.sum<number>('total'), eb.lit(0)).as('salesTotal'),
    ])
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .where('status', '=', 'synced')
    .where(inScope)
    .executeTakeFirstOrThrow();
  const { paidBack } = await actor.db
    .selectFrom('paybacks')
    .innerJoin('shifts', (join) =>
      join
        .onRef('shifts.tenantId', '=', 'paybacks.tenantId')
        .onRef('shifts.id', '=', 'paybacks.shiftId'),
    )
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('amount'), eb.lit(0)).as('paidBack'))
    .where('paybacks.tenantId', '=', actor.tenantId)
    .where('paybacks.createdAt', '>=', start)
    .where('paybacks.createdAt', '<', end)
    // A return gives back a rejected sale's money, which was never counted.
    .where('kind', '!=', 'return')
    .where(inScope)
    .executeTakeFirstOrThrow();

  const day = businessDay(now, timeZone);
  return { day, scope, saleCount, salesTotal, paidBack, total: salesTotal - paidBack };
}
