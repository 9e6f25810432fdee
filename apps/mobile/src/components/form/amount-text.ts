import { parseAmount, type Currency } from '@companion/core';
import { z } from 'zod';

/** A typed amount, read as minor units. */
export const amountText = (money: Currency) =>
  z.string().transform((text, context) => {
    const amount = parseAmount(text, money);
    if (!amount.ok) context.addIssue(amount.problem);
    return amount.ok ? amount.value : z.NEVER;
  });
