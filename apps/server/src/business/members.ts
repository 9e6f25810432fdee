import {
  BUSINESS_ROLES,
  isPermission,
  ROLE_PERMISSIONS,
  type Page,
  type PageQuery,
  type Permission,
} from '@companion/core';
import { z } from 'zod';

import { createMembership } from './accounts';
import { demand, write, type Actor } from '../auth/actor';
import { mapPage, pageOf } from '../db/paging';
import { giveEmployeeAccess, removeEmployeeAccess } from '../people/access';
import { employeeOfUser, findEmployee } from '../people/records';
import { conflict, found, invalid } from '../refusal';

/** What only an owner holds is never an extra: whoever sets up people could make themselves one. */
export const GRANTABLE: readonly Permission[] = ROLE_PERMISSIONS.manager;

export const NEW_RECORD = 'new';

/** All that one login may do in one business. */
export const access = z.object({
  /** Null gives no business workspace. */
  role: z.enum(BUSINESS_ROLES).nullable(),
  grants: z.array(z.enum(GRANTABLE)),
  /** Empty allows every location. */
  locationIds: z.array(z.string()),
  /** The employee record that their employee workspace shows, `NEW_RECORD`, or null for none. */
  employee: z.string().nullable(),
});
export type Access = z.infer<typeof access>;

export interface Member extends Access {
  /** The login's id. */
  id: string;
  displayName: string;
  email: string;
}

const NO_ACCESS: Access = { role: null, grants: [], locationIds: [], employee: null };

const membersOf = ({ db, tenantId }: Actor) => {
  const own = db.selectFrom('memberships').where('tenantId', '=', tenantId);
  const roles = own.selectAll().where('kind', '=', 'business');
  const records = db
    .selectFrom('employees')
    .select(['id', 'userId'])
    .where('tenantId', '=', tenantId);
  return db
    .selectFrom('users')
    .leftJoin(roles.as('business'), 'business.userId', 'users.id')
    .leftJoin(records.as('record'), 'record.userId', 'users.id')
    .select(['users.id', 'displayName', 'email', 'role', 'grants', 'locationIds'])
    .select('record.id as employee')
    .where('users.id', 'in', own.select('userId'));
};

type MemberRow = Awaited<ReturnType<ReturnType<typeof membersOf>['executeTakeFirstOrThrow']>>;

const toMember = (row: MemberRow): Member => ({
  ...row,
  role: BUSINESS_ROLES.find((role) => role === row.role) ?? null,
  grants: JSON.parse(row.grants ?? '[]').filter(isPermission),
  locationIds: JSON.parse(row.locationIds ?? '[]'),
});

export async function listMembers(actor: Actor, query: PageQuery): Promise<Page<Member>> {
  demand(actor, 'business.setup');
  const page = await pageOf(membersOf(actor), { by: 'displayName', table: 'users' }, query);
  return mapPage(page, toMember);
}

export async function findMember(actor: Actor, userId: string): Promise<Member> {
  demand(actor, 'business.setup');
  const row = await membersOf(actor).where('users.id', '=', userId).executeTakeFirst();
  return toMember(found(row, 'person'));
}

export const hasMember = async (actor: Actor, email: string): Promise<boolean> =>
  (await membersOf(actor).where('email', '=', email).executeTakeFirst()) !== undefined;

export async function checkAccess(actor: Actor, wanted: Access): Promise<void> {
  const { db, tenantId } = actor;
  if (wanted.employee && wanted.employee !== NEW_RECORD) await findEmployee(actor, wanted.employee);
  if (!wanted.role && !wanted.employee)
    throw invalid('role', 'Choose a role, or give employee access.');
  if (!wanted.grants.every((grant) => GRANTABLE.includes(grant)))
    throw invalid('grants', 'Only an owner can hold that permission.');
  const locations = await db
    .selectFrom('locations')
    .select('id')
    .where('tenantId', '=', tenantId)
    .execute();
  for (const id of wanted.locationIds)
    found(
      locations.find((it) => it.id === id),
      'location',
    );
}

/** A membership that stays keeps its id, because devices file their unsynced work under it. */
async function setRole(actor: Actor, userId: string, wanted: Access): Promise<void> {
  const { db, tenantId } = actor;
  const { role, grants, locationIds } = wanted;
  const held = await db
    .deleteFrom('memberships')
    .where((eb) => eb.and({ userId, tenantId, kind: 'business' }))
    .returning('id')
    .executeTakeFirst();
  if (!role) return;
  const limited = role !== 'owner' && locationIds.length > 0;
  const membership = { userId, tenantId, role, grants, locationIds: limited ? locationIds : null };
  await createMembership(actor, { id: held?.id, ...membership });
}

async function setRecord(actor: Actor, userId: string, { employee }: Access): Promise<void> {
  if (employee !== (await employeeOfUser(actor, userId))?.id)
    await removeEmployeeAccess(actor, userId);
  if (!employee) return;
  const employeeId = employee === NEW_RECORD ? undefined : employee;
  await giveEmployeeAccess(actor, { userId, employeeId });
}

/** Runs inside `write`. */
export async function applyAccess(actor: Actor, userId: string, wanted: Access): Promise<void> {
  demand(actor, 'business.setup');
  const { db, tenantId } = actor;
  await setRole(actor, userId, wanted);
  await setRecord(actor, userId, wanted);

  const owners = db
    .selectFrom('memberships')
    .select('userId')
    .where((eb) => eb.and({ tenantId, role: 'owner' }));
  if (!(await owners.executeTakeFirst()))
    throw conflict('last_owner', 'A business needs an owner. Make someone else an owner first.');
  // A former owner may still hold the links that they made, and could let themselves back in.
  await db
    .deleteFrom('invitations')
    .where('tenantId', '=', tenantId)
    .where('issuedBy', 'not in', owners)
    .execute();
}

export function changeAccess(actor: Actor, userId: string, wanted: Access): Promise<void> {
  return write(actor, async (inside) => {
    await findMember(inside, userId);
    await checkAccess(inside, wanted);
    await applyAccess(inside, userId, wanted);
  });
}

/** The login stays, with its other businesses, and so do the records that name it. */
export function removeMember(actor: Actor, userId: string): Promise<void> {
  return write(actor, async (inside) => {
    await findMember(inside, userId);
    await applyAccess(inside, userId, NO_ACCESS);
  });
}
