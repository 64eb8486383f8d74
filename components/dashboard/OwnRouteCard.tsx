import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  IconBox,
  LastUpdated,
  QueryFallback,
  Row,
  SkeletonBlock,
  Stack,
  StatusChip,
  Text,
} from '@/components/core';
import { getRouteHref, getStopHref } from '@/components/deliveries/deliveryLinks';
import { RouteBar } from '@/components/deliveries/route/RouteBar';
import { radius, statuses } from '@/constants';
import { findCurrentRoute, findNextStop, getRouteProgress, isStopOpen } from '@/domain/deliveries/rules';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { useAssignedRoutes, useStopEtas } from '@/hooks/deliveries/useDeliveries';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { formatWeekdayDate, joinDetails } from '@/lib/format';

import { CardRow } from './CardRow';
import { HeroFigure } from './HeroFigure';

function RouteProgress({ route }: { route: DeliveryRoute }): ReactNode {
  const etas = useStopEtas(route);
  const progress = getRouteProgress(route.stops);
  const nextStop = findNextStop(route.stops);
  const eta = nextStop && etas.get(nextStop.id);

  function openRoute(): void {
    router.push(getRouteHref(route.id));
  }

  return (
    <>
      <HeroFigure
        value={progress.deliveredCount}
        caption={`of ${progress.stopCount} delivered`}
        onPress={openRoute}
      />
      <Stack gap="sm">
        <RouteBar progress={progress} />
        <Text color="subtle" isTabular>
          {joinDetails([
            nextStop ? `${route.stops.filter(isStopOpen).length} to go` : 'No stops left',
            progress.failedCount > 0 && `${progress.failedCount} failed`,
            route.startedAt ? eta && `Next at ${eta.time}` : `Planned start ${route.startTime}`,
          ])}
        </Text>
      </Stack>
      {nextStop && (
        <>
          <CardRow
            icon="place"
            tone="transit"
            title={`${nextStop.status === 'arrived' ? 'Now' : 'Next'}: ${nextStop.order.customerName}`}
            subtitle={nextStop.order.address}
            onPress={() => router.push(getStopHref(nextStop.id))}
          />
          <Button
            label={route.startedAt ? 'Continue route' : 'Open route'}
            icon="route"
            onPress={openRoute}
          />
        </>
      )}
    </>
  );
}

/** The driver's current route. It includes queued work, so it is right offline too. */
export function OwnRouteCard(): ReactNode {
  const { today } = useBusinessClock();
  const routesQuery = useAssignedRoutes();
  if (!routesQuery.data) {
    return (
      <Card title="Today's route">
        <QueryFallback
          query={routesQuery}
          skeleton={<SkeletonBlock height={220} borderRadius={radius.tile} />}
        />
      </Card>
    );
  }

  const route = findCurrentRoute(routesQuery.data, today);
  return (
    <Card
      title={!route || route.date === today ? "Today's route" : `Route for ${formatWeekdayDate(route.date)}`}
      trailing={route?.startedAt && <StatusChip {...statuses.route[route.status]} />}
    >
      {route ? (
        <RouteProgress route={route} />
      ) : (
        <Row gap="lg">
          <IconBox icon="local-shipping" tone="neutral" size="large" />
          <Stack gap="none" isFlexible>
            <Text variant="titleLarge">No routes today</Text>
            <Text color="subtle">A route appears here as soon as it is assigned to you.</Text>
          </Stack>
        </Row>
      )}
      <LastUpdated at={routesQuery.dataUpdatedAt} />
    </Card>
  );
}
