import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { Button } from '@/components/Button';
import { Waiting } from '@/components/feedback/Loaded';
import { Toasts } from '@/components/feedback/Toasts';
import { Page } from '@/components/layout/Page';
import { belongingsOf } from '@/providers/belongings';
import { keepViewsFresh } from '@/providers/upkeep';
import { useTillOf, WorkspaceContext } from '@/providers/workspace';
import { useChosenMembership, useSession } from '@/stores/session';
import { useColours, useSizeClass } from '@/theme';

import { Screen } from './Screen';
import { TabBar } from './TabBar';

import type { Membership } from '@companion/core';

function OpenWorkspace({ membership }: { membership: Membership }) {
  const server = useSession((session) => session.server);
  const belongings = belongingsOf({ server, membership });
  const { till, problem, retry } = useTillOf({ server, membership });
  const { page } = useColours();
  const side = useSizeClass() === 'wide';
  useEffect(() => till && keepViewsFresh(belongings.queries, till), [belongings, till]);

  if (!till) {
    return (
      <Page alone>
        <Waiting read={{ problem, refresh: async () => retry() }} />
        {problem && (
          <Button look="plain" label="Workspaces" onPress={() => router.replace('/workspaces')} />
        )}
      </Page>
    );
  }
  return (
    <WorkspaceContext value={{ ...belongings, membership, till }}>
      <QueryClientProvider client={belongings.queries}>
        <Tabs
          backBehavior="history"
          tabBar={({ state }) => (
            <TabBar current={state.routes[state.index]?.name ?? ''} side={side} />
          )}
          screenLayout={({ route, children }) => <Screen name={route.name}>{children}</Screen>}
          screenOptions={{
            headerShown: false,
            sceneStyle: { backgroundColor: page },
            tabBarPosition: side ? 'left' : 'bottom',
          }}
        />
        <Toasts />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

/** Each membership gets a tree of its own, so nothing of the last workspace survives a switch. */
export function WorkspaceTabs() {
  const membership = useChosenMembership();
  if (!membership) return <Redirect href="/workspaces" />;
  return <OpenWorkspace key={membership.id} membership={membership} />;
}
