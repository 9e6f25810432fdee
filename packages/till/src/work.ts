import { fail, ok, type Refusal, type Result } from '@companion/core';

import { stamp, type Parts } from './parts';

import type { WorkRecord } from './records';
import type { Sync } from './sync';

export type NewWork = Pick<
  WorkRecord,
  'id' | 'type' | 'title' | 'screen' | 'amount' | 'values' | 'request'
> & { attachment?: Uint8Array };

/** Drafts and files that exist only on this device. They are as durable as sales. */
export class Work {
  constructor(
    private readonly parts: Parts,
    private readonly sync: Sync,
  ) {}

  list(type: string): WorkRecord[] {
    return [...this.parts.ledger.unsynced.values()]
      .filter((item) => item.kind === 'work')
      .filter((item) => item.type === type);
  }

  /** Saves or replaces work. With a request it is queued, and done once a reply names its id. */
  async keep({ attachment, ...work }: NewWork): Promise<Result<WorkRecord, Refusal>> {
    const { ports, ledger } = this.parts;
    const record: WorkRecord = {
      ...work,
      v: 1,
      kind: 'work',
      attached: !!attachment,
      createdAt: stamp(this.parts),
      upload: work.request ? 'pending' : 'none',
      attempts: 0,
    };
    try {
      if (attachment) await ports.attachments.save([[work.id, attachment]]);
    } catch {
      return fail({ code: 'storage' });
    }
    if (!(await ledger.commit([record]))) return fail({ code: 'storage' });
    if (work.request) void this.sync.run(false);
    return ok(record);
  }

  /** For work that its user has submitted or thrown away. */
  async drop(id: string): Promise<boolean> {
    const { ledger, ports } = this.parts;
    const item = ledger.unsynced.get(id);
    if (item?.kind !== 'work') return true;
    const dropped = await ledger.commit([
      { ...item, upload: 'done', values: undefined, request: undefined },
    ]);
    if (dropped && item.attached) await ports.attachments.save([[id, null]]).catch(() => undefined);
    return dropped;
  }
}
