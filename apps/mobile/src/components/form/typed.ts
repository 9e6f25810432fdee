import {
  parseAmount,
  parsePercent,
  parseQuantity,
  type Currency,
  type Result,
} from '@companion/core';
import { z } from 'zod';

/** A field's text, read by one of core's parsers, whose refusal becomes the field's error. */
export const typedAs = <Value>(parse: (text: string) => Result<Value>) =>
  z.string().transform((text, context) => {
    const read = parse(text);
    if (!read.ok) context.addIssue(read.problem);
    return read.ok ? read.value : z.NEVER;
  });

/** Minor units. */
export const amountText = (money: Currency) => typedAs((text) => parseAmount(text, money));
export const quantityText = typedAs(parseQuantity);
export const percentText = typedAs(parsePercent);
