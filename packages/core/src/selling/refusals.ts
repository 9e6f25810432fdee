import { describeFailure, type Failure } from '../api/client';
import { LIMITS } from '../limits';

/** For each refusal: the rule that was broken, and what the cashier can do about it. */
const WORDING = {
  offline_disabled: ['Offline selling is not switched on for this register.', 'Reconnect to sell.'],
  offline_window: ["This is outside the shift's 12-hour offline window.", 'Reconnect to sell.'],
  clock_set_back: ["This device's clock was set back.", 'Reconnect to sell offline again.'],
  discount_not_allowed: ['This shift may not give discounts.', 'Remove the discount.'],
  credit_offline: ['A credit sale needs a connection.', 'Take cash or mobile money instead.'],
  credit_split: ['A credit sale cannot be split with other payments.', ''],
  customer_required: ['A credit sale needs a customer.', 'Choose one.'],
  reference_required: ['Mobile money needs its reference.', 'Copy it from the confirmation.'],
  overpaid: ['Only cash gives change.', 'Record no more mobile money than is due.'],
  underpaid: ['The amount tendered is less than the total.', ''],
  bad_totals: ['The lines, payments and change do not add up.', ''],
  discount_too_large: ['The discount is more than the line.', ''],
  discount_reason: ['A discount needs a reason.', ''],
  unknown_product: ["A product is not in this business's catalogue.", 'Remove it from the cart.'],
  price_changed: ['A price or product has changed.', 'Check the cart and take payment again.'],
  too_many_lines: [`A sale holds at most ${LIMITS.lines} lines.`, 'Pay for these, then go on.'],
  too_large: ['That amount is too large for one sale.', ''],
  empty_cart: ['The cart is empty.', 'Add a product first.'],
  no_shift: ['This device has no live shift.', 'Prepare one to sell.'],
  shift_closed: ['This shift has been closed.', 'Prepare a new one to sell.'],
  unknown_shift: ['The server has no such shift.', ''],
  shift_incomplete: [
    "Some of this shift's records on this device are damaged.",
    'Close it and prepare a new one.',
  ],
  sale_waiting: ['A sale is waiting for the server.', 'Finish or cancel it first.'],
  still_no_answer: [
    'The server has still not answered.',
    'Check the connection, or cancel the sale.',
  ],
  scan_while_paying: ['That scan was not added.', 'Go back to the products to scan more.'],
  tenders_held: ['Mobile money is noted for this cart.', 'Remove it on Pay, or clear the cart.'],
  too_many_tenders: [`A sale holds at most ${LIMITS.tenders} payments.`, 'Take the rest in one.'],
  cancelled: ['This sale was cancelled on the device.', ''],
  id_reused: ['Another record already has this id, and it stands.', ''],
  malformed: ['The server could not read this record.', ''],
  storage: [
    'This device could not save, so nothing was recorded.',
    'Free some storage space and try again.',
  ],
} as const;

export type Refusal =
  | { code: keyof typeof WORDING }
  | { code: 'blocked_item'; name: string }
  | { code: 'unknown_code'; scanned: string }
  | { code: 'sale_limit'; limit: number }
  | { code: 'offline_total'; left: number }
  | { code: 'allocation'; name: string; left: string }
  /** Already worded, by the server or for a failed request. */
  | { code: 'other'; message: string };

export const refusalFor = (failure: Failure): Refusal => ({
  code: 'other',
  message: describeFailure(failure),
});

type ShowAmount = (minor: number) => string;

function wording(refusal: Refusal, show?: ShowAmount): readonly [string, string] {
  const figure = (minor: number, words: string): string =>
    show ? ` (${show(minor)}${words})` : '';
  switch (refusal.code) {
    case 'blocked_item':
      return [`${refusal.name} cannot be sold offline.`, 'Reconnect to sell it.'];
    case 'unknown_code':
      return [`No product has the code ${refusal.scanned}.`, 'Search for it by name.'];
    case 'sale_limit':
      return [
        `The sale is over the offline limit for one sale${figure(refusal.limit, '')}.`,
        'Remove items or reconnect.',
      ];
    case 'offline_total':
      return [
        `The sale is over the shift's offline total${figure(refusal.left, ' left')}.`,
        'Remove items or reconnect.',
      ];
    case 'allocation':
      return [
        `The offline allocation for ${refusal.name} has only ${refusal.left} left.`,
        'Reconnect to sell more.',
      ];
    case 'other':
      return [refusal.message, ''];
    default:
      return WORDING[refusal.code];
  }
}

/** The rule alone. It holds no amount, so it can be stored and shown under Hide amounts. */
export const ruleBroken = (refusal: Refusal): string => wording(refusal)[0];

export const describeRefusal = (refusal: Refusal, show?: ShowAmount): string =>
  wording(refusal, show).join(' ').trim();

export const FLAG_MESSAGES: Record<string, string> = {
  price_differs: "A price differs from the catalogue's.",
  product_archived: 'A product had been archived.',
  stock_negative: 'It took stock below zero.',
  duplicate_reference: 'Its mobile-money reference is on another payment.',
  late_arrival: 'It arrived after its shift was closed.',
  cancelled_late: 'The till cancelled it after it had been refunded or paid.',
  kept_for_review: 'The server kept it as it was sent, for a manager.',
};
