import { CLOCK_SLACK_MS } from '@companion/core';

import type { Time } from './ports';
import type { ClockRecord } from './records';

/** The server's time at last contact plus the time since. Between contacts it never runs back. */
export class TrustedClock {
  private state: ClockRecord;
  private readAt: number;

  constructor(
    private readonly time: Time,
    saved?: ClockRecord,
  ) {
    this.state = saved ?? {
      v: 1,
      kind: 'clock',
      id: 'clock',
      offset: 0,
      highWater: 0,
      setBack: true,
    };
    this.readAt = time.monotonic();
  }

  contact(serverTime: string): void {
    const now = Date.parse(serverTime);
    this.state = { ...this.state, offset: now - this.time.wall(), highWater: now, setBack: false };
    this.readAt = this.time.monotonic();
  }

  /** `highWater` is the time now. The record is saved with each sale, so it outlives a restart. */
  read(): ClockRecord {
    const monotonic = this.time.monotonic();
    const atLeast = this.state.highWater + monotonic - this.readAt;
    const byWall = this.time.wall() + this.state.offset;
    const setBack = this.state.setBack || byWall < atLeast - CLOCK_SLACK_MS;
    this.readAt = monotonic;
    this.state = { ...this.state, highWater: Math.max(atLeast, byWall), setBack };
    return this.state;
  }
}
