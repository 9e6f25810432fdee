import { can } from '@companion/core';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Empty } from '@/components/feedback/Empty';
import { tillOf } from '@/providers/connection';
import { useChosenMembership, WorkspaceContext } from '@/providers/workspace';
import { useColours, useSizeClass } from '@/theme';

import { Header } from './Header';

import type { IconName } from '@/components/Button';

const icon = (name: IconName, active: IconName) =>
  function TabIcon({ focused }: { focused: boolean }) {
    const colours = useColours();
    return (
      <Ionicons
        name={focused ? active : name}
        size={24}
        color={focused ? colours.action : colours.quiet}
      />
    );
  };
const [PosIcon, MoreIcon] = [icon('cart-outline', 'cart'), icon('menu-outline', 'menu')];

export function WorkspaceTabs() {
  const membership = useChosenMembership();
  const colours = useColours();
  const sidebar = useSizeClass() === 'wide';
  const { bottom } = useSafeAreaInsets();
  const {
    data: till,
    error,
    refetch,
  } = useQuery({
    queryKey: [membership?.id, 'till'],
    queryFn: () => (membership ? tillOf(membership) : null),
    structuralSharing: false,
  });
  if (!membership) return <Redirect href="/workspaces" />;
  if (error) return <Empty icon="alert-circle-outline" message={error.message} retry={refetch} />;
  if (!till) return <ActivityIndicator aria-label="Opening the workspace" style={{ flex: 1 }} />;

  return (
    <WorkspaceContext key={membership.id} value={{ membership, till }}>
      <Tabs
        screenOptions={{
          header: () => <Header />,
          sceneStyle: { backgroundColor: colours.page },
          tabBarPosition: sidebar ? 'left' : 'bottom',
          tabBarActiveTintColor: colours.action,
          tabBarInactiveTintColor: colours.quiet,
          tabBarActiveBackgroundColor: sidebar ? colours.actionFill : undefined,
          tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
          tabBarStyle: [
            { backgroundColor: colours.card, borderColor: colours.border },
            sidebar ? { minWidth: 160, width: 160 } : { height: 60 + bottom },
          ],
        }}
      >
        <Tabs.Protected guard={can(membership, 'pos.sell')}>
          <Tabs.Screen
            name="index"
            options={{ title: 'POS', tabBarIcon: ({ focused }) => <PosIcon focused={focused} /> }}
          />
        </Tabs.Protected>
        <Tabs.Screen
          name="more"
          options={{ title: 'More', tabBarIcon: ({ focused }) => <MoreIcon focused={focused} /> }}
        />
        <Tabs.Screen name="sync" options={{ title: 'Sync centre', href: null }} />
      </Tabs>
    </WorkspaceContext>
  );
}
