import { can, type Client } from '@companion/core';
import { openTill, Requests, type KeyValues, type Till, type Time } from '@companion/till';
import { QueryClient } from '@tanstack/react-query';

import { newId } from '@/services/ids';
import { openJournal } from '@/storage/journal';
import { openShelf } from '@/storage/shelf';
import { openValues } from '@/storage/values';
import { scopeOf, useSession, type Resident } from '@/stores/session';

import { apiFor } from './api';
import { keptViews } from './views';

export type Owner = Pick<Resident, 'server' | 'membership'>;

/** Everything that one membership has on this device. Nothing in it is shared with another. */
export interface Belongings {
  api: Client;
  queries: QueryClient;
  views: ReturnType<typeof keptViews>;
  requests: Requests;
  /** Autosaved forms. */
  drafts: KeyValues;
  /** Rejects with a message for the user. Asking again tries again. */
  openTill(): Promise<Till>;
  /** Set once `openTill` has succeeded. */
  till?: Till;
  /** Removes what was fetched, and an employee's own forms. Unsynced work stays. */
  clear(): void;
}

const TIME: Time = {
  wall: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

function gather(owner: Owner, scope: string): Belongings {
  const api = apiFor(owner);
  const [drafts, unanswered] = [openValues(`${scope}.drafts`), openValues(`${scope}.requests`)];
  let opening: Promise<Till> | undefined;

  async function open(): Promise<Till> {
    return (belongings.till = await openTill({
      journal: await openJournal(scope),
      pages: openShelf(`${scope}.catalogue`),
      attachments: openShelf(`${scope}.attachments`),
      mirror: openValues(`${scope}.unsynced`),
      carts: openValues(`${scope}.carts`),
      api,
      time: TIME,
      newId,
      random: Math.random,
      keepsCatalogue() {
        const { membership } = useSession.getState().residents[scope] ?? owner;
        return can(membership, 'stock.draft', 'invoice.draft');
      },
    }));
  }

  const belongings: Belongings = {
    api,
    drafts,
    requests: new Requests(unanswered, api, newId),
    views: keptViews(openShelf(`${scope}.views`)),
    // Whether the API answers is found by asking it, not from the browser's idea of being online.
    queries: new QueryClient({
      defaultOptions: { queries: { retry: false, networkMode: 'always' } },
    }),
    openTill: () =>
      (opening ??= open().catch((error) => {
        opening = undefined;
        throw error;
      })),
    clear() {
      belongings.till?.sync.pause();
      belongings.till?.selling.dismissReceipt();
      belongings.queries.clear();
      void belongings.views.clear();
      if (owner.membership.kind !== 'employee') return;
      for (const values of [drafts, unanswered])
        for (const key of values.getAllKeys()) values.remove(key);
    },
  };
  return belongings;
}

const gathered = new Map<string, Belongings>();

/** Kept for as long as the app runs, so that a queue uploads from whichever workspace is open. */
export function belongingsOf(owner: Owner): Belongings {
  const scope = scopeOf(owner.server, owner.membership);
  const belongings = gathered.get(scope) ?? gather(owner, scope);
  gathered.set(scope, belongings);
  return belongings;
}
