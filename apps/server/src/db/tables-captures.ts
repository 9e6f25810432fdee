import type { Capture } from '@companion/core';

export interface CaptureTables {
  captures: Omit<Capture, 'filePath' | 'checks' | 'scanDelayed'> & {
    uploadedBy: string;
    decidedBy: string | null;
    fingerprint: string;
    /** Null once a check has failed: such a file is deleted. */
    fileId: string | null;
    /** JSON. */
    checks: string;
    /** When a scanner may next take it. Null once its scan has a verdict. */
    scanAfter: string | null;
    /** How often it has been taken. Only the latest taker may record a verdict. */
    scanClaims: number;
    scanDelayed: 0 | 1;
  };
}
