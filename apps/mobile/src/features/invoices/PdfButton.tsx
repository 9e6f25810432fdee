import { INVOICE_PAGE, invoiceHtml, type Invoice } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { useWorkspace } from '@/providers/workspace';
import { sharePdf } from '@/services/sharing';

/** The PDF is made on the device, so it works offline. */
export function PdfButton({ invoice }: { invoice: Invoice }) {
  const { tenant } = useWorkspace().membership;
  const [state, setState] = useState<'ready' | 'busy' | 'failed'>('ready');
  function share(): void {
    setState('busy');
    sharePdf(invoice.number ?? 'Draft invoice', invoiceHtml(invoice, tenant), INVOICE_PAGE).then(
      () => setState('ready'),
      () => setState('failed'),
    );
  }
  return (
    <>
      <Button
        look="outlined"
        icon="share-outline"
        label="Share PDF"
        busy={state === 'busy'}
        onPress={share}
      />
      <Notice>{state === 'failed' && 'The PDF could not be shared. Try again.'}</Notice>
    </>
  );
}
