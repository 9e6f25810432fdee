import {
  ruleBroken,
  saleUpload,
  type Refusal,
  type SaleUpload,
  type Verdict,
} from '@companion/core';
import { z } from 'zod';

import { write, type Actor } from '../auth/actor';
import { loadCustomers } from '../catalogue/customers';
import { loadProducts } from '../catalogue/products';
import { byId, selectIn } from '../db/bulk';
import { prepared } from '../db/prepared';
import { forbidden, malformed, Refused } from '../refusal';
import { answersFor, demandBusiness, loadShifts } from '../shifts/access';
import { digest } from '../site';
import {
  catalogueFlags,
  judgeOffline,
  judgeOnline,
  maySellOnline,
  onCredit,
  productIdsOf,
  withSnapshots,
} from './judge';
import { newSale, recordSales, type NewSale } from './record';
import { salesOf, toVerdict, type Judged } from './rows';
import { loadUsage, type ShiftUsage } from './shift-usage';
import { declined, forbiddenVerdict, idOf, keepStray, refusedVerdict } from './strays';

/** A sale's place in the books, or why it has none. */
type Outcome = Judged | Refused;

const refused = (refusal: Refusal): Refused => new Refused(422, refusal.code, ruleBroken(refusal));

/** Parsing puts the fields in one order. `createdOffline` is left out: a slow online sale gains it. */
const fingerprintOf = (sale: SaleUpload): string =>
  digest(JSON.stringify({ ...sale, createdOffline: undefined }));

const judgedSales = prepared((db, tenantId: string, ...ids: string[]) =>
  salesOf({ db, tenantId })
    .select(['id', 'fingerprint', 'status', 'reason', 'flags', 'resolution'])
    .where('id', 'in', ids),
);

const cancellationsOf = prepared((db, tenantId: string, ...ids: string[]) =>
  db
    .selectFrom('cancellations')
    .select(['id', 'shiftId'])
    .where('tenantId', '=', tenantId)
    .where('id', 'in', ids),
);

async function loadContext(actor: Actor, sales: SaleUpload[]) {
  const { tenantId } = actor;
  const ids = sales.map((sale) => sale.id);
  const products = await loadProducts(actor, sales.flatMap(productIdsOf));
  const usages = new Map<string, ShiftUsage>();
  for (const [id, shift] of await loadShifts(
    actor,
    sales.map((sale) => sale.shiftId),
  )) {
    usages.set(id, await loadUsage(actor, shift, products.keys()));
  }
  const stored = await selectIn(ids, (some) => judgedSales(actor, tenantId, ...some));
  // A cancelled sale never showed a receipt, so it cannot arrive as an offline one.
  const cancelled = await selectIn(
    sales.filter((sale) => !sale.createdOffline).map((sale) => sale.id),
    (some) => cancellationsOf(actor, tenantId, ...some),
  );
  const customers = await loadCustomers(actor, sales.filter(onCredit));
  return { products, usages, stored: byId(stored), cancelled, customers };
}

/** Judges each sale in order and stores the new ones together. Runs inside `write`. */
async function place(actor: Actor, parsed: (SaleUpload | Refused)[]): Promise<Outcome[]> {
  const uploads = parsed.filter((item): item is SaleUpload => !(item instanceof Refused));
  const { products, usages, stored, cancelled, customers } = await loadContext(actor, uploads);
  const fresh: NewSale[] = [];

  function judge(upload: SaleUpload): Outcome {
    const usage = usages.get(upload.shiftId);
    if (!usage) return declined('unknown_shift');
    const { shift } = usage;
    if (!answersFor(actor, shift)) return forbidden();

    const fingerprint = fingerprintOf(upload);
    const earlier = stored.get(upload.id);
    if (earlier && earlier.fingerprint !== fingerprint) return declined('id_reused');
    const withdrawn = cancelled.some(({ id, shiftId }) => id === upload.id && shiftId === shift.id);
    if (withdrawn || earlier?.status === 'cancelled') return refused({ code: 'cancelled' });
    if (earlier) return earlier;

    const sale = withSnapshots(upload, products);
    let rejection: Refusal | undefined;
    if (sale.createdOffline) {
      rejection = judgeOffline(sale, products, usage.terms, usage);
      if (!rejection) usage.spend(sale);
    } else {
      if (!maySellOnline(actor, shift, sale)) return forbidden();
      const refusal = judgeOnline(sale, products, shift);
      if (refusal) return refused(refusal);
      if (onCredit(sale) && !customers.has(sale.customerId ?? ''))
        return refused({ code: 'customer_required' });
    }
    const flags = [
      ...catalogueFlags(sale, products),
      ...(shift.status === 'closed' ? ['late_arrival'] : []),
    ];
    const added = newSale(actor, shift, sale, { fingerprint, rejection, flags });
    fresh.push(added);
    stored.set(sale.id, added.row);
    return added.row;
  }

  const outcomes = parsed.map((item) => (item instanceof Refused ? item : judge(item)));
  await recordSales(actor, fresh);
  for (const shiftId of new Set(fresh.map(({ row }) => row.shiftId)))
    await usages.get(shiftId)?.save();
  return outcomes;
}

const completed = z.object({ createdOffline: z.literal(true) });

function receive(
  actor: Actor,
  sent: unknown[],
): Promise<{ verdict: Verdict; refusal?: Refused }[]> {
  demandBusiness(actor);
  const parsed = sent.map((item) => {
    const result = saleUpload.safeParse(item);
    return result.success ? result.data : declined('malformed', malformed(result.error));
  });
  return write(actor, async (inside) => {
    const verdictOn = async (refusal: Refused, item: unknown): Promise<Verdict> => {
      if (refusal.status === 403) return forbiddenVerdict(idOf(item));
      if (completed.safeParse(item).success) return keepStray(inside, item, refusal);
      return refusedVerdict(item, refusal);
    };
    const results = [];
    for (const [index, outcome] of (await place(inside, parsed)).entries()) {
      results.push(
        outcome instanceof Refused
          ? { verdict: await verdictOn(outcome, sent[index]), refusal: outcome }
          : { verdict: toVerdict(outcome) },
      );
    }
    return results;
  });
}

export async function syncSales(actor: Actor, sent: unknown[]): Promise<Verdict[]> {
  return (await receive(actor, sent)).map(({ verdict }) => verdict);
}

/** The refusal is thrown only after the commit, so that a stray record is kept. */
export async function syncSale(actor: Actor, sent: unknown): Promise<Verdict> {
  const [result] = await receive(actor, [sent]);
  if (!result || result.refusal) throw result?.refusal;
  return result.verdict;
}
