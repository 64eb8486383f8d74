import { router, useLocalSearchParams } from 'expo-router';
import { memo, useCallback, type ReactNode } from 'react';

import {
  ActionBar,
  Avatar,
  Button,
  Card,
  DateField,
  EmptyState,
  IconButton,
  PagedList,
  Row,
  SplitView,
  Stack,
  StatusChip,
  Text,
} from '@/components/core';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { addDays } from '@/domain/common/dates';
import { dateSchema } from '@/domain/common/schemas';
import type { RouteSummary } from '@/domain/deliveries/schemas';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useRouteList } from '@/hooks/deliveries/useDeliveries';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { formatTime, formatWeekdayDate } from '@/lib/format';

import { getRouteHref } from './deliveryLinks';
import { RouteProgressView } from './route/RouteProgressView';
import { RouteScreen } from './route/RouteScreen';

interface RouteCardProps {
  route: RouteSummary;
  isOverdue: boolean;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

const RouteCard = memo(function RouteCard({
  route,
  isOverdue,
  isSelected,
  onSelect,
}: RouteCardProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  const driverName = route.driverName ?? 'No driver';
  const departure = route.startedAt ? `Started ${formatTime(route.startedAt)}` : `Leaves ${route.startTime}`;
  return (
    <Card isCompact isSelected={isSelected} onPress={() => onSelect(route.id)}>
      <Row gap="md" canWrap={hasLargeText}>
        <Avatar name={driverName} size={40} tone={route.driverName ? 'info' : 'neutral'} />
        <Stack gap="none" isFlexible hasMinWidth={hasLargeText}>
          <Text variant="titleMedium">{driverName}</Text>
          <Text color={isOverdue ? 'warning' : 'muted'}>
            {isOverdue ? `Was due ${formatWeekdayDate(route.date)}` : departure}
          </Text>
        </Stack>
        <StatusChip {...statuses.route[route.status]} />
      </Row>
      <RouteProgressView route={route} progress={route.progress} />
    </Card>
  );
});

/** Every driver's progress on one date. */
export function RouteListScreen(): ReactNode {
  const { today } = useBusinessClock();
  const date = dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const isToday = date === today;
  const routesQuery = useRouteList({ date, includeUnfinished: isToday });
  const { selectedId, selectItem } = useSplitSelection(getRouteHref);

  function selectDate(nextDate: string | null): void {
    router.setParams({ date: nextDate && nextDate !== today ? nextDate : undefined, selected: undefined });
  }

  function shiftDate(dayCount: number): void {
    selectDate(addDays(date, dayCount));
  }

  const renderRoute = useCallback(
    (route: RouteSummary) => (
      <RouteCard
        route={route}
        isOverdue={route.status === 'active' && route.date < today}
        isSelected={route.id === selectedId}
        onSelect={selectItem}
      />
    ),
    [today, selectedId, selectItem],
  );

  return (
    <SplitView
      list={
        <ScreenLayout
          title="Deliveries"
          subtitle={isToday ? "Today's routes" : `Routes on ${formatWeekdayDate(date)}`}
          isScrollable={false}
          toolbar={
            <Row>
              <IconButton
                icon="chevron-left"
                label="Previous day"
                variant="secondary"
                onPress={() => shiftDate(-1)}
              />
              <Stack isFlexible>
                <DateField label="Date" isLabelHidden value={date} onChange={selectDate} />
              </Stack>
              <IconButton
                icon="chevron-right"
                label="Next day"
                variant="secondary"
                onPress={() => shiftDate(1)}
              />
            </Row>
          }
          footer={
            <ActionBar>
              <Button
                label="Plan route"
                icon="add-road"
                onPress={() => router.push(`/planner?date=${date < today ? today : date}`)}
              />
            </ActionBar>
          }
        >
          <PagedList
            query={routesQuery}
            getItemKey={(route) => route.id}
            renderItem={renderRoute}
            empty={
              <EmptyState
                icon="local-shipping"
                title={isToday ? 'No routes today' : `No routes on ${formatWeekdayDate(date)}`}
                message="Plan a route to put own-delivery orders on a van."
              />
            }
          />
        </ScreenLayout>
      }
      detail={selectedId && <RouteScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'route',
        title: 'No route selected',
        message: "A route's stops and progress appear here.",
      }}
    />
  );
}
