import { notificationsApi, sentenceCase } from '@companion/core';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/Button';
import { Pill } from '@/components/feedback/Notice';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useRead } from '@/providers/reads';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useOnline } from '@/stores/connection';
import { useUserPreference } from '@/stores/preferences';
import { useColours } from '@/theme';

import { open } from './open';

const target = ({ pressed }: { pressed: boolean }) =>
  ({ minHeight: 52, flexShrink: 1, justifyContent: 'center', opacity: pressed ? 0.6 : 1 }) as const;

function SyncChip() {
  const unsynced = useTill(({ ledger }) => ledger.unsyncedCount);
  const online = useOnline();
  const quiet = online ? 'All synced' : 'Offline';
  return (
    <Pressable
      role="button"
      aria-label={`Sync centre, ${unsynced} unsynced`}
      style={(state) => [target(state), { flexShrink: 0, marginHorizontal: 8 }]}
      onPress={() => open('sync')}
    >
      <Pill
        tone={unsynced ? 'waiting' : online ? 'good' : 'quiet'}
        label={unsynced ? `${unsynced} unsynced` : quiet}
      />
    </Pressable>
  );
}

function Bell() {
  const unread = useRead(notificationsApi.unread, {}, { everyMs: 30_000 }).value?.unread ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={`Notifications, ${unread} unread`}
      badge={unread}
      onPress={() => open('notifications')}
    />
  );
}

export function Header({ revealed, reveal }: { revealed: boolean; reveal(on: boolean): void }) {
  const { tenant, role, kind } = useWorkspace().membership;
  const hiding = useUserPreference('hideAmounts');
  const colours = useColours();
  return (
    <Row
      role="banner"
      style={{
        gap: 0,
        paddingTop: useSafeAreaInsets().top,
        paddingLeft: 16,
        paddingRight: 8,
        borderBottomWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
      }}
    >
      <Pressable
        role="button"
        aria-label={`Switch workspace: ${tenant.name}, ${role}`}
        style={target}
        onPress={() => router.replace('/workspaces')}
      >
        <Row style={{ gap: 4, justifyContent: 'flex-start' }}>
          <Text size="strong" numberOfLines={1}>
            {tenant.name}
          </Text>
          <Icon name="chevron-down" size={16} colour="accent" />
        </Row>
        <Text size="label" colour="quiet">
          {sentenceCase(role)}
        </Text>
      </Pressable>
      <View style={{ flex: 1 }} />
      {hiding && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={revealed ? 'Hide amounts again' : 'Show amounts'}
          onPress={() => reveal(!revealed)}
        />
      )}
      {kind === 'business' ? (
        <SyncChip />
      ) : (
        <>
          <Bell />
          <IconButton icon="settings-outline" label="Settings" onPress={() => open('settings')} />
        </>
      )}
    </Row>
  );
}
