import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Banner, DetailRow, ListRow, Section, StatusChip } from '@/components/core';
import { BoxContents } from '@/components/packing/BoxContents';
import { statuses } from '@/constants';
import { getBoxContents } from '@/domain/orders/boxContents';
import type { Order } from '@/domain/orders/schemas';
import { formatDateTime } from '@/lib/format';

import type { OrderControls } from './useOrderActions';

interface LabelSectionProps {
  order: Order;
  controls: OrderControls;
}

export function LabelFailureBanner({ order, controls }: LabelSectionProps): ReactNode {
  if (order.labelStatus !== 'failed') return null;
  const retryAction = controls.findAction('request_label');
  return (
    <Banner
      tone="danger"
      message={order.labelError ?? 'The label could not be created.'}
      action={retryAction && { label: 'Retry', onPress: retryAction.onPress }}
    />
  );
}

export function LabelSection({ order, controls }: LabelSectionProps): ReactNode {
  const { status, labelStatus, fulfillmentMethod, shipment, boxes } = order;
  if (status === 'cancelled') return null;
  const { printAction } = controls;
  const boxContents = getBoxContents(order);
  const isCarrierLabelMissing = status === 'packed' && fulfillmentMethod === 'carrier';
  return (
    <Section
      title="Label and boxes"
      action={printAction && { label: 'Print', icon: 'print', onPress: printAction.onPress }}
      caption={
        isCarrierLabelMissing
          ? 'Buy the label from the carrier, then scan or type its tracking number.'
          : undefined
      }
    >
      <DetailRow label="Label">
        <StatusChip {...statuses.label[labelStatus]} />
      </DetailRow>
      {shipment && <DetailRow label="Tracking number" value={shipment.trackingNo} />}
      {shipment?.carrierName ? <DetailRow label="Carrier" value={shipment.carrierName} /> : null}
      {shipment && shipment.status !== 'ready' && (
        <DetailRow label="Shipment">
          <StatusChip {...statuses.shipment[shipment.status]} />
        </DetailRow>
      )}
      {boxes.map(({ id, mark, scannedAt }, index) => (
        <ListRow
          key={id}
          icon="inventory-2"
          tone={scannedAt ? 'success' : 'info'}
          title={mark}
          subtitle={compact([
            `Box ${index + 1} of ${boxes.length}`,
            scannedAt && `scanned ${formatDateTime(scannedAt)}`,
          ]).join(', ')}
        >
          <BoxContents items={boxContents[index]} />
        </ListRow>
      ))}
    </Section>
  );
}
