import { toMilli, type WarehouseDoc } from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { conflict, Refused } from '../refusal';
import { nowIso } from '../site';
import { getDoc, usableDoc, type StoredDoc } from './documents';
import { countStock, moveStock } from '../stock/ledger';
import { levelsOf } from '../stock/levels';

async function shortage(actor: Actor, doc: StoredDoc): Promise<Refused> {
  const taken = doc.lines.filter(({ qty }) => doc.toLocationId !== null || toMilli(qty) < 0);
  const held = await levelsOf(
    actor,
    taken.map((line) => line.productId),
  );
  const short = taken.filter((line) => held(line.productId, doc.locationId) < 0);
  const names = short.slice(0, 3).map((line) => line.name);
  const others = short.length > names.length ? ` and ${short.length - names.length} more` : '';
  const message = `${doc.locationName} has too little of: ${names.join('; ')}${others}. Receive or count that stock first, or reject this document.`;
  return new Refused(409, 'not_enough_stock', message, {
    ids: short.map((line) => line.productId),
  });
}

async function applyToStock(actor: Actor, doc: StoredDoc): Promise<void> {
  const { id: sourceId, type: kind, locationId, toLocationId } = doc;
  // Goods received or written off had moved by the time of submission, so a count made while the
  // document waited has seen them. A requested transfer happens only when it is posted.
  const movedAt = toLocationId ? nowIso(actor) : doc.submittedAt;
  const entries = doc.lines.map(({ productId, qty, countedAt }) => ({
    locationId,
    productId,
    milli: toMilli(qty),
    kind,
    sourceId,
    at: countedAt ?? movedAt,
  }));
  if (kind === 'count') return countStock(actor, entries);

  const movements = toLocationId
    ? entries.flatMap((entry) => [
        { ...entry, milli: -entry.milli },
        { ...entry, locationId: toLocationId },
      ])
    : entries;
  const overdrawn = await moveStock(actor, movements);
  if (overdrawn.size > 0) throw await shortage(actor, doc);
}

/** Posts or rejects a submitted document, once. */
export function decideDoc(
  actor: Actor,
  id: string,
  { status, comment }: { status: 'posted' | 'rejected'; comment?: string },
): Promise<WarehouseDoc> {
  demand(actor, 'stock.post');
  return write(actor, async (inside) => {
    const { db, tenantId, user } = inside;
    const doc = await usableDoc(inside, id);
    if (doc.status !== 'submitted')
      throw conflict('already_decided', `This document was already ${doc.status}.`);
    if (status === 'posted') await applyToStock(inside, doc);
    await db
      .updateTable('warehouseDocs')
      .set({
        status,
        comment: comment || null,
        decidedBy: user.id,
        decidedByName: user.displayName,
        decidedAt: nowIso(inside),
      })
      .where((eb) => eb.and({ tenantId, id }))
      .execute();
    return getDoc(inside, id);
  });
}
