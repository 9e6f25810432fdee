import { toIso } from '@companion/core';

import { found } from '../refusal';
import { nowIso, transact } from '../site';

import type { Actor } from '../auth/actor';

const KEPT_MS = 24 * 3_600_000;

const oldest = (actor: Actor): string => toIso(actor.now() - KEPT_MS);

/**
 * Holds an uploaded sheet between its preview and its import. A member has one for each target, which
 * nobody else can open; `Details` is whatever the page stored with it.
 */
export function staging<Details>(target: string) {
  const find = (actor: Actor, id: string) =>
    actor.db
      .selectFrom('stagedImports')
      .where((eb) => eb.and({ id, target, membershipId: actor.membership.id }))
      .where('createdAt', '>', oldest(actor));

  return {
    put: (actor: Actor, bytes: Uint8Array, details: Details): Promise<string> =>
      transact(actor, async ({ db, membership: { id: membershipId } }) => {
        await db
          .deleteFrom('stagedImports')
          .where((eb) => eb.and({ membershipId, target }).or('createdAt', '<=', oldest(actor)))
          .execute();
        const id = actor.newId();
        const contents = { details: JSON.stringify(details), bytes: Buffer.from(bytes) };
        await db
          .insertInto('stagedImports')
          .values({ id, membershipId, target, createdAt: nowIso(actor), ...contents })
          .execute();
        return id;
      }),

    async details(actor: Actor, id: string): Promise<Details> {
      const row = await find(actor, id).select('details').executeTakeFirst();
      return JSON.parse(found(row, 'upload').details);
    },

    /** Call it in the import's transaction, so that a refused import keeps its file. */
    async take(actor: Actor, id: string): Promise<Uint8Array> {
      const { bytes } = found(await find(actor, id).select('bytes').executeTakeFirst(), 'upload');
      await actor.db.deleteFrom('stagedImports').where('id', '=', id).execute();
      return bytes;
    },
  };
}
