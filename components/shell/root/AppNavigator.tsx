import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationRail } from '@/components/core';
import { useResponsive } from '@/hooks/useResponsive';
import { useIsSignedIn } from '@/hooks/useSession';

import { RequireSession } from './RequireSession';
import { SessionEffects } from './SessionEffects';
import { useTabNavigation } from './tabs';

function DesktopRail(): ReactNode {
  const tabNavigation = useTabNavigation();
  return useResponsive().isDesktop ? <NavigationRail {...tabNavigation} /> : null;
}

function renderScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // The tab navigator guards its own screens, because unmounting it would reset the active tab.
  return route.name === '(tabs)' ? children : <RequireSession>{children}</RequireSession>;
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
