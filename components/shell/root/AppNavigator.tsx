import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInScreen } from '@/components/auth';
import { NavigationRail } from '@/components/core';
import { useResponsive } from '@/hooks/useResponsive';
import { useIsSignedIn } from '@/hooks/useSession';

import { SessionEffects } from './SessionEffects';
import { useTabNavigation } from './tabs';

function DesktopRail(): ReactNode {
  const tabNavigation = useTabNavigation();
  return useResponsive().isDesktop ? <NavigationRail {...tabNavigation} /> : null;
}

/** Shows Sign-in in place of the screen, so the URL of a deep link or an expired session stays intact. */
function RequireSession({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
  if (isSignedIn) return children;
  return isFocused && <SignInScreen />;
}

function renderScreen({ children }: { children: ReactNode }): ReactElement {
  return <RequireSession>{children}</RequireSession>;
}

export function AppNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <View style={styles.frame}>
      {isSignedIn && <SessionEffects />}
      {isSignedIn && <DesktopRail />}
      <View role="main" style={styles.content}>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
