import { CLOCK_SLACK_MS, REQUEST_TIMEOUT_MS } from '@companion/core';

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

  /**
   * Call it as a request leaves, and its result with the time in the reply. A reply that waited
   * while the device slept tells an old time, and is ignored.
   */
  asking(): (serverTime: string) => void {
    const askedAt = this.read().highWater;
    return (serverTime) => {
      if (this.read().highWater - askedAt > REQUEST_TIMEOUT_MS) return;
      const now = Date.parse(serverTime);
      this.state = {
        ...this.state,
        offset: now - this.time.wall(),
        highWater: now,
        setBack: false,
      };
    };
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
