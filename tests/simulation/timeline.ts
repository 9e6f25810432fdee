export const START = Date.parse('2026-03-04T05:00:00Z');

/** Virtual time. Events run one at a time, each until everything that it started is waiting again. */
export class Timeline {
  now = START;
  events = [];

  after(ms, run) {
    const event = { at: this.now + ms, run };
    this.events.splice(this.events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (event.run = undefined);
  }

  sleep(ms) {
    return new Promise((resolve) => this.after(ms, resolve));
  }

  /** Calls `check` after every event. */
  async advance(ms, check) {
    const until = this.now + ms;
    await new Promise(setImmediate);
    while (this.events[0]?.at <= until) {
      const { at, run } = this.events.shift();
      if (!run) continue;
      this.now = Math.max(this.now, at);
      await run();
      await new Promise(setImmediate);
      check();
    }
    this.now = until;
  }

  /** Time passes with every device asleep: what fell due meanwhile runs once, afterwards. */
  leap(ms) {
    this.now += ms;
  }
}
