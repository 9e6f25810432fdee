import { field, toIso } from '@companion/core';

import { demand, type Actor } from './actor';
import { hashPassword, storePassword } from './passwords';
import { newToken } from './sessions';
import { conflict, found, Refused, validated } from '../refusal';
import { digest, nowIso, transact, type Site } from '../site';

export const RESET_HOURS = 24;

/** A token to hand out, and all that is stored of it. */
export function newLink(
  site: Site,
  hours: number,
): { token: string; stored: { tokenHash: string; expiresAt: string } } {
  const token = newToken();
  const expiresAt = toIso(site.now() + hours * 3_600_000);
  return { token, stored: { tokenHash: digest(token), expiresAt } };
}

export const deadLink = (): Refused =>
  new Refused(404, 'dead_link', 'It was used, replaced or has expired. Ask for a new one.');

/** True when the login belongs to a business, and every business it belongs to is this owner's. */
async function governs({ db }: Site, ownerId: string, userId: string): Promise<boolean> {
  const rows = await db
    .selectFrom('memberships')
    .select(['userId', 'tenantId', 'role'])
    .where('userId', 'in', [ownerId, userId])
    .execute();
  const owned = rows.filter((row) => row.userId === ownerId && row.role === 'owner');
  const used = rows.filter((row) => row.userId === userId);
  return used.length > 0 && used.every((row) => owned.some((own) => own.tenantId === row.tenantId));
}

async function issueReset(site: Site, userId: string, issuedBy: string | null): Promise<string> {
  const { token, stored } = newLink(site, RESET_HOURS);
  await site.db
    .insertInto('resetLinks')
    .values({ userId, ...stored, issuedBy })
    .onConflict((clash) => clash.column('userId').doUpdateSet({ ...stored, issuedBy }))
    .execute();
  return `/office/reset/${token}`;
}

/**
 * The path of a one-time link that sets this login's password, replacing any earlier link.
 * It checks no permission: it is for the command line, whose user holds the database.
 */
export async function resetPathFor(site: Site, email: string): Promise<string> {
  const user = await site.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', validated(field.email, email))
    .executeTakeFirst();
  return issueReset(site, found(user, 'login').id, null);
}

/** The same for an owner, who holds the link and so must not reach another business with it. */
export async function resetPathForMember(actor: Actor, userId: string): Promise<string> {
  demand(actor, 'business.setup');
  if (!(await governs(actor, actor.user.id, userId))) {
    throw conflict(
      'shared_login',
      'Another business uses this login, so only whoever runs the server can reset it.',
    );
  }
  return issueReset(actor, userId, actor.user.id);
}

/** An owner's link is judged again on use: the person may since have joined another business. */
export async function liveReset(
  site: Site,
  token: string,
): Promise<{ userId: string; email: string }> {
  const link = await site.db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'resetLinks.userId')
    .select(['userId', 'email', 'issuedBy'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', nowIso(site))
    .executeTakeFirst();
  if (!link || (link.issuedBy && !(await governs(site, link.issuedBy, link.userId))))
    throw deadLink();
  return link;
}

/** Of two requests that race, only one deletes the row. */
export async function spendLink(
  { db }: Site,
  table: 'resetLinks' | 'invitations' | 'setupLinks',
  token: string,
): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom(table)
    .where('tokenHash', '=', digest(token))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw deadLink();
}

/** Sets the password, ends every session of the login, and returns its id. */
export async function resetPassword(site: Site, token: string, password: string): Promise<string> {
  const passwordHash = await hashPassword(password);
  return transact(site, async (inside) => {
    const { userId } = await liveReset(inside, token);
    await spendLink(inside, 'resetLinks', token);
    await storePassword(inside, userId, passwordHash);
    return userId;
  });
}
