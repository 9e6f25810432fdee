import { LIMITS } from './limits';

/** Why a file of this many bytes cannot be sent, if it cannot. */
export function sizeRefusal(
  size: number,
): { code: 'empty_file' | 'too_large'; message: string } | undefined {
  if (size === 0) return { code: 'empty_file', message: 'That file is empty.' };
  if (size <= LIMITS.fileBytes) return undefined;
  return { code: 'too_large', message: `Send at most ${LIMITS.fileBytes / 1024 / 1024} MB.` };
}
