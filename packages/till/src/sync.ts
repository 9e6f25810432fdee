import { isUnreachable, LIMITS, takingTurns, type Client, type Failure } from '@companion/core';

import { checkIn } from './check-in';
import { drain, stopsUploads, type Drain } from './outbox';

import type { Parts } from './parts';

const CHECK_IN_MS = 30_000;
const LONGEST_WAIT_MS = 60_000;

/** Keeps the till in touch with the server: one round at a time, backing off from 1 s to 60 s. */
export class Sync {
  /** True once our API has answered, and until it fails to. */
  online = false;
  /** Tells the server that the shift's last uploads are on their way. */
  closing = false;
  /** Set while uploads drain. */
  progress?: { done: number; total: number };
  /** Why the last round stopped short. */
  failure?: Failure;
  private readonly inTurn = takingTurns();
  private next?: { failedToo: boolean; finished: Promise<void> };
  private readonly pace: Drain['pace'] = { batch: LIMITS.batch };
  private misses = 0;
  private cancelTimer?: () => void;
  private paused = false;

  constructor(private readonly parts: Parts) {}

  /**
   * With `failedToo`, as on launch, reconnection and Retry all, failed items are tried again.
   * Calls that arrive during a round share the next one.
   */
  run(failedToo = true): Promise<void> {
    this.paused = false;
    this.next ??= {
      failedToo,
      finished: this.inTurn(async () => {
        const all = !!this.next?.failedToo;
        this.next = undefined;
        if (!this.paused) await this.round(all);
      }),
    };
    this.next.failedToo ||= failedToo;
    return this.next.finished;
  }

  /** Uploads a cashier's records under a manager's membership. Drafts wait for their own author. */
  uploadAs(api: Client): Promise<Failure | undefined> {
    return this.inTurn(() =>
      this.drain({ api, failedToo: true, reached: true, lanes: ['sales', 'entries'] }),
    );
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.parts.changed();
  }

  /** For a request outside a round that got no answer. */
  lostContact(): void {
    this.setOnline(false);
    if (!this.paused) this.schedule(1000);
  }

  /** Until the next `run`. */
  pause(): void {
    this.paused = true;
    this.cancelTimer?.();
    this.setOnline(false);
  }

  private schedule(ms: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.parts.ports.time.after(ms, () => void this.run(false));
  }

  private async drain(plan: Omit<Drain, 'pace' | 'progress'>): Promise<Failure | undefined> {
    const report = (progress?: Sync['progress']): void => {
      this.progress = progress;
      this.parts.changed();
    };
    const progress = (done: number, total: number): void => report({ done, total });
    return drain(this.parts, { ...plan, pace: this.pace, progress }).finally(report);
  }

  private async round(failedToo: boolean): Promise<void> {
    const { ports, ledger, clock } = this.parts;
    const wasOnline = this.online;
    let failure: Failure | undefined = { kind: 'server' };
    try {
      failure = await checkIn(this.parts, {
        closing: this.closing,
        answered: () => this.setOnline(true),
      });
      const reached = !failure || !isUnreachable(failure);
      this.setOnline(reached);
      if (!failure || !stopsUploads(failure)) {
        failure =
          (await this.drain({
            api: ports.api,
            lanes: ['sales', 'entries', 'work'],
            reached,
            // Having been out of reach is a reconnection, which tries failed items again too.
            failedToo: failedToo || (reached && !wasOnline),
          })) ?? failure;
      }
      // One upload that gets no answer does not make the till offline; losing the network does.
      if (failure?.kind === 'offline') this.setOnline(false);
      // The clock is saved even when nothing answers, so that it cannot be set back unseen.
      const now = clock.read();
      const synced = !failure && ledger.contact && { ...ledger.contact, syncedAt: now.highWater };
      await ledger.commit(synced ? [now, synced] : [now]);
    } finally {
      this.finish(failure);
    }
  }

  private finish(failure?: Failure): void {
    const { ports, ledger, changed } = this.parts;
    this.failure = failure;
    changed();
    if (this.paused) return;
    const pending = [...ledger.unsynced.values()].some(({ upload }) => upload === 'pending');
    this.misses = failure || pending ? this.misses + 1 : 0;
    const backOff = Math.min(LONGEST_WAIT_MS, 1000 * 2 ** (this.misses - 1) * (1 + ports.random()));
    this.schedule(
      failure?.kind === 'rate_limited' ? failure.waitMs : this.misses ? backOff : CHECK_IN_MS,
    );
  }
}
