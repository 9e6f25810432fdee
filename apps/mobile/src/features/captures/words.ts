import type { Tone } from '@/theme';
import type { Capture } from '@companion/core';

export const CAPTURE_WORK = 'capture';

export const TONES = {
  uploaded: 'quiet',
  scanning: 'waiting',
  in_review: 'action',
  accepted: 'good',
  rejected: 'bad',
} as const satisfies Record<Capture['status'], Tone>;

export const FILE_TYPES = {
  'application/pdf': { name: 'PDF', extension: 'pdf' },
  'image/jpeg': { name: 'Photo', extension: 'jpg' },
  'image/png': { name: 'Image', extension: 'png' },
  'image/webp': { name: 'Image', extension: 'webp' },
} satisfies Record<Capture['type'], { name: string; extension: string }>;

export function describeFile(type: Capture['type'], size: number): string {
  const kB = Math.ceil(size / 1024);
  return `${FILE_TYPES[type].name}, ${kB < 1024 ? `${kB} kB` : `${(kB / 1024).toFixed(1)} MB`}`;
}
