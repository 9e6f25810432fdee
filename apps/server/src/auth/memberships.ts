import {
  BUSINESS_ROLES,
  ROLE_PERMISSIONS,
  withImplied,
  type Account,
  type Membership,
  type User,
} from '@companion/core';

import { prepared } from '../db/prepared';
import { forbidden } from '../refusal';
import { toUser } from './sessions';

import type { Actor, Visitor } from './actor';
import type { Db } from '../db/open';
import type { Row } from '../db/tables';
import type { Site } from '../site';

const MEMBERSHIP_COLUMNS = [
  'memberships.id as membershipId',
  'memberships.userId',
  'memberships.tenantId',
  'kind',
  'role',
  'grants',
  'locationIds',
  'tenants.name',
  'currency',
  'currencyDigits',
  'timeZone',
  'modules',
  'workingDays',
  'offlineSellingEnabled',
  'receiptHeader',
  'receiptFooter',
] as const;

type MembershipRow = Omit<Row<'memberships'> & Row<'tenants'>, 'id' | 'catalogueRevision'> & {
  membershipId: string;
};

function permissionsOf({ kind, role, grants }: MembershipRow): string[] {
  if (kind === 'employee') return [...ROLE_PERMISSIONS.employee];
  const preset = BUSINESS_ROLES.find((name) => name === role);
  const granted: string[] = JSON.parse(grants);
  return [...new Set(withImplied([...(preset ? ROLE_PERMISSIONS[preset] : []), ...granted]))];
}

function toMembership(row: MembershipRow): Membership {
  return {
    id: row.membershipId,
    userId: row.userId,
    tenantId: row.tenantId,
    kind: row.kind,
    role: row.role,
    permissions: permissionsOf(row),
    modules: JSON.parse(row.modules),
    locationIds: JSON.parse(row.locationIds ?? 'null'),
    tenant: {
      id: row.tenantId,
      name: row.name,
      currency: row.currency,
      currencyDigits: row.currencyDigits,
      timeZone: row.timeZone,
      offlineSellingEnabled: row.offlineSellingEnabled === 1,
      workingDays: JSON.parse(row.workingDays),
      receiptHeader: row.receiptHeader,
      receiptFooter: row.receiptFooter,
    },
  };
}

/** An employee workspace exists only while the business has the HR module on. */
const hasWorkspace = ({ kind, modules }: Membership): boolean =>
  kind === 'business' || modules.includes('hr');

const membershipsOf = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('tenants', 'tenants.id', 'memberships.tenantId')
    .select(MEMBERSHIP_COLUMNS)
    .where('memberships.userId', '=', userId);

export async function accountOf(site: Site, user: User): Promise<Account> {
  const rows = await membershipsOf(site.db, user.id)
    .orderBy('kind')
    .orderBy('memberships.id')
    .execute();
  return { user, memberships: rows.map(toMembership).filter(hasWorkspace) };
}

const ownMembership = prepared((db, userId: string, id: string) =>
  membershipsOf(db, userId).where('memberships.id', '=', id),
);

/** Permissions are read afresh for every request, so a change takes effect at once. */
export async function actAs(visitor: Visitor, membershipId: string): Promise<Actor> {
  const [row] = await ownMembership(visitor, visitor.user.id, membershipId).execute();
  const membership = row && toMembership(row);
  if (!membership || !hasWorkspace(membership)) throw forbidden();
  return { ...visitor, membership, tenantId: membership.tenantId };
}

/** Acts for a member without a sign-in. For the command line, whose user holds the database. */
export async function actFor(site: Site, membershipId: string): Promise<Actor> {
  const row = await site.db
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.userId', 'users.id')
    .selectAll('users')
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();
  return actAs(
    { ...site, user: toUser(row), session: { id: '', deviceId: 'command' } },
    membershipId,
  );
}
