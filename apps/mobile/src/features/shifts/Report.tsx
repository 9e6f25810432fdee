import { reportSlip, shiftsApi, type ShiftReport, type ShiftSummary } from '@companion/core';

import { Button } from '@/components/Button';
import { LoadedPage } from '@/components/feedback/Loaded';
import { Notice, Pill, statusOf, type Status } from '@/components/feedback/Notice';
import { SlipActions, SlipView } from '@/features/receipts';
import { open } from '@/navigation/open';
import { useRead } from '@/providers/reads';
import { useTill, useWorkspace } from '@/providers/workspace';

import { ForceClose } from './ForceClose';
import { References } from './References';

export const shiftStatus = ({ status, forced }: ShiftSummary): Status =>
  forced
    ? { tone: 'bad', label: 'Forced closed' }
    : statusOf(status, { prepared: 'action', open: 'good', closing: 'waiting', closed: 'quiet' });

function Contents({ report }: { report: ShiftReport }) {
  const { userId, tenant } = useWorkspace().membership;
  const { shift } = report;
  const here = useTill(({ ledger }) => ledger.shift?.id === shift.id);
  const live = shift.status !== 'closed';
  return (
    <>
      {live && shift.cashierId === userId ? (
        <Notice tone="action">
          Your report is shown once you have counted the drawer and closed the shift.
        </Notice>
      ) : (
        <>
          <SlipActions make={(show) => reportSlip(report, tenant, show)} />
          <SlipView make={(show) => reportSlip({ ...report, references: [] }, tenant, show)} />
          <References references={report.references} />
        </>
      )}
      {live && here && <Button label="Go to this shift" onPress={() => open('shift')} />}
      {live && <ForceClose shift={shift} />}
    </>
  );
}

export const Report = ({ id }: { id: string }) => (
  <LoadedPage
    title="Shift report"
    read={useRead(shiftsApi.report, { params: { id } })}
    aside={({ shift }) => <Pill {...shiftStatus(shift)} />}
  >
    {(report) => <Contents report={report} />}
  </LoadedPage>
);
