import { parseDecimal } from '../decimal';
import { fail, ok, type Result } from '../result';

import type { Currency } from '../money';

/** References are compared without case or spaces. */
export const referenceKey = (reference: string): string =>
  reference.replace(/\s+/g, '').toUpperCase();

/** Tells a pasted message from a typed reference, which may have a few spaces in it. */
export const looksLikeMessage = (text: string): boolean =>
  text.length > 30 && text.trim().split(/\s+/).length > 5;

const LOCAL_SIGNS: Record<string, string[]> = {
  KES: ['Kshs', 'Ksh'],
  UGX: ['Ushs', 'Ush'],
  TZS: ['Tsh'],
  GHS: ['GH₵', 'GHC'],
  XOF: ['FCFA'],
  XAF: ['FCFA'],
  BDT: ['Tk'],
  PHP: ['₱'],
  NGN: ['₦'],
};

const NOT_A_PAYMENT = /\b(revers(al|ed)|failed|insufficient|cancell?ed|declined|annul|[eé]chec)/i;
const REFERENCES = [
  /^([A-Z0-9]{10})\s+[Cc]onfirmed/,
  /\b(?:TID|TrxID|TxnID|ID|Ref\.? No)\b[.:]?\s*([A-Z0-9][A-Z0-9.]{6,40}[A-Z0-9])/i,
];
const NUMBER = String.raw`\d+(?:[,. ]\d{3}(?!\d))*(?:[.,]\d{1,3})?`;
const OTHER_FIGURE = /(bal|balance|solde|fee|frais|cost|charge)\b(\W+(is|est|de))*\W*$/i;

export interface Confirmation {
  reference: string;
  amount: number;
}

/** Takes the reference and the amount from a provider's message. It proves nothing. */
export function readConfirmation(pasted: string, money: Currency): Result<Confirmation> {
  const message = pasted.trim().slice(0, 1000);
  if (NOT_A_PAYMENT.test(message)) {
    return fail('That message is about a failed or reversed payment.');
  }
  const reference = REFERENCES.map((form) => form.exec(message)?.[1]).find(Boolean);
  if (!reference) return fail('No reference was found in that message. Type it instead.');

  const sign = `(?:${[money.currency, ...(LOCAL_SIGNS[money.currency] ?? [])].join('|')})`;
  const figures = new RegExp(
    String.raw`${sign}\.?\s?(${NUMBER})|(${NUMBER})\s?${sign}(?!\s?\d)`,
    'gi',
  );
  const figure = [...message.matchAll(figures)].find(
    (match) => !OTHER_FIGURE.test(message.slice(0, match.index)),
  );
  const written = figure?.[1] ?? figure?.[2] ?? '';
  // Providers write thousands with commas, so `1,250` is not doubtful here as it is when typed.
  const amount = parseDecimal(written.replace(/,(?=\d{3})/g, ''), money.currencyDigits);
  return amount.ok
    ? ok({ reference, amount: amount.value })
    : fail(`No ${money.currency} amount was found in that message. Type the details instead.`);
}
