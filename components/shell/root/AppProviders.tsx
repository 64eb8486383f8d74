import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { GestureRoot, ToastHost } from '@/components/core';
import { useAppStartup } from '@/hooks/useAppStartup';
import { logError } from '@/lib/logError';
import { queryClient } from '@/store/queryCache';

import { AppThemeProvider } from './AppThemeProvider';

preventAutoHideAsync().catch(logError);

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
          <ToastHost />
        </AppThemeProvider>
      </QueryClientProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
