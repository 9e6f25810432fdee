import { can, PAYROLL_READERS, type Permission } from '@companion/core';
import { router, useLocalSearchParams } from 'expo-router';

import { Segments } from '@/components/Segments';
import { ApprovalQueue } from '@/features/approvals';
import { useWorkspace } from '@/providers/workspace';

import { Employees } from './Employees';
import { PayRuns } from './PayRuns';

const TITLE = 'HR & Payroll';
const PARTS = ['employees', 'pay_runs', 'approvals'] as const;

const NEEDS: Record<(typeof PARTS)[number], Permission[]> = {
  employees: ['hr.manage'],
  pay_runs: PAYROLL_READERS,
  approvals: ['approve.leave', 'approve.profile'],
};

export function HrScreen() {
  const { membership } = useWorkspace();
  const asked = useLocalSearchParams<{ part?: string }>().part;
  const allowed = PARTS.filter((name) => can(membership, ...NEEDS[name]));
  const part = allowed.find((name) => name === asked) ?? allowed[0];
  const parts = part && allowed.length > 1 && (
    <Segments
      label="Section"
      options={allowed}
      chosen={part}
      choose={(next) => router.setParams({ part: next, id: undefined })}
    />
  );
  if (part === 'employees') return <Employees title={TITLE}>{parts}</Employees>;
  if (part === 'pay_runs') return <PayRuns title={TITLE}>{parts}</PayRuns>;
  return (
    <ApprovalQueue title={TITLE} module="hr">
      {parts}
    </ApprovalQueue>
  );
}
