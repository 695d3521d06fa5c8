import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { TapShield } from './src/components/TapShield';
import { useLaunch } from './src/hooks/useLaunch';
import { Tabs } from './src/navigation/Tabs';
import { useSettings } from './src/state/settings';
import { loadFonts } from './src/theme/fonts';

const launch = Promise.allSettled([useSettings.getState().load(), loadFonts()]);

export function App(): ReactElement | null {
  if (!useLaunch(launch)) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <Tabs />
      </ErrorBoundary>
      <TapShield />
    </SafeAreaProvider>
  );
}
