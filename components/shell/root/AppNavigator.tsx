import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignOutRailButton } from '@/components/auth';
import { Deferred, NavigationRail } from '@/components/core';
import { HardwareScannerInput } from '@/components/scanner';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useIsSignedIn } from '@/hooks/useSession';

import { KeyboardShortcuts, ShortcutSheetButton } from '../keyboard/KeyboardShortcuts';
import { RequireSession } from './RequireSession';
import { createNavigatorLayout, Scene } from './Scene';
import { SessionEffects } from './SessionEffects';
import { useTabNavigation } from './tabs';
import { WorkingSets } from './WorkingSets';

const screenOptions = { headerShown: false };
const layout = createNavigatorLayout();

function DesktopRail(): ReactNode {
  const tabNavigation = useTabNavigation();
  return useBreakpoints().isDesktop ? (
    <NavigationRail
      {...tabNavigation}
      footer={
        <>
          <ShortcutSheetButton />
          <SignOutRailButton />
        </>
      }
    />
  ) : null;
}

function renderScreen({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  // The tab navigator guards its own screens, because unmounting it would reset the active tab.
  return <Scene>{route.name === '(tabs)' ? children : <RequireSession>{children}</RequireSession>}</Scene>;
}

export function AppNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  return (
    <View style={styles.frame}>
      {isSignedIn && (
        <Deferred>
          <SessionEffects />
          <WorkingSets />
        </Deferred>
      )}
      {isSignedIn && <HardwareScannerInput />}
      {isSignedIn && <KeyboardShortcuts />}
      {isSignedIn && <DesktopRail />}
      <View role="main" style={styles.content}>
        <Stack screenOptions={screenOptions} layout={layout} screenLayout={renderScreen} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
