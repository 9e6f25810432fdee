import { deadLink, newLink, spendLink } from '../auth/links';
import { hashPassword } from '../auth/passwords';
import { createUser } from '../business/accounts';
import { openBusiness, type BusinessBasics } from '../business/settings';
import { digest, nowIso, transact, type Site } from '../site';

export const SETUP_HOURS = 24;

export const hasAccounts = async ({ db }: Site): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;

/** Returns a token that replaces any earlier one. Only its hash is stored. */
export async function issueSetupToken(site: Site): Promise<string> {
  const { token, stored } = newLink(site, SETUP_HOURS);
  await site.db
    .insertInto('setupLinks')
    .values({ id: 1, ...stored })
    .onConflict((clash) => clash.column('id').doUpdateSet(stored))
    .execute();
  return token;
}

export async function isSetupToken(site: Site, token: string): Promise<boolean> {
  const link = await site.db
    .selectFrom('setupLinks')
    .select('id')
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', nowIso(site))
    .executeTakeFirst();
  return link !== undefined && !(await hasAccounts(site));
}

/** Spends the token on an owner and a business that is ready to sell. Returns the owner's id. */
export async function createFirstOwner(
  site: Site,
  token: string,
  details: BusinessBasics & { displayName: string; email: string; password: string },
): Promise<string> {
  const { displayName, email, password, ...business } = details;
  const passwordHash = await hashPassword(password);
  return transact(site, async (inside) => {
    if (!(await isSetupToken(inside, token))) throw deadLink();
    await spendLink(inside, 'setupLinks', token);
    const userId = await createUser(inside, { email, displayName, passwordHash });
    await openBusiness(inside, userId, business);
    return userId;
  });
}
