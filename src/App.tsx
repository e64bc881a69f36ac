import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Device } from './device';
import { Navigation } from './navigation';
import { useWeeklyCopies } from './screens/backup/useWeeklyCopies';
import { CrashScreen } from './screens/CrashScreen';
import { LockGate } from './screens/lock/LockGate';
import { ProgressOverlay } from './screens/ProgressOverlay';
import { createQueryClient } from './screens/state/queryClient';
import { StoreContext } from './screens/state/store';
import { createAppStore } from './store/createStore';
import { watchClock } from './store/watchClock';
import { DialogHost } from './ui/dialogs/DialogHost';
import { EnvironmentProvider } from './ui/environment';

export function App({ device }: { device: Device }) {
  const [store] = useState(() => createAppStore(device));
  const [queryClient] = useState(() => createQueryClient(device));
  const phase = useStore(store.state, (state) => state.phase);
  const localization = useStore(store.state, (state) => state.localization);
  const textScale = useStore(store.state, (state) => state.textScale);

  useWeeklyCopies(store);
  useEffect(() => {
    // The cache is cleared at start-up, because another app may still read a file just after
    // it was shared. A failure is retried at the next start.
    store.open().then(store.device.files.clearCache).catch(store.device.logError);
    return watchClock(store);
  }, [store]);

  return (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <EnvironmentProvider device={device} localization={localization} textScale={textScale}>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={device.logError}>
            <QueryClientProvider client={queryClient}>
              <LockGate>
                <DialogHost>{phase !== 'opening' && <Navigation />}</DialogHost>
                <ProgressOverlay />
              </LockGate>
            </QueryClientProvider>
          </ErrorBoundary>
        </EnvironmentProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
}
