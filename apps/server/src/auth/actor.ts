import { can, type Membership, type Permission, type User } from '@companion/core';
import { sql } from 'kysely';

import { forbidden } from '../refusal';
import { transact, type Site } from '../site';

export interface Visitor extends Site {
  user: User;
  session: { id: string; deviceId: string };
}

/** A signed-in user acting through one membership. Services scope every query to `tenantId`. */
export interface Actor extends Visitor {
  membership: Membership;
  tenantId: string;
}

/** All that a query needs in order to stay within one business. */
export type Scope = Pick<Actor, 'db' | 'tenantId'>;

export const may = (actor: Actor, ...anyOf: Permission[]): boolean =>
  can(actor.membership, ...anyOf);

export function demand(actor: Actor, ...anyOf: Permission[]): void {
  if (!may(actor, ...anyOf)) throw forbidden();
}

export const mayUseLocation = ({ membership }: Actor, locationId: string): boolean =>
  membership.locationIds?.includes(locationId) ?? true;

/** A query condition: the column names a location that the actor may use. */
export function atPermittedLocation({ membership: { locationIds } }: Actor, column: string) {
  if (!locationIds) return sql<boolean>`1 = 1`;
  return sql<boolean>`${sql.ref(column)} in (${sql.join(['', ...locationIds])})`;
}

/**
 * A transaction that is the business's only writer: SQLite has one writer anyway, and PostgreSQL
 * takes a lock for the business. What it reads stays true until it commits, on any number of
 * server processes, so a service checks a balance and then writes.
 */
export function write<A extends Site & { tenantId: string }, Value>(
  actor: A,
  work: (actor: A) => Promise<Value>,
): Promise<Value> {
  return transact(actor, async (inside) => {
    if (inside.engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(hashtextextended(${inside.tenantId}, 0))`.execute(
        inside.db,
      );
    }
    return work(inside);
  });
}
