import { randomBytes } from 'node:crypto';

import { toIso, type Page, type PageQuery, type Session, type User } from '@companion/core';

import { mapPage, pageOf } from '../db/paging';
import { prepared } from '../db/prepared';
import { found, Refused } from '../refusal';
import { digest, nowIso, type Site } from '../site';

import type { Visitor } from './actor';
import type { Row } from '../db/tables';

const IDLE_LIMIT_MS = 30 * 24 * 3_600_000;
const SEEN_PRECISION_MS = 60_000;

export const newToken = (): string => randomBytes(32).toString('base64url');

export const toUser = (row: Omit<Row<'users'>, 'passwordHash'>): User => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  deviceLockEnabled: row.deviceLockEnabled === 1,
  hideAmounts: row.hideAmounts === 1,
});

export interface Device {
  deviceId: string;
  deviceName: string;
}

/** Returns the token. Only its hash is stored. */
export async function openSession(site: Site, userId: string, device: Device): Promise<string> {
  const token = newToken();
  const now = nowIso(site);
  const { deviceId, deviceName } = device;
  await site.db
    .insertInto('sessions')
    .values({
      id: site.newId(),
      userId,
      tokenHash: digest(token),
      deviceId,
      deviceName,
      createdAt: now,
      lastSeenAt: now,
    })
    .execute();
  return token;
}

const idleSince = (site: Site): string => toIso(site.now() - IDLE_LIMIT_MS);

const sessionWithHash = prepared((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'sessions.id as sessionId',
      'deviceId',
      'lastSeenAt',
      'users.id',
      'email',
      'displayName',
      'deviceLockEnabled',
      'hideAmounts',
    ])
    .where('tokenHash', '=', tokenHash),
);

export async function recognise(site: Site, token: string): Promise<Visitor> {
  const [row] = await sessionWithHash(site, digest(token)).execute();
  if (!row || row.lastSeenAt < idleSince(site)) {
    throw new Refused(401, 'signed_out', 'Sign in to continue.');
  }
  if (site.now() - Date.parse(row.lastSeenAt) > SEEN_PRECISION_MS) {
    await site.db
      .updateTable('sessions')
      .set({ lastSeenAt: nowIso(site) })
      .where('id', '=', row.sessionId)
      .execute();
  }
  return { ...site, user: toUser(row), session: { id: row.sessionId, deviceId: row.deviceId } };
}

export async function listSessions(visitor: Visitor, query: PageQuery): Promise<Page<Session>> {
  const live = visitor.db
    .selectFrom('sessions')
    .select(['id', 'userId', 'deviceName', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', visitor.user.id)
    .where('lastSeenAt', '>=', idleSince(visitor));
  const page = await pageOf(live, { by: 'createdAt', descending: true }, query);
  return mapPage(page, (row) => ({ ...row, current: row.id === visitor.session.id }));
}

export async function revokeSession(visitor: Visitor, id: string): Promise<void> {
  const revoked = await visitor.db
    .deleteFrom('sessions')
    .where('id', '=', id)
    .where('userId', '=', visitor.user.id)
    .returning('id')
    .executeTakeFirst();
  found(revoked, 'session');
}
