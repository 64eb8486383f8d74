import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Deferred, GestureRoot, ToastHost } from '@/components/core';
import { useAppStartup } from '@/hooks/useAppStartup';
import { logError } from '@/lib/logError';
import { restoreVisibleToast } from '@/lib/toast';
import { queryClient } from '@/store/queryCache';

import { AppThemeProvider } from './AppThemeProvider';

preventAutoHideAsync().catch(logError);

/** Mounts after the first screen, and then shows a toast that was requested earlier. */
function RootToastHost(): ReactNode {
  useEffect(restoreVisibleToast, []);
  return <ToastHost />;
}

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const isReady = useAppStartup();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureRoot style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider>
          {children}
          <Deferred>
            <RootToastHost />
          </Deferred>
        </AppThemeProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
