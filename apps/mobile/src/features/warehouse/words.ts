import type { Tone } from '@/theme';
import type { WarehouseDocSummary, WarehouseDocType } from '@companion/core';

export const TYPES = {
  receiving: {
    name: 'Receiving',
    hint: 'Enter how many of each arrived. Each scan adds one.',
  },
  adjustment: {
    name: 'Adjustment',
    hint: 'Enter each change: -2 takes two away, and 2 adds two.',
  },
  transfer_request: {
    name: 'Transfer request',
    hint: 'Enter how many of each to move. Each scan adds one.',
  },
  count: {
    name: 'Stock count',
    hint: 'Enter how many you find. Each scan adds one. Products left out keep their stock.',
  },
} satisfies Record<WarehouseDocType, { name: string; hint: string }>;

export const TONES = {
  draft: 'quiet',
  submitted: 'waiting',
  posted: 'good',
  rejected: 'bad',
} as const satisfies Record<string, Tone>;

export const whereOf = (from: string, to?: string | null): string =>
  to ? `${from} to ${to}` : from;

export const titleOf = ({ type, number }: WarehouseDocSummary): string =>
  `${TYPES[type].name} #${number}`;
