import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow, QueryView, Section, SkeletonBlock, StatusChip, Text } from '@/components/core';
import { radius, sizes, statuses } from '@/constants';
import { failReasonLabels } from '@/domain/deliveries/labels';
import { isStopOpen, validatePlannable } from '@/domain/deliveries/rules';
import type { StopDetail } from '@/domain/deliveries/schemas';
import type { Order } from '@/domain/orders/schemas';
import { useOrderStops } from '@/hooks/deliveries/useDeliveries';
import { usePermission } from '@/hooks/useSession';
import { formatWeekdayDate, joinDetails } from '@/lib/format';

import { getStopHref } from '../deliveryLinks';
import { ProofSection } from './ProofSection';

function AttemptRow({ stop }: { stop: StopDetail }): ReactNode {
  const canOpenStop = usePermission('routes.plan');
  const { route, driverName, failReason } = stop;
  const isDraft = route.status === 'draft';
  return (
    <ListRow
      title={formatWeekdayDate(route.date)}
      subtitle={compact([driverName, `stop ${stop.seq}`]).join(', ')}
      trailing={<StatusChip {...(isDraft ? statuses.route.draft : statuses.stop[stop.status])} />}
      onPress={canOpenStop ? () => router.navigate(getStopHref(stop.id)) : undefined}
    >
      {failReason && <Text color="subtle">{joinDetails([failReasonLabels[failReason], stop.failNote])}</Text>}
    </ListRow>
  );
}

function DeliveryAttempts({ order }: { order: Order }): ReactNode {
  const stopsQuery = useOrderStops(order.id);
  const canPlan = usePermission('routes.plan');
  return (
    <QueryView
      query={stopsQuery}
      sectionTitle="Delivery attempts"
      skeleton={<SkeletonBlock height={sizes.row} borderRadius={radius.panel} />}
    >
      {({ items: stops }) => {
        const deliveredStop = stops.find((stop) => stop.status === 'delivered');
        const isUnplanned = !validatePlannable(order, stops.some(isStopOpen));
        if (!isUnplanned && stops.length === 0) return null;
        return (
          <>
            {deliveredStop && <ProofSection stop={deliveredStop} />}
            <Section title="Delivery attempts">
              {isUnplanned && (
                <ListRow
                  icon="add-road"
                  tone={canPlan ? 'info' : 'neutral'}
                  title={canPlan ? 'Put on a route' : 'Not on a route'}
                  subtitle={stops.length > 0 ? 'No further attempt is planned' : 'No delivery is planned yet'}
                  onPress={canPlan ? () => router.navigate(`/planner?orderId=${order.id}`) : undefined}
                />
              )}
              {stops.map((stop) => (
                <AttemptRow key={stop.id} stop={stop} />
              ))}
            </Section>
          </>
        );
      }}
    </QueryView>
  );
}

/** The delivery attempts of an own-delivery order, and its proof of delivery. */
export function OrderDeliverySection({ order }: { order: Order }): ReactNode {
  const isOwnDelivery = order.fulfillmentMethod === 'own_delivery';
  return isOwnDelivery && order.status !== 'new' ? <DeliveryAttempts order={order} /> : null;
}
