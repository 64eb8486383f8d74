import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import {
  ActionBar,
  Banner,
  Button,
  FormDateField,
  FormNumberField,
  FormSwitchRow,
  SegmentedControl,
} from '@/components/core';
import { FormLocationField } from '@/components/locations';
import { RouteMap } from '@/components/map';
import { sizes, spacing } from '@/constants';
import { getTimeOfDayS } from '@/domain/company/businessDay';
import { parseTimeOfDay } from '@/domain/deliveries/schedule';
import {
  dayPlanSettingsSchema,
  getPlannedBoxCount,
  type DayPlan,
  type DayPlanSettings,
} from '@/domain/planning/dayPlan';
import { DEFAULT_SERVICE_MINUTES, DEFAULT_VEHICLE } from '@/domain/planning/defaults';
import type { OrderMarker } from '@/domain/planning/schemas';
import type { User } from '@/domain/users/schemas';
import { useCreateDayPlan } from '@/hooks/planning/useDayPlan';
import { useUnplannedOrderMarkers, useUnplannedOrders } from '@/hooks/planning/usePlanning';
import { useBusinessClock } from '@/hooks/useBusinessClock';
import { useDefaultLocation } from '@/hooks/useDefaultLocation';
import { useLocation } from '@/hooks/useLocations';
import { useZodForm } from '@/hooks/useZodForm';
import { formatBoxCount, formatCount, formatWeekdayDate, joinDetails } from '@/lib/format';

import { UnplannedOrderList } from '../orders/UnplannedOrderList';
import { useColumnCount, Workspace } from '../Workspace';
import { VehicleFields } from './VehicleFields';

/** The user's ticks by order id. Any other order is ticked unless it is due after the planned date. */
export type OrderChoices = Partial<Record<string, boolean>>;

interface DayPlanFormProps {
  initialDate: string;
  latestPlan: DayPlan | null;
  drivers: User[];
  orderChoices: OrderChoices;
  onChangeOrderChoices: (choices: OrderChoices) => void;
}

function getInitialVehicles(
  latestPlan: DayPlan | null,
  drivers: readonly User[],
): DayPlanSettings['vehicles'] {
  if (latestPlan)
    return latestPlan.settings.vehicles.filter(({ driverId }) => drivers.some(({ id }) => id === driverId));
  return drivers
    .filter(({ role }) => role === 'driver')
    .map(({ id }) => ({ ...DEFAULT_VEHICLE, driverId: id }));
}

function describeSelection(orders: readonly OrderMarker[], driverCount: number): string {
  if (orders.length === 0) return 'Tick at least one order.';
  if (driverCount === 0) return 'Tick at least one driver.';
  return joinDetails([
    formatCount(orders.length, 'order'),
    formatBoxCount(sumBy(orders, getPlannedBoxCount)),
    formatCount(driverCount, 'driver'),
  ]);
}

function OpenPlanBanner({ plan: { id, status, routes, settings } }: { plan: DayPlan }): ReactNode {
  const hasDrafts = status === 'proposed' && routes.some((route) => route.status === 'draft');
  if (status !== 'running' && !hasDrafts) return null;
  return (
    <Banner
      message={`Your plan for ${formatWeekdayDate(settings.date)} isn't published yet.`}
      action={{ label: 'Review', onPress: () => router.setParams({ planId: id }) }}
    />
  );
}

function EndedShiftsBanner({ date, vehicles }: Pick<DayPlanSettings, 'date' | 'vehicles'>): ReactNode {
  const { nowMs, timeZone, today } = useBusinessClock();
  const nowS = getTimeOfDayS(nowMs, timeZone);
  const hasOpenShift = vehicles.some(({ endTime }) => !endTime || parseTimeOfDay(endTime) > nowS);
  if (date !== today || vehicles.length === 0 || hasOpenShift) return null;
  return (
    <Banner
      tone="warning"
      message="These shifts are over for today. Choose a later date, or a later time to be back."
    />
  );
}

