import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/core';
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
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider>
          {children}
          <ToastHost />
        </AppThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
