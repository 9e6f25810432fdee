import { hash, verify } from '@node-rs/argon2';

import { invalid, Refused } from '../refusal';
import { transact, type Site } from '../site';
import { toUser } from './sessions';
import { throttled } from './throttle';

import type { Visitor } from './actor';
import type { User } from '@companion/core';

/** Argon2id, at the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

interface Attempt {
  email: string;
  password: string;
  address: string;
}

async function ownerOf(site: Site, attempt: Attempt): Promise<User | undefined> {
  const row = await site.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', attempt.email)
    .executeTakeFirst();
  const right = await throttled(site, attempt, async () => {
    if (row?.passwordHash) return verify(row.passwordHash, attempt.password.normalize('NFKC'));
    // An unknown account takes as long as a wrong password.
    await hashPassword(attempt.password);
    return false;
  });
  return row && right ? toUser(row) : undefined;
}

export async function checkPassword(site: Site, attempt: Attempt): Promise<User> {
  const user = await ownerOf(site, attempt);
  if (!user) throw new Refused(401, 'wrong_password', 'The email or password is not right.');
  return user;
}

/** Ends every session of the user but the one named. */
export function storePassword(
  site: Site,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
): Promise<void> {
  return transact(site, async ({ db }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.deleteFrom('resetLinks').where('userId', '=', userId).execute();
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  });
}

export async function changePassword(
  visitor: Visitor,
  change: { currentPassword: string; newPassword: string; address: string },
): Promise<void> {
  const { user, session } = visitor;
  const attempt = { email: user.email, password: change.currentPassword, address: change.address };
  if (!(await ownerOf(visitor, attempt))) {
    throw invalid('currentPassword', 'That is not your current password.');
  }
  await storePassword(visitor, user.id, await hashPassword(change.newPassword), session.id);
}
