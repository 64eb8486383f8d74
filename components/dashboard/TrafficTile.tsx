import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatTile } from '@/components/core';
import { getRouteHref } from '@/components/deliveries/deliveryLinks';
import { usePermission } from '@/hooks/useSession';
import { formatNumber } from '@/lib/format';

import type { DashboardCardProps } from './DashboardCardProps';

const WARNING_DELAY_MINUTES = 5;

export function TrafficTile({ dashboard, updatedAt }: DashboardCardProps): ReactNode {
  const { trafficDelayMin, trafficUpdatedAt, nextRouteId } = dashboard;
  const canOpenRoute = usePermission('routes.work');
  const tileProps = {
    label: 'Traffic',
    icon: 'traffic',
    updatedAt: trafficUpdatedAt ?? updatedAt,
    onPress: canOpenRoute && nextRouteId ? () => router.push(getRouteHref(nextRouteId)) : undefined,
  } as const;

  if (trafficDelayMin === null) {
    return (
      <StatTile
        {...tileProps}
        tone="neutral"
        value="–"
        caption={nextRouteId ? 'Too few trips to tell yet' : 'No route coming up'}
      />
    );
  }
  return (
    <StatTile
      {...tileProps}
      tone={trafficDelayMin >= WARNING_DELAY_MINUTES ? 'warning' : 'success'}
      value={`${trafficDelayMin > 0 ? '+' : ''}${formatNumber(trafficDelayMin)} min`}
      caption="Next route's delay"
    />
  );
}
