import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { EmptyState, Screen } from '@/components/core';

import { AppThemeProvider } from './AppThemeProvider';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppThemeProvider>
      <Screen isCentered>
        <EmptyState
          icon="error-outline"
          tone="danger"
          title="Something went wrong"
          message="Your scans and queued work are still on this device."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </Screen>
    </AppThemeProvider>
  );
}
