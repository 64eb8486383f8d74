import { keyBy, sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ActionBar, Banner, Button, ConfirmDialog, Section, VirtualList } from '@/components/core';
import { RouteMap } from '@/components/map';
import type { RouteSummary } from '@/domain/deliveries/schemas';
import type { DayPlan, UnassignedOrder } from '@/domain/planning/dayPlan';
import type { UnplannedOrder } from '@/domain/planning/schemas';
import { usePublishDayPlan } from '@/hooks/planning/useDayPlan';
import { useAllUnplannedOrders } from '@/hooks/planning/usePlanning';
import { formatCount, formatWeekdayDate } from '@/lib/format';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { OrderPinSheet } from '../OrderPinSheet';
import { RouteRow } from '../RouteRow';
import { Workspace } from '../Workspace';
import { UnassignedOrderRow } from './UnassignedOrderRow';

interface DayPlanReviewProps {
  plan: DayPlan;
  isDiscarding: boolean;
  onDiscard: () => void;
}

function openRoute({ id, date }: RouteSummary): void {
  router.push(`/planner?date=${date}&routeId=${id}`);
}

function PlanSummary({ plan, unassignedCount }: { plan: DayPlan; unassignedCount: number }): ReactNode {
  const { routes, settings } = plan;
  const stopCount = sumBy(routes, (route) => route.progress.stopCount);
  const idleDriverCount = settings.vehicles.length - routes.length;
  const sentences = [
    `For ${formatWeekdayDate(settings.date)}${plan.isEstimate ? ', on estimated driving times' : ''}.`,
    unassignedCount > 0 && `${formatCount(unassignedCount, 'order')} didn't fit.`,
    routes.length > 0 &&
      idleDriverCount > 0 &&
      `${formatCount(idleDriverCount, "driver isn't", "drivers aren't")} needed.`,
  ];
  return (
    <Banner
      tone={unassignedCount > 0 ? 'warning' : 'success'}
      title={
        routes.length > 0
          ? `${formatCount(stopCount, 'order')} on ${formatCount(routes.length, 'route')}`
          : 'No routes in this plan'
      }
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function DayPlanReview({ plan, isDiscarding, onDiscard }: DayPlanReviewProps): ReactNode {
  const {
    routes,
    settings: { date, locationId },
  } = plan;
  const publishPlan = usePublishDayPlan();
  const orderList = useAllUnplannedOrders(plan.unassigned.length > 0 ? { locationId } : null).data;
  const [pinOrder, setPinOrder] = useState<UnplannedOrder | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const ordersById: Partial<Record<string, UnplannedOrder>> = keyBy(orderList ?? [], (order) => order.id);
  // An order that joined a route during the review is no longer left out.
  const unassigned = plan.unassigned.filter(
    ({ orderId, reason }) => !orderList || orderId in ordersById || reason === 'not_plannable',
  );
  const draftCount = routes.filter(
    (route) => route.status === 'draft' && route.progress.stopCount > 0,
  ).length;

  async function handlePublish(): Promise<void> {
    if (await publishPlan.submit({ params: { id: plan.id } }))
      showToast({ title: `${formatCount(draftCount, 'route')} published` });
  }

  function renderItem(item: RouteSummary | UnassignedOrder, index: number): ReactElement {
    if ('id' in item) return <RouteRow route={item} colorIndex={index} onSelect={openRoute} />;
    const row = (
      <UnassignedOrderRow entry={item} order={ordersById[item.orderId]} date={date} onSetPin={setPinOrder} />
    );
    if (index > routes.length) return row;
    return (
      <Section title="Didn't fit" variant="plain">
        {row}
      </Section>
    );
  }

  return (
    <>
      <Workspace
        renderMap={(isEmbedded) => (
          <RouteMap
            isEmbedded={isEmbedded}
            overviewRoutes={routes}
            unplannedOrders={unassigned.flatMap(({ orderId }) => ordersById[orderId] ?? [])}
            onSelectRoute={openRoute}
          />
        )}
        renderMainPane={(map) => (
          <>
            <VirtualList
              items={[...routes, ...unassigned]}
              getItemKey={(item) => ('id' in item ? item.id : item.orderId)}
              renderItem={renderItem}
              header={
                <>
                  <PlanSummary plan={plan} unassignedCount={unassigned.length} />
                  {routes.length > 0 && map}
                </>
              }
            />
            <ActionBar>
              {draftCount > 0 && (
                <Button label="Discard" variant="secondary" onPress={() => setIsConfirmingDiscard(true)} />
              )}
              {draftCount > 0 && (
                <Button
                  label="Publish all"
                  isLoading={publishPlan.isPending}
                  onPress={() => void handlePublish()}
                />
              )}
              {routes.length === 0 && (
                <Button label="Change settings" onPress={() => router.setParams({ planId: undefined })} />
              )}
              {routes.length > 0 && draftCount === 0 && (
                <Button label="Done" onPress={() => goBack(`/planner?date=${date}`)} />
              )}
            </ActionBar>
          </>
        )}
      />
      {pinOrder && <OrderPinSheet order={pinOrder} onClose={() => setPinOrder(null)} />}
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        isDestructive
        title={`Discard ${formatCount(draftCount, 'draft')}?`}
        message="Their orders go back to Unplanned, and you can plan again with other settings."
        confirmLabel="Discard drafts"
        isLoading={isDiscarding}
        onConfirm={onDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
