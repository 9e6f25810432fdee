import { sentenceCase } from '@companion/core';
import Ionicons from '@expo/vector-icons/Ionicons';
import { router } from 'expo-router';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pill } from '@/components/feedback/Notice';
import { Row } from '@/components/layout/Card';
import { Text } from '@/components/Text';
import { useTill, useWorkspace } from '@/providers/workspace';
import { useColours } from '@/theme';

const TARGET = { minHeight: 52, justifyContent: 'center' } as const;

export function Header() {
  const { tenant, role, kind } = useWorkspace().membership;
  const unsynced = useTill(({ ledger }) => ledger.queued.size);
  const colours = useColours();
  return (
    <Row
      style={{
        paddingTop: useSafeAreaInsets().top,
        paddingHorizontal: 16,
        backgroundColor: colours.card,
      }}
    >
      <Pressable
        role="button"
        aria-label="Switch workspace"
        style={[TARGET, { flexShrink: 1 }]}
        onPress={() => router.replace('/workspaces')}
      >
        <Text size="strong" numberOfLines={1}>
          {tenant.name} <Ionicons name="chevron-down" size={14} color={colours.action} />
        </Text>
        <Text size="label" colour="quiet">
          {sentenceCase(role)}
        </Text>
      </Pressable>
      {kind === 'business' && (
        <Pressable
          role="button"
          aria-label={`Sync centre, ${unsynced} unsynced`}
          style={TARGET}
          onPress={() => router.navigate('/sync')}
        >
          <Pill tone={unsynced ? 'waiting' : 'good'}>
            {unsynced ? `${unsynced} unsynced` : 'All synced'}
          </Pill>
        </Pressable>
      )}
    </Row>
  );
}
