import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar, Banner, Button } from '@/components/core';
import { formatRouteLength, useDistanceFormatter } from '@/components/deliveries/formatting';
import { sizes, spacing } from '@/constants';
import type { DeliveryRoute, Stop } from '@/domain/deliveries/schemas';
import { useStopEtas } from '@/hooks/deliveries/useDeliveries';
import { useOptimizeRoute, usePublishRoute } from '@/hooks/planning/usePlanning';
import type { StopOrder } from '@/hooks/planning/useStopOrder';
import { formatCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

interface Optimisation {
  before: DeliveryRoute;
  after: DeliveryRoute;
}

function getPendingStops({ stops }: DeliveryRoute): Stop[] {
  return stops.filter((stop) => stop.status === 'pending');
}

function hasSameStops(route: DeliveryRoute, otherRoute: DeliveryRoute): boolean {
  const [stops, otherStops] = [route, otherRoute].map((item) =>
    getPendingStops(item).map(({ id, lat, lng }) => [id, lat, lng]),
  );
  return isEqual(stops, otherStops);
}

function useRouteFigures(route: DeliveryRoute): string {
  const length = formatRouteLength({ ...route, isEstimate: false }, useDistanceFormatter());
  const lateCount = [...useStopEtas(route).values()].filter((eta) => eta.isLate).length;
  return lateCount > 0 ? `${length} · ${lateCount} late` : length;
}

function OptimisationBanner({ before, after, onUndo }: Optimisation & { onUndo: () => void }): ReactNode {
  const beforeFigures = useRouteFigures(before);
  const afterFigures = useRouteFigures(after);
  const isChanged = !hasSameStops(before, after);
  const unpinnedCount = getPendingStops(after).filter((stop) => stop.lat === null).length;
  const lines = [
    isChanged ? `Before: ${beforeFigures}\nAfter: ${afterFigures}` : afterFigures,
    after.isEstimate &&
      !before.isEstimate &&
      "Road times weren't available, so this order is based on estimates.",
    unpinnedCount > 0 && `${formatCount(unpinnedCount, 'stop')} without a pin stayed in place.`,
  ];
  return (
    <Banner
      tone={isChanged ? 'success' : 'info'}
      title={isChanged ? 'Route optimised' : 'No better route found'}
      message={lines.filter(Boolean).join('\n')}
      action={isChanged ? { label: 'Undo', onPress: onUndo } : undefined}
      style={styles.banner}
    />
  );
}

function getPublishHint({ driverId, stops }: DeliveryRoute): string | null {
  if (stops.length === 0) return 'Add an order before you publish.';
  return driverId ? null : 'Choose a driver before you publish.';
}

export function RouteActionBar({
  route,
  stopOrder,
}: {
  route: DeliveryRoute;
  stopOrder: StopOrder;
}): ReactNode {
  const optimizeRoute = useOptimizeRoute();
  const publishRoute = usePublishRoute();
  const [optimisation, setOptimisation] = useState<Optimisation | null>(null);
  const params = { id: route.id };
  const isDraft = route.status === 'draft';
  const canOptimise = stopOrder.pendingStops.length > 1;
  const publishHint = isDraft ? getPublishHint(route) : null;
  if (!isDraft && !canOptimise) return null;

  async function handleOptimise(): Promise<void> {
    const after = await optimizeRoute.submit({ params });
    if (after) setOptimisation({ before: route, after });
  }

  async function handleUndo({ before }: Optimisation): Promise<void> {
    if (await stopOrder.reorderStops(getPendingStops(before))) setOptimisation(null);
  }

  async function handlePublish(): Promise<void> {
    if (!(await publishRoute.submit({ params }))) return;
    setOptimisation(null);
    showToast({ title: 'Route published', message: `${route.driverName} can see it now.` });
  }

  return (
    <>
      {optimisation && hasSameStops(route, optimisation.after) && (
        <OptimisationBanner {...optimisation} onUndo={() => void handleUndo(optimisation)} />
      )}
      <ActionBar hint={publishHint}>
        {canOptimise && (
          <Button
            label="Optimise"
            variant="secondary"
            isDisabled={stopOrder.isSaving}
            isLoading={optimizeRoute.isPending}
            onPress={() => void handleOptimise()}
          />
        )}
        {isDraft && (
          <Button
            label="Publish"
            icon="send"
            isDisabled={publishHint !== null}
            isLoading={publishRoute.isPending}
            onPress={() => void handlePublish()}
          />
        )}
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.screenMargin, marginVertical: spacing.sm },
});
