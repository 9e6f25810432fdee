import {
  isDefinite,
  type Client,
  type Failure,
  type Result,
  type WireRequest,
} from '@companion/core';
import { z } from 'zod';

import { readStored, savedRequest } from './records';

import type { KeyValues } from './ports';

const saved = z.object({ v: z.literal(1), request: savedRequest });

/**
 * Writes that a retry could double. Key and body are saved under the form's name before sending,
 * and kept until a definite answer, so what is sent next under that name is the same request.
 */
export class Requests {
  constructor(
    private readonly values: KeyValues,
    private readonly api: Client,
    private readonly newId: () => string,
  ) {}

  unsettled(name: string): WireRequest | undefined {
    return readStored(saved, this.values.getString(name))?.request;
  }

  /** Throws, having sent nothing, if the device cannot save. */
  async send(name: string, fresh: WireRequest): Promise<Result<unknown, Failure>> {
    const earlier = this.unsettled(name);
    const request = earlier ?? { ...fresh, key: this.newId() };
    if (!earlier) this.values.set(name, JSON.stringify({ v: 1, request }));
    const reply = await this.api.send(request);
    if (reply.ok || isDefinite(reply.problem)) this.values.remove(name);
    return reply;
  }
}
