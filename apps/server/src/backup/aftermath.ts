import { transact, type Site } from '../site';

/** A token that was revoked or used after the backup was made would otherwise work again. */
const TOKEN_TABLES = ['sessions', 'resetLinks', 'invitations', 'setupLinks'] as const;

/** Ends every sign-in and link, and changes the epoch, by which tills learn of the restore. */
export function markRestored(site: Site): Promise<void> {
  return transact(site, async ({ db, newId }) => {
    for (const table of TOKEN_TABLES) await db.deleteFrom(table).execute();
    await db.updateTable('site').set({ epoch: newId() }).execute();
  });
}

export const TO_REDO = [
  'Every sign-in, invitation and reset link has ended. Now:',
  '1. Remove again anyone who was removed since the backup, and redo changes of role and password: the old ones work again.',
  '2. Sign in on every till as its cashier, so that it uploads its sales again. Do not clear or reinstall a till first.',
  '3. Close again any shift that was closed since the backup.',
  '4. A shift that began after the backup is unknown here. Its sales are kept for a manager to review, and count in no report or stock. Its register will use its receipt numbers again.',
  '5. Enter again everything else since the backup: refunds, voids, invoices, payments, stock documents, captures, products, approvals and payroll. Invoice numbers given since then will be given again, so reissue those invoices first, in order.',
];
