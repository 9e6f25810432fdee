import { demand, write, type Actor } from './actor';
import { deadLink, newLink, spendLink } from './links';
import { actFor } from './memberships';
import { checkPassword, hashPassword } from './passwords';
import { createUser } from '../business/accounts';
import { access, applyAccess, checkAccess, hasMember, type Access } from '../business/members';
import { conflict, found, invalid } from '../refusal';
import { digest, nowIso, type Site } from '../site';

import type { Row } from '../db/tables';

export const INVITATION_DAYS = 7;

export type Invitee = Access & { displayName: string; email: string };
export type Invitation = Invitee & { id: string; expiresAt: string };

const toInvitation = (row: Row<'invitations'>): Invitation => ({
  ...access.parse(JSON.parse(row.access)),
  id: row.id,
  displayName: row.displayName,
  email: row.email,
  expiresAt: row.expiresAt,
});

/** Returns the path of a one-time link, which replaces any earlier one for this email. */
export function invite(actor: Actor, { displayName, email, ...wanted }: Invitee): Promise<string> {
  demand(actor, 'business.setup');
  return write(actor, async (inside) => {
    await checkAccess(inside, wanted);
    if (await hasMember(inside, email))
      throw invalid('email', 'This person already has access. Change it on their own page.');
    const { token, stored } = newLink(inside, INVITATION_DAYS * 24);
    const offer = {
      ...stored,
      displayName,
      access: JSON.stringify(access.parse(wanted)),
      issuedBy: inside.user.id,
    };
    await inside.db
      .insertInto('invitations')
      .values({ ...offer, id: inside.newId(), tenantId: inside.tenantId, email })
      .onConflict((clash) => clash.columns(['tenantId', 'email']).doUpdateSet(offer))
      .execute();
    return `/office/join/${token}`;
  });
}

export async function listInvitations(actor: Actor): Promise<Invitation[]> {
  demand(actor, 'business.setup');
  const rows = await actor.db
    .selectFrom('invitations')
    .selectAll()
    .where('tenantId', '=', actor.tenantId)
    .orderBy('email')
    .execute();
  return rows.map(toInvitation);
}

export const findInvitation = async (actor: Actor, id: string): Promise<Invitation> =>
  found(
    (await listInvitations(actor)).find((invitation) => invitation.id === id),
    'invitation',
  );

export async function withdrawInvitation(actor: Actor, id: string): Promise<void> {
  await findInvitation(actor, id);
  await actor.db.deleteFrom('invitations').where('id', '=', id).execute();
}

const hasLogin = async ({ db }: Site, email: string): Promise<boolean> =>
  (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) !==
  undefined;

export async function liveInvitation(
  site: Site,
  token: string,
): Promise<Invitation & { inviter: Actor; hasLogin: boolean }> {
  const row = await site.db
    .selectFrom('invitations')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'issuedBy')
        .onRef('memberships.tenantId', '=', 'invitations.tenantId')
        .on('role', '=', 'owner'),
    )
    .selectAll('invitations')
    .select('memberships.id as membershipId')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', nowIso(site))
    .executeTakeFirst();
  if (!row) throw deadLink();
  const inviter = await actFor(site, row.membershipId);
  return { ...toInvitation(row), inviter, hasLogin: await hasLogin(site, row.email) };
}

/**
 * The inviter holds the link too, so it never sets the password of a login that exists: its
 * holder must give that password instead. Returns the login's id.
 */
export async function acceptInvitation(
  site: Site,
  token: string,
  { password, address }: { password: string; address: string },
): Promise<string> {
  const invitation = await liveInvitation(site, token);
  const { inviter, email, displayName } = invitation;
  const user = invitation.hasLogin ? await checkPassword(site, { email, password, address }) : null;
  const passwordHash = user ? null : await hashPassword(password);
  return write(inviter, async (inside) => {
    await spendLink(inside, 'invitations', token);
    if (!user && (await hasLogin(inside, email)))
      throw conflict('login_exists', 'This email has just been given a login. Enter its password.');
    const userId = user?.id ?? (await createUser(inside, { email, displayName, passwordHash }));
    await applyAccess(inside, userId, invitation);
    return userId;
  });
}
