import { sentenceCase, type Membership } from '@companion/core';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice, Pill } from '@/components/feedback/Notice';
import { Icon } from '@/components/Icon';
import { Card, Row } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { useBackKey } from '@/components/layout/use-back-key';
import { Hint, Text } from '@/components/Text';
import { firstScreen } from '@/navigation/Landing';
import { useLeaving } from '@/navigation/use-leaving';
import { refreshAccount } from '@/providers/api';
import { belongingsOf } from '@/providers/belongings';
import { useAnyTill, useTillOf } from '@/providers/workspace';
import { chooseWorkspace, useChosenMembership, useSession } from '@/stores/session';

function Entry({ membership, choose }: { membership: Membership; choose: () => void }) {
  const { server, membershipId } = useSession();
  const { till } = useTillOf({ server, membership });
  const unsynced = useAnyTill(till, ({ ledger }) => ledger.unsyncedCount);
  const register = useAnyTill(till, ({ ledger }) => ledger.usage.terms?.registerName);
  const { id, kind, tenant, role } = membership;
  const current = id === membershipId;
  const notes = [register && `On shift at ${register}`, !!unsynced && `${unsynced} unsynced`];
  return (
    <Card
      selected={current}
      aria-label={[tenant.name, role, ...notes].filter(Boolean).join(', ')}
      onPress={choose}
    >
      <Row>
        <Icon
          name={kind === 'business' ? 'storefront-outline' : 'person-outline'}
          size={24}
          colour="accent"
        />
        <View style={{ flex: 1, gap: 4 }}>
          <Text size="strong">{tenant.name}</Text>
          <Row wrap style={{ justifyContent: 'flex-start' }}>
            <Hint>{sentenceCase(role)}</Hint>
            {notes.map(
              (note, index) =>
                note && <Pill key={note} tone={index ? 'waiting' : 'good'} label={note} />,
            )}
          </Row>
        </View>
        <Icon
          name={current ? 'checkmark-circle' : 'chevron-forward'}
          colour={current ? 'action' : 'quiet'}
        />
      </Row>
    </Card>
  );
}

export function PickerScreen() {
  const { account, server, notice } = useSession();
  const current = useChosenMembership();
  const { warning, leaveWorkspace, signOut } = useLeaving();
  const memberships = account?.memberships ?? [];

  function enter(membership: Membership): void {
    chooseWorkspace(membership.id);
    const { till } = belongingsOf({ server, membership });
    router.replace(till ? `/${firstScreen({ membership, till })}` : '/');
  }
  const choose = (membership: Membership): void =>
    membership === current ? enter(membership) : leaveWorkspace(() => enter(membership));
  useBackKey(current && (() => enter(current)));

  return (
    <Page alone title="Workspaces" refresh={refreshAccount}>
      <Hint>Signed in as {account?.user.email}</Hint>
      <Notice tone="waiting">{notice}</Notice>
      {memberships.map((membership) => (
        <Entry key={membership.id} membership={membership} choose={() => choose(membership)} />
      ))}
      {memberships.length === 0 && (
        <Empty
          icon="storefront-outline"
          message={`You have no workspace yet. Businesses are set up on the website, at ${server}/office.`}
          action={{ label: 'Check again', onPress: refreshAccount }}
        />
      )}
      <Button look="outlined" icon="log-out-outline" label="Sign out" onPress={signOut} />
      {warning}
    </Page>
  );
}
