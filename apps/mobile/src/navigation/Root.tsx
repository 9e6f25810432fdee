import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/Button';
import { Empty } from '@/components/feedback/Empty';
import { InputRoot } from '@/components/layout/InputRoot';
import { Page } from '@/components/layout/Page';
import { useDeviceLock } from '@/providers/lock';
import { useUpkeep } from '@/providers/upkeep';
import { usePreferences } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';
import { ModeContext, useColours } from '@/theme';

import { useLeaving } from './use-leaving';

function Frame({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = usePreferences(({ theme }) => (theme === 'system' ? system : theme));
  return (
    <ModeContext value={mode}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <InputRoot>{children}</InputRoot>
    </ModeContext>
  );
}

function Locked({ unlock }: { unlock: () => Promise<void> }) {
  const { warning, signOut } = useLeaving();
  const ask = useEffectEvent(unlock);
  useEffect(() => void ask(), []);
  return (
    <Page alone>
      <Empty
        icon="lock-closed-outline"
        message="Business Companion is locked."
        action={{ label: 'Unlock', onPress: unlock }}
      />
      <Button look="plain" label="Sign out" onPress={signOut} />
      {warning}
    </Page>
  );
}

function Routes() {
  const signedIn = useSignedIn();
  const { locked, unlock } = useDeviceLock();
  const { page } = useColours();
  useUpkeep();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'none',
        contentStyle: { backgroundColor: page },
      }}
      // The screens are unmounted, not covered: an open modal would show above a cover.
      screenLayout={({ children }) => (locked ? <Locked unlock={unlock} /> : children)}
    >
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(protected)/(tabs)" />
        <Stack.Screen name="(protected)/workspaces" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="(public)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export const Root = () => (
  <Frame>
    <Routes />
  </Frame>
);

export const ErrorBoundary = ({ retry }: ErrorBoundaryProps) => (
  <Frame>
    <Page alone>
      <Empty
        icon="alert-circle-outline"
        message="Something went wrong. Saved sales are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Page>
  </Frame>
);
