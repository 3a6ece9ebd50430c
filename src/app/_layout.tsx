import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { useAppActivity } from '@/hooks/use-app-activity';
import { getHomeArea } from '@/models/home-area';
import { ReminderEffects } from '@/providers/reminder-effects';
import { SessionEffects } from '@/providers/session-effects';
import { SessionProvider, useSessionContext } from '@/providers/session-provider';
import { ErrorState, Screen } from '@/ui/components';
import { AppStack } from '@/ui/navigation/app-stack';

function RootNavigator(): ReactElement | null {
  const { manager, state } = useSessionContext();
  const isLoading = state.status === 'loading';
  const area = state.status === 'signedIn' ? getHomeArea(state.user) : null;

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'unreadable') {
    return (
      <Screen>
        <ErrorState onRetry={() => void manager.restoreSession()} />
      </Screen>
    );
  }

  return (
    <>
      {area && <SessionEffects />}
      <ReminderEffects />
      <AppStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!area}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'patient'}>
          <Stack.Screen name="(patient)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'professional'}>
          <Stack.Screen name="(professional)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'restricted'}>
          <Stack.Screen name="(restricted)" />
        </Stack.Protected>
        <Stack.Protected guard={area !== null}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
      </AppStack>
    </>
  );
}

export default function RootLayout(): ReactElement {
  useAppActivity();

  return (
    <SessionProvider>
      <StatusBar style="dark" />
      <RootNavigator />
    </SessionProvider>
  );
}
