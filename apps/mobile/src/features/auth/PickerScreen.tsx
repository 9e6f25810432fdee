import { authApi, plural, sentenceCase } from '@companion/core';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Page } from '@/components/layout/Page';
import { Text } from '@/components/Text';
import { apiFor, tillOf } from '@/providers/connection';
import { signOut, useSession } from '@/stores/session';

export function PickerScreen() {
  const { account, membershipId, server } = useSession();
  const memberships = account?.memberships ?? [];
  const { data: unsynced } = useQuery({
    queryKey: ['unsynced', memberships],
    queryFn: async () =>
      (await Promise.all(memberships.map(tillOf))).reduce(
        (sum, till) => sum + till.ledger.queued.size,
        0,
      ),
  });

  function choose(id: string): void {
    useSession.setState({ membershipId: id });
    router.replace('/');
  }
  function leave(): void {
    void apiFor().attempt(authApi.logout, {});
    signOut();
  }
  return (
    <Page alone title="Workspaces">
      {!!unsynced && (
        <Notice tone="waiting">{`${plural(unsynced, 'unsynced item')}, kept only on this device. Switching or signing out deletes nothing, but this work is lost if the device is lost or the app removed before upload.`}</Notice>
      )}
      {memberships.map(({ id, tenant, role }) => (
        <Card
          key={id}
          selected={id === membershipId}
          aria-label={`${tenant.name}, ${role}`}
          onPress={() => choose(id)}
        >
          <Text size="strong">{tenant.name}</Text>
          <Text size="small" colour="quiet">
            {sentenceCase(role)}
          </Text>
        </Card>
      ))}
      {memberships.length === 0 && (
        <Empty
          icon="storefront-outline"
          message={`You have no workspace yet. Businesses are set up on the website, at ${server}/office.`}
        />
      )}
      <Button outlined label="Sign out" onPress={leave} />
    </Page>
  );
}
