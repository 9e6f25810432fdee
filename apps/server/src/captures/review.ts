import { demand, write, type Actor } from '../auth/actor';
import { conflict } from '../refusal';
import { nowIso } from '../site';
import { getCapture } from './records';

import type { Capture, CaptureReview } from '@companion/core';

/** Records a reviewer's decision, once. It posts nothing. */
export function reviewCapture(
  actor: Actor,
  id: string,
  { outcome, note }: CaptureReview,
): Promise<Capture> {
  demand(actor, 'capture.review');
  return write(actor, async (inside) => {
    const { status } = await getCapture(inside, id);
    if (status === 'accepted' || status === 'rejected')
      throw conflict('already_reviewed', `This capture was already ${status}.`);
    if (status !== 'in_review')
      throw conflict('not_scanned', 'This capture can be reviewed once it has been scanned.');
    await inside.db
      .updateTable('captures')
      .set({
        status: outcome,
        decisionNote: note || null,
        decidedBy: inside.user.id,
        decidedByName: inside.user.displayName,
        decidedAt: nowIso(inside),
      })
      .where((eb) => eb.and({ tenantId: inside.tenantId, id }))
      .execute();
    return getCapture(inside, id);
  });
}
