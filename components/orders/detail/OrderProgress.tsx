import type { ReactNode } from 'react';

import { Banner, NoteBanner, ProgressSteps } from '@/components/core';
import { statuses } from '@/constants';
import type { Order } from '@/domain/orders/schemas';
import type { OrderStatus } from '@/domain/orders/transitions';

const STEP_STATUSES: OrderStatus[] = [
  'new',
  'confirmed',
  'packed',
  'labelled',
  'dispatched',
  'out_for_delivery',
  'delivered',
];

function OrderSteps({ order }: { order: Order }): ReactNode {
  const { status, fulfillmentMethod, events } = order;
  if (status === 'cancelled') {
    const reason = events.find((event) => event.type === 'cancel')?.note;
    return (
      <Banner
        tone="neutral"
        icon="cancel"
        title="This order was cancelled"
        message={reason ?? 'No reason was given.'}
      />
    );
  }
  if (status === 'returned') {
    return (
      <Banner tone="neutral" icon="assignment-return" message="Everything on this order has come back." />
    );
  }
  const steps = STEP_STATUSES.filter(
    (step) => step !== 'out_for_delivery' || fulfillmentMethod === 'own_delivery',
  );
  return (
    <ProgressSteps
      steps={steps.map((step) => statuses.order[step].label)}
      currentIndex={status === 'delivered' ? steps.length : steps.indexOf(status)}
    />
  );
}

export function OrderProgress({ order }: { order: Order }): ReactNode {
  return (
    <>
      <OrderSteps order={order} />
      {order.shipment?.isDeliveryAssumed && (
        <Banner
          title="Delivery assumed"
          message="The carrier's usual delivery time has passed. Nobody has confirmed that it arrived."
        />
      )}
      {order.note ? <NoteBanner note={order.note} /> : null}
    </>
  );
}
