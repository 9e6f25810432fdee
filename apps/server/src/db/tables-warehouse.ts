import type { WarehouseDocSummary } from '@companion/core';

export interface WarehouseTables {
  warehouseDocs: Omit<WarehouseDocSummary, 'locationName' | 'toLocationName'> & {
    submittedBy: string;
    decidedBy: string | null;
    fingerprint: string;
    /** JSON, with each product's name and SKU as they were when it was submitted. */
    lines: string;
  };
}
