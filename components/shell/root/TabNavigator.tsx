import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';

import { TabBar } from '@/components/core';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useIsSignedIn } from '@/hooks/useSession';

import { RequirePermission } from '../RequirePermission';
import { TabRootContext } from '../TabRootContext';
import { RequireSession } from './RequireSession';
import { createNavigatorLayout, Scene } from './Scene';
import { LazyTab, TabPreloader } from './TabPreloader';
import { tabs, useTabNavigation } from './tabs';

/** `LazyTab` decides when a tab mounts, since the navigator would mount it in a blocking render. */
const screenOptions = { headerShown: false, lazy: false };

interface TabScreenProps {
  route: { name: string };
  children: ReactNode;
}

function PhoneTabBar(): ReactNode {
  const tabNavigation = useTabNavigation();
  return useBreakpoints().isDesktop ? null : <TabBar {...tabNavigation} />;
}

function renderTabScreen({ route, children }: TabScreenProps): ReactElement {
  const tab = tabs.find(({ key }) => key === route.name);
  if (!tab) throw new Error(`route ${route.name} has no entry in tabs`);
  return (
    <LazyTab tab={tab}>
      <Scene>
        <RequireSession>
          <RequirePermission permission={tab.permission}>{children}</RequirePermission>
        </RequireSession>
      </Scene>
    </LazyTab>
  );
}

export function TabNavigator(): ReactNode {
  const tabBar = useIsSignedIn() && <PhoneTabBar />;
  return (
    <TabRootContext value>
      <TabPreloader>
        <Tabs
          screenOptions={screenOptions}
          backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
          screenLayout={renderTabScreen}
          tabBar={() => tabBar}
          layout={createNavigatorLayout(tabBar)}
        />
      </TabPreloader>
    </TabRootContext>
  );
}
