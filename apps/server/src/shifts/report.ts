import { receiptNumber, sumOf, type Payback, type ShiftReport, type Tender } from '@companion/core';

import { toShiftSummary, type ShiftRow } from './access';

import type { Actor } from '../auth/actor';

const tally = <Item>(items: Item[], amountOf: (item: Item) => number): ShiftReport['rejected'] => ({
  count: items.length,
  total: sumOf(items, amountOf),
});

async function recordsOf({ db, tenantId }: Actor, shiftId: string) {
  const scope = { tenantId, shiftId };
  return {
    sales: await db
      .selectFrom('sales')
      .select([
        'receiptNumber',
        'status',
        'flags',
        'payments',
        'total',
        'tax',
        'discount',
        'cash',
        'mobileMoney',
        'credit',
      ])
      .where((eb) => eb.and(scope))
      .where('status', '!=', 'cancelled')
      .orderBy('createdAt')
      .execute(),
    paybacks: await db
      .selectFrom('paybacks')
      .selectAll()
      .where((eb) => eb.and(scope))
      .execute(),
    movements: await db
      .selectFrom('cashMovements')
      .selectAll()
      .where((eb) => eb.and(scope))
      .orderBy('createdAt')
      .execute(),
    cancellations: await db
      .selectFrom('cancellations')
      .selectAll()
      .where((eb) => eb.and(scope))
      .orderBy('sequence')
      .execute(),
  };
}

export async function reportOn(actor: Actor, shift: ShiftRow): Promise<ShiftReport> {
  const { sales, paybacks, movements, cancellations } = await recordsOf(actor, shift.id);
  const receipted = new Set(sales.map((sale) => sale.receiptNumber));
  const accepted = sales.filter((sale) => sale.status === 'synced');
  const paidBack = (kind: Payback['kind']): ShiftReport['refunds'] =>
    tally(
      paybacks.filter((payback) => payback.kind === kind),
      (payback) => payback.amount,
    );
  const moved = (direction: 'in' | 'out'): number =>
    sumOf(movements, (movement) => (movement.direction === direction ? movement.amount : 0));

  const cashTotal = sumOf(sales, (sale) => sale.cash);
  const cashPaidBack = sumOf(paybacks, (payback) => payback.cash);
  const expectedCash = shift.openingFloat + cashTotal - cashPaidBack + moved('in') - moved('out');

  return {
    shift: toShiftSummary(shift),
    saleCount: accepted.length,
    salesTotal: sumOf(accepted, (sale) => sale.total),
    taxTotal: sumOf(accepted, (sale) => sale.tax),
    discountTotal: sumOf(accepted, (sale) => sale.discount),
    cashTotal,
    mobileMoneyTotal: sumOf(sales, (sale) => sale.mobileMoney),
    creditTotal: sumOf(accepted, (sale) => sale.credit),
    rejected: tally(
      sales.filter((sale) => sale.status === 'rejected'),
      (sale) => sale.total,
    ),
    lateArrivals: tally(
      sales.filter((sale) => sale.flags.includes('late_arrival')),
      (sale) => sale.total,
    ),
    refunds: paidBack('refund'),
    voids: paidBack('void'),
    returns: paidBack('return'),
    cashPaidBack,
    mobileMoneyPaidBack: sumOf(paybacks, (payback) => payback.mobileMoney),
    cashIn: moved('in'),
    cashOut: moved('out'),
    expectedCash,
    expectedAtClose: shift.expectedAtClose,
    countedCash: shift.countedCash,
    variance: shift.countedCash === null ? null : shift.countedCash - expectedCash,
    cashMovements: movements.map((row) => ({ ...row, kind: 'cash', late: row.late === 1 })),
    references: sales
      .filter((sale) => sale.mobileMoney > 0)
      .flatMap((sale) => {
        const payments: Tender[] = JSON.parse(sale.payments);
        const repeated = sale.flags.includes('duplicate_reference');
        return payments
          .filter(({ method }) => method === 'mobile_money')
          .map(({ reference = '', amount }) => ({
            receiptNumber: sale.receiptNumber,
            reference,
            amount,
            repeated,
          }));
      }),
    unusedNumbers: cancellations
      .map(({ sequence, cause }) => ({
        receiptNumber: receiptNumber(shift.code, sequence),
        cause,
      }))
      .filter((unused) => !receipted.has(unused.receiptNumber)),
  };
}
