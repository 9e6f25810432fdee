import { field, MODULES, newPassword, toIso } from '@companion/core';
import { codes } from 'currency-codes';
import { z } from 'zod';

import { actFor } from '../auth/memberships';
import { hashPassword } from '../auth/passwords';
import { newToken } from '../auth/sessions';
import { createMembership, createTenant, createUser } from '../business/accounts';
import { addLocation, addRegister } from '../business/places';
import { digest, nowIso, transact, type Site } from '../site';

export const SETUP_HOURS = 24;

export const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

export const setupDetails = z.object({
  displayName: field.requiredText(200, 'Enter your name.'),
  email: field.email,
  password: newPassword,
  businessName: field.requiredText(200, "Enter the business's name."),
  currency: z.enum(codes(), 'Choose a currency.'),
  timeZone: z.enum(TIME_ZONES, 'Choose a time zone.'),
});
export type SetupDetails = z.output<typeof setupDetails>;

export const hasAccounts = async ({ db }: Site): Promise<boolean> =>
  (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;

/** Returns a token that replaces any earlier one. Only its hash is stored. */
export async function issueSetupToken(site: Site): Promise<string> {
  const token = newToken();
  const link = { tokenHash: digest(token), expiresAt: toIso(site.now() + SETUP_HOURS * 3_600_000) };
  await site.db
    .insertInto('setupLinks')
    .values({ id: 1, ...link })
    .onConflict((clash) => clash.column('id').doUpdateSet(link))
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

/** Of two requests that race, only one deletes the row. */
async function spend(site: Site, token: string): Promise<boolean> {
  if (!(await isSetupToken(site, token))) return false;
  const { numDeletedRows } = await site.db
    .deleteFrom('setupLinks')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Creates the owner and a business that is ready to sell. Returns false if the token is not live. */
export async function createFirstOwner(
  site: Site,
  token: string,
  details: SetupDetails,
): Promise<boolean> {
  const { displayName, email, businessName, currency, timeZone } = details;
  const passwordHash = await hashPassword(details.password);
  return transact(site, async (inside) => {
    if (!(await spend(inside, token))) return false;
    const userId = await createUser(inside, { email, displayName, passwordHash });
    const tenantId = await createTenant(inside, {
      name: businessName,
      currency,
      timeZone,
      modules: MODULES,
      offlineSellingEnabled: true,
    });
    const owner = await actFor(
      inside,
      await createMembership(inside, { userId, tenantId, role: 'owner' }),
    );
    await addRegister(owner, {
      name: 'Till 1',
      locationId: await addLocation(owner, { name: 'Main store', type: 'store' }),
      offlineEnabled: true,
      allocationsRequired: false,
      maxSaleAmount: null,
      maxOfflineTotal: null,
    });
    return true;
  });
}
