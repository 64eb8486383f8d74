import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import {
  ActionMenu,
  ConfirmDialog,
  IconButton,
  Row,
  SelectField,
  Stack,
  StatusChip,
  Text,
} from '@/components/core';
import { getRouteHref } from '@/components/deliveries/deliveryLinks';
import { formatRouteLength, useDistanceFormatter } from '@/components/deliveries/formatting';
import { statuses } from '@/constants';
import type { DeliveryRoute } from '@/domain/deliveries/schemas';
import { useDiscardRoute, useDrivers, useUpdateRoute } from '@/hooks/planning/usePlanning';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { formatTime, joinDetails } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { EditRouteSheet } from '../RouteFormSheets';
import { useDriverOptions } from '../useDriverOptions';

interface RouteHeaderProps {
  route: DeliveryRoute;
  onMovePendingStops: () => void;
  onClose: () => void;
}

export function RouteHeader({ route, onMovePendingStops, onClose }: RouteHeaderProps): ReactNode {
  const updateRoute = useUpdateRoute();
  const discardRoute = useDiscardRoute();
  const manifest = usePrintDocument('renderRouteManifest');
  const driversQuery = useDrivers();
  const driverOptions = useDriverOptions(route.date);
  const formatLength = useDistanceFormatter();
  const [dialog, setDialog] = useState<'edit' | 'discard' | null>(null);
  const params = { id: route.id };

  async function assignDriver(driverId: string): Promise<void> {
    if (driverId === route.driverId) return;
    const updatedRoute = await updateRoute.submit({ params, body: { driverId } });
    if (updatedRoute?.status === 'active')
      showToast({ title: `Route reassigned to ${updatedRoute.driverName}` });
  }

  async function handleDiscard(): Promise<void> {
    const discardedRoute = await discardRoute.submit({ params });
    setDialog(null);
    if (discardedRoute) onClose();
  }

  return (
    <Stack>
      <Row>
        <IconButton icon="format-list-bulleted" label="All routes" variant="secondary" onPress={onClose} />
        <Stack isFlexible>
          <SelectField
            label="Driver"
            isLabelHidden
            placeholder={route.driverName ?? 'Choose a driver'}
            options={driverOptions}
            query={driversQuery}
            value={route.driverId}
            isDisabled={route.status === 'done'}
            onChange={(driverId) => void assignDriver(driverId)}
          />
        </Stack>
        <ActionMenu
          label="Route actions"
          actions={[
            route.status !== 'done' && {
              label: 'Change date, start or timing',
              icon: 'edit',
              onPress: () => setDialog('edit'),
            },
            route.stops.some((stop) => stop.status === 'pending') && {
              label: 'Move all remaining stops',
              icon: 'alt-route',
              onPress: onMovePendingStops,
            },
            route.status !== 'draft' && {
              label: 'View progress',
              icon: 'route',
              onPress: () => router.push(getRouteHref(route.id)),
            },
            route.stops.length > 0 && {
              label: 'Print manifest',
              icon: 'print',
              onPress: () => manifest.print({ params }),
            },
            route.status === 'draft' && {
              label: 'Discard draft',
              icon: 'delete',
              isDestructive: true,
              onPress: () => setDialog('discard'),
            },
          ]}
        />
      </Row>
      <Row align="start">
        <Stack gap="none" isFlexible>
          {route.stops.length > 0 && (
            <Text variant="titleSmall" isTabular>
              {formatRouteLength(route, formatLength)}
            </Text>
          )}
          <Text color="muted">
            {joinDetails([
              route.startedAt ? `Started ${formatTime(route.startedAt)}` : `Leaves ${route.startTime}`,
              route.location.name,
            ])}
          </Text>
        </Stack>
        <StatusChip {...statuses.route[route.status]} />
      </Row>
      {dialog === 'edit' && <EditRouteSheet route={route} onClose={() => setDialog(null)} />}
      <ConfirmDialog
        isOpen={dialog === 'discard'}
        isDestructive
        title="Discard this draft?"
        message="Its orders go back to Unplanned."
        confirmLabel="Discard"
        isLoading={discardRoute.isPending}
        onConfirm={() => void handleDiscard()}
        onClose={() => setDialog(null)}
      />
    </Stack>
  );
}