export function DayPlanForm({
  initialDate,
  latestPlan,
  drivers,
  orderChoices,
  onChangeOrderChoices,
}: DayPlanFormProps): ReactNode {
  const { defaultLocationId } = useDefaultLocation();
  const createDayPlan = useCreateDayPlan();
  const [view, setView] = useState<'drivers' | 'orders'>('drivers');
  const form = useZodForm(dayPlanSettingsSchema, {
    locationId: defaultLocationId ?? undefined,
    serviceMinutes: DEFAULT_SERVICE_MINUTES,
    ...latestPlan?.settings,
    isBalanced: latestPlan?.settings.isBalanced ?? true,
    date: initialDate,
    vehicles: getInitialVehicles(latestPlan, drivers),
  });
  const { control } = form;
  const [chosenDate, locationId, vehicles] = useWatch({ control, name: ['date', 'locationId', 'vehicles'] });
  const date = chosenDate || initialDate;
  const depot = useLocation(locationId);
  const ordersQuery = useUnplannedOrders({ locationId });
  const markersQuery = useUnplannedOrderMarkers({ locationId });
  const orders = markersQuery.data?.items ?? [];
  const selectedOrders = orders.filter(({ id, dueDate }) => orderChoices[id] ?? (dueDate ?? date) <= date);
  const orderIds = selectedOrders.map((order) => order.id);

  function selectOrders(ids: readonly string[]): void {
    const idSet = new Set(ids);
    onChangeOrderChoices(Object.fromEntries(orders.map(({ id }) => [id, idSet.has(id)])));
  }

  function toggleOrder(id: string): void {
    onChangeOrderChoices({ ...orderChoices, [id]: !orderIds.includes(id) });
  }

  const handleSubmit = form.handleSubmit(
    async (settings) => {
      const plan = await createDayPlan.submit({ body: { ...settings, orderIds } });
      if (plan) router.setParams({ planId: plan.id, date: settings.date });
    },
    () => setView('drivers'),
  );

  const actionBar = (
    <ActionBar
      hint={
        markersQuery.data?.totalCount === 0
          ? 'No orders are waiting for a route.'
          : describeSelection(selectedOrders, vehicles.length)
      }
    >
      <Button
        label="Plan routes"
        icon="auto-awesome"
        isDisabled={orderIds.length === 0 || vehicles.length === 0 || markersQuery.isPlaceholderData}
        isLoading={createDayPlan.isPending}
        onPress={() => void handleSubmit()}
      />
    </ActionBar>
  );
  const hasOrdersColumn = useColumnCount() === 3;
  return (
    <Workspace
      isOrdersPaneActive={view === 'orders'}
      segments={
        <SegmentedControl
          label="Plan settings"
          value={view}
          onChange={setView}
          options={[
            { value: 'drivers', label: 'Drivers' },
            { value: 'orders', label: 'Orders', badgeCount: orderIds.length },
          ]}
        />
      }
      renderMap={(isEmbedded) => (
        <RouteMap
          isEmbedded={isEmbedded}
          depot={depot}
          unplannedOrders={orders}
          selectedOrderIds={orderIds}
          onSelectOrder={toggleOrder}
        />
      )}
      renderMainPane={() => (
        <>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {latestPlan && <OpenPlanBanner plan={latestPlan} />}
            <FormDateField control={control} name="date" label="Date" />
            <EndedShiftsBanner date={date} vehicles={vehicles} />
            <FormLocationField control={control} name="locationId" label="Vans start and end at" />
            <FormNumberField control={control} name="serviceMinutes" label="Time at each stop" suffix="min" />
            <FormSwitchRow
              control={control}
              name="isBalanced"
              label="Share stops evenly"
              description="Turn off for the least driving, often with fewer vans"
              isCard
            />
            <VehicleFields form={form} date={date} />
          </ScrollView>
          {actionBar}
        </>
      )}
      renderOrdersPane={(map) => (
        <>
          <UnplannedOrderList
            query={ordersQuery}
            markersQuery={markersQuery}
            date={date}
            header={map}
            selectedIds={orderIds}
            onSelect={selectOrders}
            onToggle={toggleOrder}
          />
          {!hasOrdersColumn && actionBar}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xxl },
});
