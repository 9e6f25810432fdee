import type { Invoice, InvoiceFilter, InvoicePayment } from '@companion/core';

export interface InvoiceTables {
  invoices: Omit<Invoice, 'overdue' | 'lines' | 'payments' | 'voided'> & {
    /** The status, with partly paid counted as issued, so that each filter is one index range. */
    stage: Exclude<InvoiceFilter, 'overdue'>;
    /** The number as an integer, counted for each business. */
    sequence: number | null;
    /** The issue date and then the time of creation, which is the order of lists. */
    position: string;
    createdAt: string;
    /** The run of edits that last changed it. */
    editId: string | null;
    /** A customer whom this draft added, and so may still correct. */
    addedCustomerId: string | null;
    search: string;
    /** JSON. */
    voided: string | null;
    /** JSON. */
    lines: string;
  };
  /** Each upload that changed a draft, so that a late repeat is known for one. */
  invoiceUploads: { tenantId: string; fingerprint: string };
  invoicePayments: Omit<InvoicePayment, 'reversal'> & {
    tenantId: string;
    /** JSON. */
    reversal: string | null;
  };
}
