import {
  CLOCK_SLACK_MS,
  comboHoldsNoStock,
  fromMilli,
  toIso,
  toMilli,
  type WarehouseDoc,
  type WarehouseDraft,
} from '@companion/core';

import { demand, write, type Actor } from '../auth/actor';
import { nextNumber } from '../business/places';
import { loadProducts } from '../catalogue/products';
import { conflict, invalid } from '../refusal';
import { digest, nowIso } from '../site';
import { getDoc, type StoredLine } from './documents';
import { usableLocation } from '../stock/locations';

/** A count dated ahead would swallow every sale made until then. */
function countTime(actor: Actor, countedAt: string, path: string): string {
  const [claimed, now] = [Date.parse(countedAt), actor.now()];
  if (claimed > now + CLOCK_SLACK_MS)
    throw invalid(path, 'This count is dated in the future. Check the clock, and count it again.');
  return toIso(Math.min(claimed, now));
}

async function linesOf(actor: Actor, { type, lines }: WarehouseDraft): Promise<StoredLine[]> {
  const products = await loadProducts(
    actor,
    lines.map((line) => line.productId),
  );
  return lines.map(({ productId, qty, countedAt }, index) => {
    const path = `lines.${index}`;
    const product = products.get(productId);
    if (!product) {
      const message = `The product on line ${index + 1} is not in the catalogue.`;
      throw invalid(`${path}.productId`, message, 'unknown_product');
    }
    if (product.kind === 'combo')
      throw invalid(`${path}.productId`, comboHoldsNoStock(product.name));
    return {
      productId,
      name: product.name,
      sku: product.sku,
      qty: fromMilli(toMilli(qty)),
      countedAt:
        type === 'count' && countedAt ? countTime(actor, countedAt, `${path}.countedAt`) : null,
    };
  });
}

/** Stores a draft once, however often it is sent. It moves no stock until it is posted. */
export function submitDoc(actor: Actor, draft: WarehouseDraft): Promise<WarehouseDoc> {
  demand(actor, 'stock.draft');
  const { id, type, locationId, toLocationId = null, note } = draft;
  const sent = draft.lines.map(({ productId, qty, countedAt }) => [productId, qty, countedAt]);
  const fingerprint = digest(JSON.stringify([type, locationId, toLocationId, note, sent]));

  return write(actor, async (inside) => {
    const { db, tenantId, user } = inside;
    await usableLocation(inside, locationId);
    if (toLocationId) await usableLocation(inside, toLocationId);

    const earlier = await db
      .selectFrom('warehouseDocs')
      .select('fingerprint')
      .where((eb) => eb.and({ tenantId, id }))
      .executeTakeFirst();
    if (earlier?.fingerprint === fingerprint) return getDoc(inside, id);
    if (earlier)
      throw conflict('id_reused', 'This document was already submitted with other contents.');

    const lines = await linesOf(inside, draft);
    await db
      .insertInto('warehouseDocs')
      .values({
        id,
        tenantId,
        number: await nextNumber(inside, 'warehouseDocs'),
        type,
        status: 'submitted',
        locationId,
        toLocationId,
        note,
        lineCount: lines.length,
        submittedBy: user.id,
        submittedByName: user.displayName,
        submittedAt: nowIso(inside),
        fingerprint,
        lines: JSON.stringify(lines),
      })
      .execute();
    return getDoc(inside, id);
  });
}
