import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

// The books as the shop would keep them from its paper receipts. Nothing here uses the product's rules.

const WINDOW_MS = 12 * 3_600_000;
const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);
const milliOf = (qty) => Math.round(Number(qty) * 1000);
const totalOf = (lines) =>
  sum(
    lines,
    (line) => Math.floor((milliOf(line.qty) * line.unitPrice + 500) / 1000) - (line.discount ?? 0),
  );
const cashOf = ({ lines, payments }) =>
  totalOf(lines) - sum(payments, ({ method, amount }) => (method === 'cash' ? 0 : amount));

/** Thousandths of one product that the lines take off the shelf. */
const taken = (lines, productId) =>
  sum(
    lines,
    (line) =>
      milliOf(line.qty) *
      sum(line.comboItems.length > 0 ? line.comboItems : [{ ...line, qty: 1 }], (part) =>
        part.productId === productId ? Number(part.qty) : 0,
      ),
  );

const holds = (text, id) => {
  try {
    return /completed_local|synced|rejected/.test(
      JSON.parse(text).id === id && JSON.parse(text).state,
    );
  } catch {
    return false;
  }
};

export class Model {
  /** Every receipt that a screen showed, and every cash movement that was confirmed. */
  receipts = new Map();
  cash = new Map();
  /** Sales that the cashier was last told had not happened. */
  denied = new Set();
  /** Shifts whose limits were changed behind the till's back, so that it may be rejected. */
  tightened = new Set();
  onServer = new Map();
  trace = createHash('sha256');

  constructor(server, timeline) {
    Object.assign(this, { server, timeline });
    this.opening = this.levels();
    this.products = new Map(server.rows('select * from products').map((row) => [row.id, row]));
  }

  levels() {
    return this.server.shops.flatMap(({ storeId }) =>
      this.server.rows(
        'select productId, milli from stockLevels where locationId = ? order by productId',
        storeId,
      ),
    );
  }

  /** A reply names no product of another business, and the server itself never fails. */
  heard({ membershipId }, request, reply) {
    const text = JSON.stringify(reply?.body) ?? '';
    this.trace.update(`${this.timeline.now} ${request.url} ${text}`);
    const [{ tenantId }] = this.server.rows(
      'select tenantId from memberships where id = ?',
      membershipId,
    );
    assert.notEqual(reply?.status, 500, `The server failed on ${request.url}`);
    for (const product of this.products.values())
      assert.ok(
        product.tenantId === tenantId || !text.includes(product.id),
        'Businesses mixed in a reply',
      );
  }

  watch(phone, app, member, till) {
    let shown;
    const unpaid =
      till.ledger.shift && [till.cart, ...till.cart.parked].filter(({ lines }) => lines.length > 0);
    const waiting = till.ledger.unconfirmed?.id;
    if (unpaid?.some(({ id }) => this.receipts.has(id) && id !== waiting))
      this.broken = 'A paid cart came back';
    const look = () => {
      const { record: receipt, recovered } = till.selling.receipt ?? {};
      if (app.dead || !receipt || receipt === shown) return;
      shown = receipt;
      if (recovered && this.receipts.has(receipt.id)) return;
      if (this.receipts.has(receipt.id)) this.broken = 'One sale got two receipts';
      const { sale, receiptNumber: number } = structuredClone(receipt);
      this.receipts.set(receipt.id, {
        ...sale,
        number,
        tenantId: member.tenantId,
        userId: member.userId,
        stores: phone.stores.get(member),
        terms: till.ledger.usage.terms?.id === sale.shiftId ? till.ledger.usage.terms : undefined,
        // A clock set back while the app is closed can hide hours; the stamp must still be inside the window.
        at: phone.setBack || recovered ? Date.parse(sale.createdAt) : this.timeline.now,
      });
      this.denied.delete(receipt.id);
      this.unchecked = true;
    };
    look();
    till.subscribe(look);
  }

  check = () => {
    assert.equal(this.broken, undefined, this.broken);
    const [{ changes }] = this.server.rows('select total_changes() as changes');
    if (changes !== this.changes || this.unchecked) this.checkServer();
    if (this.unchecked) this.checkReceipts();
    Object.assign(this, { changes, unchecked: false });
    for (const { id, stores } of this.receipts.values()) {
      if (this.onServer.has(id)) continue;
      const kept = holds(stores.rows.get(id)?.body, id) || holds(stores.mirror.get(id), id);
      assert.ok(kept, 'A receipted sale was lost');
    }
  };

