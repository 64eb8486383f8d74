import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, ListRow, StatusChip, Text } from '@/components/core';
import { formatRouteLength, useDistanceFormatter } from '@/components/deliveries/formatting';
import { getRouteColor, radius, statuses } from '@/constants';
import type { RouteSummary } from '@/domain/deliveries/schemas';
import { formatCount, joinDetails } from '@/lib/format';

interface RouteRowProps {
  route: RouteSummary;
  /** Shows the route's colour on the map instead of the driver's avatar. */
  colorIndex?: number;
  detail?: string | false;
  onSelect: (route: RouteSummary) => void;
}

export const RouteRow = memo(function RouteRow({
  route,
  colorIndex,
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
      leading={
        colorIndex !== undefined ? (
          <View style={[styles.swatch, { backgroundColor: getRouteColor(colorIndex) }]} />
        ) : (
          <Avatar name={driverName} size={40} tone={route.driverName ? 'info' : 'neutral'} />
        )
      }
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

const styles = StyleSheet.create({
  swatch: { width: 6, height: 40, borderRadius: radius.pill },
});
