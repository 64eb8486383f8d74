import type { ReactNode } from 'react';

import { DetailRow, ListRow, Section } from '@/components/core';
import type { Order } from '@/domain/orders/schemas';
import { useLocation } from '@/hooks/useLocations';
import { formatWeekdayDate } from '@/lib/format';

import { methodAppearances } from '../orderAppearance';

type Destination = Pick<Order, 'fulfillmentMethod' | 'fulfillmentLocationId' | 'shipAddress'> &
  Partial<Pick<Order, 'shipName' | 'shipPhone' | 'dueDate' | 'deliveryWindow'>>;

export function DestinationSection({
  order,
  onEdit,
}: {
  order: Destination;
  onEdit?: () => void;
}): ReactNode {
  const { fulfillmentMethod, shipAddress, shipName, shipPhone, dueDate, deliveryWindow } = order;
  const location = useLocation(order.fulfillmentLocationId);
  const { label, icon } = methodAppearances[fulfillmentMethod];
  const isPickup = fulfillmentMethod === 'pickup';
  return (
    <Section
      title={isPickup ? 'Collection' : 'Address'}
      action={onEdit && { label: 'Change', 'aria-label': 'Change delivery', onPress: onEdit }}
    >
      <ListRow
        icon={icon}
        title={isPickup ? 'The customer collects it' : shipAddress || 'No address'}
        subtitle={label}
      />
      <DetailRow label={isPickup ? 'Collect from' : 'Sent from'} value={location?.name} />
      {shipName ? <DetailRow label="Recipient" value={shipName} /> : null}
      {shipPhone ? <DetailRow label="Recipient's phone" value={shipPhone} /> : null}
      {dueDate ? <DetailRow label="Due" value={formatWeekdayDate(dueDate)} /> : null}
      {deliveryWindow && (
        <DetailRow label="Delivery window" value={`${deliveryWindow.start} to ${deliveryWindow.end}`} />
      )}
    </Section>
  );
}
