import { can } from '@companion/core';
import { Redirect } from 'expo-router';

import { useWorkspace, type Workspace } from '@/providers/workspace';

import type { ScreenName } from './screens';

/** Someone who is on a shift, or whose work is selling, starts at the till. */
export function firstScreen({
  membership,
  till,
}: Pick<Workspace, 'membership'> & Partial<Workspace>): ScreenName {
  if (membership.kind === 'employee') return 'payslips';
  const atTill = !!till?.ledger.shift || !can(membership, 'invoice.view', 'pos.manage');
  return atTill && can(membership, 'pos.sell') ? 'pos' : 'home';
}

export const Landing = () => <Redirect href={`/${firstScreen(useWorkspace())}`} />;

export const ToStart = () => <Redirect href="/" />;
