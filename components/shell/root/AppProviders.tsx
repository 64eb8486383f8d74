import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Deferred, GestureRoot, ToastHost } from '@/components/core';
import { useAppStartup } from '@/hooks/useAppStartup';
import { logError } from '@/lib/logError';
import { restoreVisibleToast, useHasRequestedToast } from '@/lib/toast';
import { queryClient } from '@/store/queryCache';

import { AppThemeProvider } from './AppThemeProvider';

preventAutoHideAsync().catch(logError);

/**
 * Shows a toast that was requested before it mounted. A browser mounts it for the first toast, which keeps
 * `Animated` out of the start. A phone cannot, because the host of an open sheet must be the last to mount.
 */
function RootToastHost(): ReactNode {
  const isMounted = useHasRequestedToast() || Platform.OS !== 'web';
  useEffect(restoreVisibleToast, [isMounted]);
  return isMounted && <ToastHost />;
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
