/** The providers and the root stack. The splash screen stays up until start-up has ended. */
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { ResourcesContext } from '@/contexts/resources';
import { SettingsProvider } from '@/contexts/settings';
import { useStartup } from '@/hooks/useStartup';
import { useZonePreload } from '@/hooks/useZones';
import { i18n } from '@/i18n';
import { colors } from '@/theme';

import { Announcer } from './Announcer';
import { FailureScreen } from './DeadEnds';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, card: colors.surface },
};

/** All data is local: it needs no network, and changes only when the app changes it. */
function localQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function RootStack(): ReactElement {
  useZonePreload();
  return <Stack screenOptions={{ headerShown: false, animation: useReducedMotion() ? 'none' : 'default' }} />;
}

function Started(): ReactElement | null {
  const { data, error, isPending, refetch } = useStartup();
  useEffect(() => {
    if (!isPending) void hideAsync();
  }, [isPending]);

  if (error) return <FailureScreen atStart error={error} retry={async () => void (await refetch())} />;
  if (!data) return null;
  return (
    <ResourcesContext value={data}>
      <Announcer>
        <SettingsProvider stored={data.settings}>
          <RootStack />
        </SettingsProvider>
      </Announcer>
    </ResourcesContext>
  );
}

export function AppShell(): ReactElement {
  const [client] = useState(localQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <QueryClientProvider client={client}>
            <Started />
          </QueryClientProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
