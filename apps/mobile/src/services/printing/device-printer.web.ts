import { ok, slipPage } from '@companion/core';

import { sharePdf } from '../sharing';

import type { Printer, PrinterSettings } from './printer';

export const PRINTING_NOTE =
  "A browser cannot reach a printer by its address. It prints through its own dialog, at the paper's width.";

export const printerFor = ({ widthMm }: PrinterSettings): Printer => ({
  async print(slip) {
    await sharePdf(slip.name, slipPage(slip, widthMm).html);
    return ok({ misspelt: false });
  },
});
