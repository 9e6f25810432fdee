import { INVOICE_PAGE, invoiceHtml, type Invoice } from '@companion/core';

import { ShareButton } from '@/components/ShareButton';
import { useWorkspace } from '@/providers/workspace';
import { sharePdf } from '@/services/sharing';

/** The PDF is made on the device, so it works offline. */
export function PdfButton({ invoice }: { invoice: Invoice }) {
  const { tenant } = useWorkspace().membership;
  const share = () =>
    sharePdf(invoice.number ?? 'Draft invoice', invoiceHtml(invoice, tenant), INVOICE_PAGE);
  return <ShareButton label="Share PDF" share={share} />;
}
