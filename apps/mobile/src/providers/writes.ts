import {
  describeFailure,
  describeRefusal,
  fail,
  ok,
  readAnswer,
  toRequest,
  type AnswerOf,
  type Endpoint,
  type InputOf,
  type Result,
  type WireRequest,
} from '@companion/core';
import { useState } from 'react';

import { useWorkspace } from './workspace';

export interface Write<E extends Endpoint> {
  /** Refreshes every view afterwards. While `unsettled`, it sends that earlier request instead. */
  send(input: InputOf<E>): Promise<Result<AnswerOf<E>>>;
  /** Sends the earlier request again, to learn whether it went through. */
  settle(): Promise<Result<AnswerOf<E>> | undefined>;
  /** An earlier request under this name has had no definite answer. */
  unsettled: boolean;
  busy: boolean;
}

/**
 * `name` identifies the form or action and its record, such as `payment-${id}`.
 * A `kept` request is saved until it has a definite answer.
 */
export function useWrite<E extends Endpoint>(
  route: E,
  name: string,
  kept = !!route.idempotent,
): Write<E> {
  const { api, requests, queries } = useWorkspace();
  const [unsettled, setUnsettled] = useState(() => !!requests.unsettled(name));
  const [busy, setBusy] = useState(false);

  async function carry(request: WireRequest): Promise<Result<AnswerOf<E>>> {
    setBusy(true);
    const reply = await (kept ? requests.send(name, request) : api.send(request)).catch(
      () => undefined,
    );
    setBusy(false);
    setUnsettled(!!requests.unsettled(name));
    if (!reply) return fail(describeRefusal({ code: 'storage' }));
    void queries.invalidateQueries();
    const answer = reply.ok ? readAnswer(route, reply.value) : undefined;
    if (answer !== undefined) return ok(answer);
    return fail(describeFailure(reply.ok ? { kind: 'unreadable' } : reply.problem));
  }

  return {
    unsettled,
    busy,
    send: (input) => carry(toRequest(route, input)),
    async settle() {
      const earlier = requests.unsettled(name);
      return earlier && carry(earlier);
    },
  };
}
