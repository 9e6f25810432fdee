import { groupedAmount, slipPage, slipText, type Slip } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Card';
import { useWorkspace } from '@/providers/workspace';
import { printerFor } from '@/services/printing/device-printer';
import { sharePdf, shareText } from '@/services/sharing';
import { usePrinter } from '@/stores/printer';

import type { MakeSlip } from './SlipView';

const POINTS_PER_MM = 72 / 25.4;

function shareAsPdf(slip: Slip): Promise<void> {
  const { html, width, height } = slipPage(slip, 80);
  const [across, down] = [Math.round(width * POINTS_PER_MM), Math.round(height * POINTS_PER_MM)];
  return sharePdf(slip.name, html, { width: across, height: down });
}

interface Props {
  make: MakeSlip;
  openDrawer?: boolean;
  onPrinted?: () => void;
}

/** Print and Share. When the printer fails, or cannot spell the slip, Share is offered. */
export function SlipActions({ make, openDrawer, onPrinted }: Props) {
  const { tenant } = useWorkspace().membership;
  const [printing, setPrinting] = useState(false);
  const [offer, setOffer] = useState<{ title: string; message?: string }>();
  const [problem, setProblem] = useState<string>();
  const slip = (): Slip => make((minor) => groupedAmount(minor, tenant));

  async function print(): Promise<void> {
    setPrinting(true);
    const outcome = await printerFor(usePrinter.getState()).print(slip(), { openDrawer });
    setPrinting(false);
    if (!outcome.ok) return setOffer({ title: 'Share it instead?', message: outcome.problem });
    onPrinted?.();
    if (outcome.value.misspelt)
      setOffer({ title: 'Share it too?', message: 'The printer could not spell some names.' });
  }
  /** iOS cannot open its share sheet from a dialog that is closing, so the dialog closes after. */
  const share = (send: (shared: Slip) => Promise<void>): Promise<void> =>
    send(slip())
      .catch(() => setProblem('This device could not share it. Try the other form.'))
      .finally(() => setOffer(undefined));
  return (
    <>
      <Row wrap>
        <Button
          grow
          look="outlined"
          icon="print-outline"
          label="Print"
          busy={printing}
          onPress={print}
        />
        <Button
          grow
          look="outlined"
          icon="share-outline"
          label="Share"
          onPress={() => setOffer({ title: 'Share' })}
        />
      </Row>
      <Notice>{problem}</Notice>
      {offer && (
        <Dialog {...offer} onCancel={() => setOffer(undefined)}>
          <Button
            label="Share as text"
            onPress={() => share((shared) => shareText(shared.name, slipText(shared)))}
          />
          <Button look="outlined" label="Share as PDF" onPress={() => share(shareAsPdf)} />
        </Dialog>
      )}
    </>
  );
}
