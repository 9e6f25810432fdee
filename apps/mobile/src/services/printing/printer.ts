import { field, type Result, type Slip } from '@companion/core';
import { z } from 'zod';

export const PRINT_TIMEOUT_MS = 5000;

export const printerSettings = z.object({
  host: field.text(253).regex(/^[\w.:-]*$/, 'Enter an address such as 192.168.1.50.'),
  port: z.int().min(1, 'Enter a port from 1 to 65535.').max(65535, 'Enter a port from 1 to 65535.'),
  widthMm: z.literal([58, 80]),
  columns: z.literal([32, 42, 48]),
  /** Opens the cash drawer with the first print of a cash sale. */
  kickDrawer: z.boolean(),
});
export type PrinterSettings = z.infer<typeof printerSettings>;

export interface Printed {
  /** Some letters are not in the printer's alphabet, and came out as question marks. */
  misspelt: boolean;
}

export interface Printer {
  /** Never rejects, and settles within `PRINT_TIMEOUT_MS`. */
  print(slip: Slip, options?: { openDrawer?: boolean }): Promise<Result<Printed>>;
}