  checkReceipts() {
    const all = [...this.receipts.values()];
    const numbers = new Set(all.map(({ tenantId, number }) => tenantId + number));
    assert.equal(numbers.size, all.length, 'A receipt number was used twice');
    for (const sale of all) {
      assert.equal(sale.total, totalOf(sale.lines), 'A receipt does not add up');
      assert.ok(
        sale.lines.every(
          ({ productId }) => this.products.get(productId).tenantId === sale.tenantId,
        ),
        'Businesses mixed on a receipt',
      );
    }
    const offline = all.filter((sale) => sale.createdOffline && sale.terms);
    for (const { shiftId, terms, total, lines, at } of offline) {
      const together = offline.filter((other) => other.shiftId === shiftId);
      const allowed = (id) =>
        milliOf(terms.allocations.find((one) => one.productId === id)?.qty ?? 0);
      const within = (id) => sum(together, (other) => taken(other.lines, id)) <= allowed(id);
      assert.ok(terms.offlineAllowed, 'An online-only register sold offline');
      assert.ok(
        at < Date.parse(terms.preparedAt) + WINDOW_MS + 30_000,
        'The offline window was passed',
      );
      assert.ok(total <= (terms.maxSaleAmount ?? Infinity), 'The sale limit was passed');
      assert.ok(
        sum(together, (other) => other.total) <= (terms.maxOfflineTotal ?? Infinity),
        'The offline total was passed',
      );
      assert.ok(
        !terms.allocationsRequired || [...this.products.keys()].every(within),
        'An allocation was passed',
      );
      assert.ok(
        lines.every(({ name }) => !/samosa/i.test(name)),
        'A blocked item was sold offline',
      );
    }
  }

  checkServer() {
    const rows = this.server
      .rows('select * from sales')
      .map((row) => ({ ...row, lines: JSON.parse(row.lines) }));
    const live = rows.filter(({ status }) => status !== 'cancelled');
    this.onServer = new Map(live.map((row) => [row.id, row]));
    assert.equal(
      new Set(live.map((row) => `${row.shiftId} ${row.sequence}`)).size,
      live.length,
      'A sale is on the server twice',
    );

    for (const row of live) {
      const paper = this.receipts.get(row.id);
      assert.ok(
        row.status === 'synced' || this.tightened.has(row.shiftId),
        `An honest sale was rejected: ${row.reason}`,
      );
      if (!paper) continue;
      const { tenantId, shiftId, userId, number, total } = paper;
      assert.deepEqual(
        [row.tenantId, row.shiftId, row.cashierId, row.receiptNumber, row.total, row.cash],
        [tenantId, shiftId, userId, number, total, cashOf(paper)],
        'The server differs from a receipt',
      );
    }
    const sold = live.filter(({ status }) => status === 'synced').flatMap(({ lines }) => lines);
    const expected = this.opening.map(({ productId, milli }) => ({
      productId,
      milli: milli - taken(sold, productId),
    }));
    assert.deepEqual(this.levels(), expected, 'Stock does not add up');

    const spent = (id) =>
      sum(live, (row) => (row.shiftId === id && row.createdOffline && !row.reason ? row.total : 0));
    for (const { id, offlineTotal } of this.server.rows('select id, offlineTotal from shifts'))
      assert.equal(offlineTotal, spent(id), "A shift's offline total does not add up");
  }

  /** Once every fault has healed. `reportOf` asks the server for a shift's report. */
  async checkSettled(tills, reportOf) {
    this.checkServer();
    for (const { ledger } of tills)
      assert.deepEqual([...ledger.unsynced.values()], [], 'Work never settled');
    for (const id of this.receipts.keys())
      assert.ok(this.onServer.has(id), 'A receipted sale never reached the server');
    for (const id of this.denied)
      assert.ok(!this.onServer.has(id), 'A sale that the cashier was told had failed was counted');

    const movements = this.server.rows('select * from cashMovements');
    for (const [id, amount] of this.cash)
      assert.equal(
        movements.find((row) => row.id === id)?.amount,
        amount,
        'A cash movement was lost',
      );
    for (const shift of this.server.rows('select * from shifts')) {
      const ofShift = (rows) => rows.filter(({ shiftId }) => shiftId === shift.id);
      const expected =
        shift.openingFloat +
        sum(ofShift([...this.onServer.values()]), (row) =>
          cashOf({ ...row, payments: JSON.parse(row.payments) }),
        ) +
        sum(ofShift(movements), ({ direction, amount }) => (direction === 'in' ? amount : -amount));
      assert.equal((await reportOf(shift)).expectedCash, expected, 'Cash does not add up');
    }
  }
}
