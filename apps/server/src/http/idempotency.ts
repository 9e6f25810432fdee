import { write, type Actor } from '../auth/actor';
import { conflict } from '../refusal';
import { nowIso } from '../site';

/** The answer is stored in the transaction that does the work, so both happen or neither does. */
export function once(
  actor: Actor,
  request: { key: string; fingerprint: string },
  work: (actor: Actor) => Promise<unknown>,
): Promise<unknown> {
  const membershipId = actor.membership.id;
  return write(actor, async (inside) => {
    const earlier = await inside.db
      .selectFrom('answers')
      .select(['fingerprint', 'body'])
      .where('membershipId', '=', membershipId)
      .where('key', '=', request.key)
      .executeTakeFirst();
    if (earlier?.fingerprint === request.fingerprint) return JSON.parse(earlier.body);
    if (earlier) throw conflict('key_reused', 'That Idempotency-Key was used for another request.');

    const answer = await work(inside);
    await inside.db
      .insertInto('answers')
      .values({ ...request, membershipId, body: JSON.stringify(answer), createdAt: nowIso(inside) })
      .execute();
    return answer;
  });
}
