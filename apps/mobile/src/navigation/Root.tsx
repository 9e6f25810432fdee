import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { Empty } from '@/components/feedback/Empty';
import { stayInTouch } from '@/providers/connection';
import { useSession } from '@/stores/session';
import { useColours } from '@/theme';

// Whether the API answers is found by asking it, not from the browser's own idea of being online.
const queries = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: 0 } },
});

export function Root() {
  const signedIn = useSession(({ token, account }) => !!token && !!account);
  const colours = useColours();
  useEffect(() => (signedIn ? stayInTouch() : undefined), [signedIn]);
  return (
    <QueryClientProvider client={queries}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.page } }}
      >
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(protected)/(tabs)" />
          <Stack.Screen name="(protected)/workspaces" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(public)/sign-in" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Empty
      icon="alert-circle-outline"
      message="Something went wrong. Saved sales are safe."
      retry={retry}
    />
  );
}
