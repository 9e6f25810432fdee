import { describeFailure, plural } from '@companion/core';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { needsConnection } from '@/components/form/FormSheet';
import { Card } from '@/components/layout/Card';
import { Hint, Text } from '@/components/Text';
import { useAnyTill, useTillOf, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';
import { useSession, type Resident } from '@/stores/session';

import type { Till } from '@companion/till';

const uploadable = ({ ledger }: Till): number =>
  [...ledger.unsynced.values()].filter(({ kind, upload }) => kind !== 'work' && upload !== 'none')
    .length;

function Queue({ resident }: { resident: Resident }) {
  const { membership, api } = useWorkspace();
  const online = useOnline();
  const { till } = useTillOf(resident);
  const count = useAnyTill(till, ({ ledger }) => ledger.unsynced.size);
  const records = useAnyTill(till, uploadable);
  const busy = useAnyTill(till, ({ sync }) => !!sync.progress);
  const [problem, setProblem] = useState<string>();
  if (!till || !count) return null;

  // The module may be off by now; money that was taken must still get through.
  const manages =
    resident.membership.tenantId === membership.tenantId &&
    membership.permissions.includes('pos.manage');
  async function upload(held: Till): Promise<void> {
    const failure = await held.sync.uploadAs(api);
    const refusal = [...held.ledger.unsynced.values()].find((item) => item.lastError)?.lastError;
    setProblem(failure ? describeFailure(failure) : refusal);
  }
  return (
    <Card>
      <Text size="strong">
        {plural(count, 'unsynced item')} of {manages ? resident.displayName : 'another sign-in'}
      </Text>
      <Hint>
        They upload when that person signs in here again. A manager of their business can upload
        their sales and cash records now.
      </Hint>
      <Notice>{problem}</Notice>
      {manages && !!records && (
        <Button
          look="outlined"
          label="Upload their records"
          busy={busy}
          reason={!online && needsConnection('Uploading')}
          onPress={() => upload(till)}
        />
      )}
    </Card>
  );
}

/** Work left on this device by other users, or under a membership that has ended. */
export function OthersWork() {
  const { server, account, residents } = useSession();
  return Object.entries(residents)
    .filter(([, { membership }]) => membership.kind === 'business')
    .filter(([, resident]) => resident.server === server)
    .filter(([, { membership }]) => !account?.memberships.some(({ id }) => id === membership.id))
    .map(([scope, resident]) => <Queue key={scope} resident={resident} />);
}
