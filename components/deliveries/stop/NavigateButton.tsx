import type { ReactNode } from 'react';

import { Button } from '@/components/core';
import { getExactPosition } from '@/domain/deliveries/checkIn';
import type { Stop } from '@/domain/deliveries/schemas';
import { hasNavigationApp, openNavigationApp } from '@/lib/links';

export function NavigateButton({ stop, isCompact }: { stop: Stop; isCompact?: boolean }): ReactNode {
  return (
    <Button
      isCompact={isCompact}
      label={hasNavigationApp() ? 'Navigate' : 'Copy address'}
      icon={hasNavigationApp() ? 'navigation' : undefined}
      variant="secondary"
      onPress={() => openNavigationApp(stop.order.address, getExactPosition(stop))}
    />
  );
}
