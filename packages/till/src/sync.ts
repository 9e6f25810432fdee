import { isUnreachable, shiftsApi, type Failure } from '@companion/core';

import { drain } from './outbox';

import type { Parts } from './parts';

const CHECK_IN_MS = 30_000;

/** Keeps the till in touch with the server: one round at a time, backing off from 1 s to 60 s. */
export class Sync {
  /** True once our API has answered, and until it fails to. */
  online = false;
  private round: Promise<void> = Promise.resolve();
  private misses = 0;
  private cancelTimer?: () => void;
  private stopped = false;

  constructor(private readonly parts: Parts) {}

  /** With `failedToo`, as on launch, reconnection and Retry all, failed items are tried again. */
  run(failedToo = true): Promise<void> {
    const next = (): Promise<void> | void => (this.stopped ? undefined : this.once(failedToo));
    this.round = this.round.then(next, next);
    return this.round;
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.parts.changed();
  }

  stop(): void {
    this.stopped = true;
    this.cancelTimer?.();
  }

  private async once(failedToo: boolean): Promise<void> {
    const { ports, ledger, clock } = this.parts;
    const wasOnline = this.online;
    let failure = await this.checkIn();
    // Having been out of reach is a reconnection, which tries failed items again too.
    failure = (await drain(ports.api, ledger, failedToo || (!wasOnline && !failure))) ?? failure;
    this.setOnline(!failure || !isUnreachable(failure));
    await ledger.commit([clock.read()]);

    const pending = [...ledger.queued].some((id) => ledger.sales.get(id)?.upload === 'pending');
    this.misses = failure || pending ? this.misses + 1 : 0;
    const backOff = Math.min(60_000, 1000 * 2 ** (this.misses - 1) * (1 + ports.random()));
    const wait =
      failure?.kind === 'rate_limited' ? failure.waitMs : this.misses ? backOff : CHECK_IN_MS;
    this.cancelTimer?.();
    if (!this.stopped) this.cancelTimer = ports.time.after(wait, () => void this.run(false));
  }

  private async checkIn(): Promise<Failure | undefined> {
    const { ports, ledger, clock, catalogue, changed } = this.parts;
    const live = ledger.shift?.terms ? ledger.shift : undefined;
    const reply = await ports.api.attempt(shiftsApi.checkIn, {
      body: { shiftId: live?.id, unsyncedCount: ledger.queued.size },
    });
    if (!reply.ok) return reply.problem;

    const { serverTime, shift, catalogueRevision, epoch } = reply.value;
    clock.contact(serverTime);
    this.setOnline(true);
    if (live && live === ledger.shift && (!shift || shift.status === 'closed'))
      await ledger.commit([{ ...live, ended: true }]);
    if (live && catalogueRevision !== null && !catalogue.isAt(catalogueRevision, epoch))
      void catalogue.refresh().then(changed);
    return undefined;
  }
}
