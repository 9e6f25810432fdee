import { formatMoment, sentenceCase, type Approval, type RequestStatus } from '@companion/core';

import { statusOf, type Status } from '@/components/feedback/Notice';
import { Fact, Passage } from '@/components/layout/Card';
import { useWorkspace } from '@/providers/workspace';

export const requestPill = (status: RequestStatus): Status =>
  statusOf(status, { pending: 'waiting', approved: 'good', rejected: 'bad', cancelled: 'quiet' });

type Request = Pick<Approval, 'status' | 'createdAt' | 'decidedAt' | 'decidedByName' | 'comment'>;

/** A card's lines on when a request was made, and how it ended. */
export function Outcome({ request }: { request: Request }) {
  const { status, createdAt, decidedAt, decidedByName, comment } = request;
  const { timeZone } = useWorkspace().membership.tenant;
  return (
    <>
      <Fact label="Requested">{formatMoment(createdAt, timeZone)}</Fact>
      <Fact label={sentenceCase(status)}>{decidedAt && formatMoment(decidedAt, timeZone)}</Fact>
      <Fact label="Decided by">{status === 'cancelled' ? null : decidedByName}</Fact>
      <Passage label="Comment">{comment}</Passage>
    </>
  );
}
