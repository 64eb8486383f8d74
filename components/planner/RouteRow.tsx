import { memo, type ReactNode } from 'react';

import { Avatar, ListRow, StatusChip, Text } from '@/components/core';
import { formatRouteLength, joinDetails, useDistanceFormatter } from '@/components/deliveries/formatting';
import { statuses } from '@/constants';
import type { RouteSummary } from '@/domain/deliveries/schemas';
import { formatCount } from '@/lib/format';

interface RouteRowProps {
  route: RouteSummary;
  /** Replaces the driver's avatar. */
  leading?: ReactNode;
  detail?: string | false;
  onSelect: (route: RouteSummary) => void;
}

export const RouteRow = memo(function RouteRow({
  route,
  leading,
  detail,
  onSelect,
}: RouteRowProps): ReactNode {
  const formatLength = useDistanceFormatter();
  const driverName = route.driverName ?? 'No driver';
  const { stopCount } = route.progress;
  return (
    <ListRow
      isCard
      title={driverName}
      subtitle={joinDetails([formatCount(stopCount, 'stop'), route.startTime])}
      leading={leading ?? <Avatar name={driverName} size={40} tone={route.driverName ? 'info' : 'neutral'} />}
      trailing={<StatusChip {...statuses.route[route.status]} />}
      onPress={() => onSelect(route)}
    >
      {stopCount > 0 && (
        <Text color="subtle" isTabular>
          {joinDetails([detail, formatRouteLength(route, formatLength)])}
        </Text>
      )}
    </ListRow>
  );
});
