import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';

import { TabBar } from '@/components/core';
import { useResponsive } from '@/hooks/useResponsive';

import { RequirePermission } from '../RequirePermission';
import { TabRootContext } from '../TabRootContext';
import { tabs, useTabNavigation } from './tabs';

interface TabScreenProps {
  route: { name: string };
  children: ReactNode;
}

function PhoneTabBar(): ReactNode {
  const tabNavigation = useTabNavigation();
  return useResponsive().isDesktop ? null : <TabBar {...tabNavigation} />;
}

function renderTabScreen({ route, children }: TabScreenProps): ReactElement {
  const tab = tabs.find(({ key }) => key === route.name);
  if (!tab) throw new Error(`route ${route.name} has no entry in tabs`);
  return <RequirePermission permission={tab.permission}>{children}</RequirePermission>;
}

export function TabNavigator(): ReactNode {
  return (
    <TabRootContext value>
      <Tabs
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        screenLayout={renderTabScreen}
        tabBar={() => <PhoneTabBar />}
      />
    </TabRootContext>
  );
}
