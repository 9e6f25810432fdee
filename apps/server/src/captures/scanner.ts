import { setTimeout as sleep } from 'node:timers/promises';

import { toIso } from '@companion/core';

import { write } from '../auth/actor';
import { deleteFile, readFile, storeFile } from '../files/store';
import { logFault } from '../http/problems';
import { nowIso, type Site } from '../site';
import { inspect, type Inspection } from './inspect';

import type { CaptureRow } from './records';

/** A scan whose process died is taken over after this long. */
export const CLAIM_MS = 5 * 60_000;
export const RETRY_MS = 30_000;
const POLL_MS = 1000;

type Claim = CaptureRow & { fileId: string };

/** Changes the capture only if no other process has taken it since this row was read. */
const whileOurs = ({ db }: Site, { tenantId, id, scanClaims }: CaptureRow) =>
  db
    .updateTable('captures')
    .where((eb) => eb.and({ tenantId, id, scanClaims }))
    .where('scanAfter', 'is not', null);

/** The queue is the table itself, so it survives a restart and every process shares it. */
export async function claimNext(site: Site): Promise<Claim | undefined> {
  for (;;) {
    const due = await site.db
      .selectFrom('captures')
      .selectAll()
      .where('scanAfter', '<=', nowIso(site))
      .orderBy('scanAfter')
      .limit(1)
      .executeTakeFirst();
    if (!due?.fileId) return undefined;
    const claimed = await whileOurs(site, due)
      .set({
        status: 'scanning',
        scanAfter: toIso(site.now() + CLAIM_MS),
        scanClaims: due.scanClaims + 1,
      })
      .returningAll()
      .executeTakeFirst();
    if (claimed) return { ...claimed, fileId: due.fileId };
  }
}

/** The uploaded bytes are deleted either way: what passed is stored anew, as it was checked. */
function record(site: Site, claim: Claim, { checks, verdict }: Inspection): Promise<void> {
  return write({ ...site, tenantId: claim.tenantId }, async (inside) => {
    const fileId = verdict.ok ? await storeFile(inside, verdict.value) : null;
    const { numUpdatedRows } = await whileOurs(inside, claim)
      .set({
        fileId,
        checks: JSON.stringify([...JSON.parse(claim.checks), ...checks]),
        scanAfter: null,
        scanDelayed: 0,
        ...(verdict.ok
          ? { status: 'in_review', size: verdict.value.length }
          : { status: 'rejected', decisionNote: verdict.problem, decidedAt: nowIso(inside) }),
      })
      .executeTakeFirstOrThrow();
    const unused = numUpdatedRows > 0 ? claim.fileId : fileId;
    if (unused) await deleteFile(inside, unused);
  });
}

/** False when there was no verdict, in which case the capture waits for another try. */
export async function scan(site: Site, claim: Claim, signal?: AbortSignal): Promise<boolean> {
  try {
    const bytes = await readFile({ ...site, tenantId: claim.tenantId }, claim.fileId);
    await record(site, claim, await inspect(site.settings, { type: claim.type, bytes }, signal));
    return true;
  } catch (error) {
    logFault(site, error);
    await whileOurs(site, claim)
      .set({ scanAfter: toIso(site.now() + RETRY_MS), scanDelayed: 1 })
      .execute();
    return false;
  }
}

/** Scans what is due, one file at a time. A failure ends the round, as the rest would fail too. */
export async function scanDue(site: Site, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const claim = await claimNext(site);
    if (!claim || !(await scan(site, claim, signal))) return;
  }
}

/** Scans in the background. The function that it returns stops that, and waits for it. */
export function startScanning(site: Site): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function run(): Promise<void> {
    while (!signal.aborted) {
      await scanDue(site, signal).catch((error: unknown) => logFault(site, error));
      await sleep(POLL_MS, undefined, { signal }).catch(() => undefined);
    }
  }
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
