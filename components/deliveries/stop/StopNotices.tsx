import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/core';
import { failReasonLabels } from '@/domain/deliveries/labels';
import { isStopOpen, validateDispatched } from '@/domain/deliveries/rules';
import type { RouteStop } from '@/hooks/deliveries/useDeliveries';
import { useCurrentUser } from '@/hooks/useSession';
import { useRejectedVisitItem } from '@/hooks/deliveries/useVisitCommands';
import { formatTime, joinDetails } from '@/lib/format';
import { getRejectionMessage } from '@/lib/messages';

export function StopNotices({ route, stop }: RouteStop): ReactNode {
  const user = useCurrentUser();
  const rejectedItem = useRejectedVisitItem(stop);
  const isOpen = isStopOpen(stop);
  if (route.status === 'draft')
    return <Banner message="This stop can be worked once its route is published." />;

  return (
    <>
      {rejectedItem && (
        <Banner
          tone="danger"
          title={`Not saved: ${rejectedItem.title}`}
          message={getRejectionMessage(rejectedItem)}
          action={{ label: 'Review', onPress: () => router.navigate('/sync-problems') }}
        />
      )}
      {isOpen && stop.order.isCancelledAtSource && (
        <Banner
          tone="danger"
          icon="remove-shopping-cart"
          title="Cancelled in the shop"
          message="Check with the office before you hand it over. To bring the boxes back, tap Failed."
        />
      )}
      {isOpen && validateDispatched(stop.order) && (
        <Banner
          tone="warning"
          title="Not dispatched"
          message="The warehouse hasn't dispatched this order. If you have its boxes, take the signature: it counts once they do."
        />
      )}
      {isOpen && route.driverId !== user.id && (
        <Banner
          icon="badge"
          message={`This is ${route.driverName}'s stop. If you complete it, the proof will say so.`}
        />
      )}
      {stop.failReason && (
        <Banner
          tone="danger"
          title={failReasonLabels[stop.failReason]}
          message={joinDetails([
            stop.closedAt && `Failed at ${formatTime(stop.closedAt)}`,
            stop.failNote,
            stop.isReplanned && 'Another attempt was planned',
          ])}
        />
      )}
    </>
  );
}
