import { fail, ok, type Capture, type CaptureCheck, type Result } from '@companion/core';

import { findThreat } from './clamd';

import type { Settings } from '../site';

const MAX_MEGAPIXELS = 64;

/** Only the pixels survive, turned upright: sharp writes no metadata unless it is asked to. */
async function reencode(bytes: Uint8Array): Promise<Result<Uint8Array>> {
  // Loaded on first use: it holds 20 MB.
  const { default: sharp } = await import('sharp');
  try {
    // Many phones write JPEGs that draw a harmless warning, so only errors count.
    const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
    const { width, height } = await image.metadata();
    if (width * height > MAX_MEGAPIXELS * 1_000_000)
      return fail(`This image is over ${MAX_MEGAPIXELS} megapixels. Send a smaller one.`);
    return ok(await image.autoOrient().toBuffer());
  } catch {
    return fail('This image is damaged and cannot be read. Capture it again.');
  }
}

export interface Inspection {
  checks: CaptureCheck[];
  /** The bytes to keep, or why the file is rejected. */
  verdict: Result<Uint8Array>;
}

/** Throws if a check cannot be made. ClamAV sees the file as it was sent, before any decoder does. */
export async function inspect(
  { clamd }: Settings,
  { type, bytes }: { type: Capture['type']; bytes: Uint8Array },
  signal?: AbortSignal,
): Promise<Inspection> {
  const checks: CaptureCheck[] = [];
  if (clamd !== undefined) {
    const threat = await findThreat(clamd, bytes, signal);
    checks.push({ name: 'antivirus', passed: !threat });
    if (threat) return { checks, verdict: fail(`The virus scan found ${threat}.`) };
  }
  if (type === 'application/pdf') return { checks, verdict: ok(bytes) };
  const verdict = await reencode(bytes);
  return { checks: [...checks, { name: 'image', passed: verdict.ok }], verdict };
}
