import { LIMITS } from '../limits';
import { sumOf } from '../lists';

interface PayFigures {
  earnings: readonly { amount: number }[];
  deductions: readonly { amount: number }[];
}

export interface PayTotals {
  gross: number;
  deducted: number;
  net: number;
}

export function payTotals({ earnings, deductions }: PayFigures): PayTotals {
  const gross = sumOf(earnings, (line) => line.amount);
  const deducted = sumOf(deductions, (line) => line.amount);
  return { gross, deducted, net: gross - deducted };
}

/** Why these figures cannot be a payslip, if they cannot. */
export function payRefusal(
  figures: PayFigures,
): { field: keyof PayFigures; message: string } | undefined {
  const { gross, net } = payTotals(figures);
  if (gross > LIMITS.amount) return { field: 'earnings', message: 'The earnings are too large.' };
  if (net < 0) return { field: 'deductions', message: 'Deductions cannot be more than earnings.' };
  return undefined;
}
