import { actFor } from '../auth/memberships';
import { named } from '../imports/named';

import type { Actor } from '../auth/actor';
import type { Site } from '../site';

/** Commands act as the first owner of the business that they name. */
export async function ownerOf(site: Site, businessName: string): Promise<Actor> {
  const businesses = await site.db
    .selectFrom('tenants')
    .select(['id', 'name'])
    .orderBy('name')
    .execute();
  const owner = await site.db
    .selectFrom('memberships')
    .select('id')
    .where('tenantId', '=', named(businesses, businessName, 'business').id)
    .where('role', '=', 'owner')
    .orderBy('id')
    .executeTakeFirstOrThrow(() => new Error(`${businessName} has no owner.`));
  return actFor(site, owner.id);
}
