import { LIMITS, shiftsApi, type Failure } from '@companion/core';

import { pruneHistory, requeueHistory } from './history';
import { afterVerdict } from './outbox';
import { awaitsReview, type TillRecord } from './records';

import type { Parts } from './parts';

/** Tells the server how the till stands, and takes in the time and whatever has changed there. */
export async function checkIn(
  parts: Parts,
  { closing, answered }: { closing: boolean; answered: () => void },
): Promise<Failure | undefined> {
  const { ports, ledger, clock, catalogue, changed } = parts;
  const live = ledger.shift?.terms ? ledger.shift : undefined;
  const rejected = [...ledger.items.values()].filter(awaitsReview).map(({ id }) => id);
  // With more than fit in one request, each round asks about a different run of them.
  const from =
    Math.floor(ports.random() * Math.ceil(rejected.length / LIMITS.batch)) * LIMITS.batch;
  const setClock = clock.asking();
  const reply = await ports.api.attempt(shiftsApi.checkIn, {
    body: {
      shiftId: live?.id,
      closing,
      unsyncedCount: [...ledger.unsynced.values()].filter(({ kind }) => kind !== 'work').length,
      awaiting: rejected.slice(from, from + LIMITS.batch),
    },
  });
  if (!reply.ok) return reply.problem;

  const { serverTime, shift, catalogueRevision, epoch, outcomes } = reply.value;
  setClock(serverTime);
  answered();
  await ledger.commit(() => {
    const news: TillRecord[] = outcomes.flatMap((outcome) => {
      const item = ledger.items.get(outcome.id);
      return item ? afterVerdict(item, outcome) : [];
    });
    if (live && live === ledger.shift) {
      const [ended, offlineStopped] = [!shift || shift.status === 'closed', !shift?.offlineAllowed];
      if (ended || offlineStopped !== !!live.offlineStopped)
        news.push({ ...live, ended, endedElsewhere: ended && !closing, offlineStopped });
    }
    return [...news, clock.read()];
  });

  if (epoch === ledger.contact?.epoch) await pruneHistory(parts, Date.parse(serverTime));
  else if (await requeueHistory(parts))
    await ledger.commit([{ ...ledger.contact, v: 1, kind: 'contact', id: 'contact', epoch }]);

  const wanted = catalogueRevision !== null && (live || ports.keepsCatalogue());
  if (wanted && !catalogue.isAt(catalogueRevision, epoch)) void catalogue.refresh().then(changed);
  return undefined;
}
