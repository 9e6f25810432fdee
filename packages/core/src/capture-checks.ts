import type { Capture } from './api/captures';

const CHECKS = [
  ['file', 'File type and size'],
  ['antivirus', 'Virus scan'],
  ['image', 'Image re-encoding'],
] as const;

/** Each check that applies to this capture, whether or not it ran. */
export const checksOf = ({
  checks,
  type,
}: Capture): { title: string; outcome: 'passed' | 'failed' | 'not_run' }[] =>
  CHECKS.filter(([name]) => name !== 'image' || type !== 'application/pdf').map(([name, title]) => {
    const ran = checks.find((check) => check.name === name);
    return { title, outcome: ran ? (ran.passed ? 'passed' : 'failed') : 'not_run' };
  });
