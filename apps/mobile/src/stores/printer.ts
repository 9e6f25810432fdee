import { z } from 'zod';

import { printerSettings } from '@/services/printing/printer';

import { savedStore } from './device';

/** The printer belongs to the device, whoever is signed in. */
export const usePrinter = savedStore(
  'printer',
  printerSettings.extend({ v: z.literal(1) }),
  () => ({
    v: 1 as const,
    host: '',
    port: 9100,
    widthMm: 58 as const,
    columns: 32 as const,
    kickDrawer: false,
  }),
);
