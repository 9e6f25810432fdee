import { useState } from 'react';
import { View } from 'react-native';

import { useRead } from '@/providers/reads';
import { shareFile } from '@/services/sharing';
import { useColours } from '@/theme';

import { PDF_PROBLEMS, type PdfOutcome } from './outcome';
import { PdfView } from './PdfView';
import { Spinner, Waiting } from '../feedback/Loaded';
import { Notice } from '../feedback/Notice';
import { ShareButton } from '../ShareButton';

import type { documentsApi, payrollApi, payslipsApi } from '@companion/core';

export type PdfRoute =
  typeof documentsApi.file | typeof payslipsApi.pdf | typeof payrollApi.payslipPdf;

/** A PDF from the server, filling the space that it is given. Only sharing writes it to disk. */
export function PdfFile({ route, id, title }: { route: PdfRoute; id: string; title: string }) {
  const read = useRead(route, { params: { id } });
  const [outcome, setOutcome] = useState<PdfOutcome>();
  const { sunken } = useColours();
  const bytes = read.value;
  if (!bytes) return <Waiting read={read} />;
  const share = () => shareFile({ name: `${title}.pdf`, type: 'application/pdf', bytes });
  return (
    <View style={{ flex: 1, paddingTop: 8 }}>
      <View style={{ flex: 1, backgroundColor: sunken }}>
        <PdfView title={title} bytes={bytes} report={setOutcome} />
        {!outcome && (
          <View style={{ position: 'absolute', alignSelf: 'center' }}>
            <Spinner label="Opening the PDF" />
          </View>
        )}
      </View>
      <View style={{ gap: 8, paddingHorizontal: 16, paddingVertical: 8 }}>
        <Notice>{outcome && outcome !== 'opened' && PDF_PROBLEMS[outcome]}</Notice>
        <ShareButton label="Share PDF" share={share} />
      </View>
    </View>
  );
}
