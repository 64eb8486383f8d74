import { countBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner, Button, ButtonGroup, Card, ChoiceChips, OutcomeRow } from '@/components/core';
import { statuses, type StatusAppearance } from '@/constants';
import { isAwaitingCarrierLabel } from '@/domain/orders/rules';
import type { Order } from '@/domain/orders/schemas';
import { PACKED_STATUSES, SHIPPED_STATUSES } from '@/domain/orders/transitions';
import type { PackBatch } from '@/hooks/packing/usePackData';
import type { LabelAttachment } from '@/hooks/useLabelAttachment';
import { useRequestLabel } from '@/hooks/useOrderMutations';
import { usePrintDocument } from '@/hooks/usePrintDocument';
import { useCurrentUser } from '@/hooks/useSession';
import { formatCount } from '@/lib/format';
import { findOtherPacker } from '@/lib/packing/packDraft';

interface PackOutcomeProps extends Pick<LabelAttachment, 'carrierChoice'> {
  order: Order;
  batch: PackBatch;
  isSubmitting: boolean;
  onReopen: (orderId: string) => void;
}

function describeLabel(order: Order): string {
  if (order.shipment) return `Label ${order.shipment.trackingNo}`;
  if (isAwaitingCarrierLabel(order)) return "Scan the carrier's label now, or leave it to the office.";
  if (order.labelStatus === 'failed') return order.labelError ?? 'The label could not be created.';
  return 'No label yet';
}

function describeOutcome(order: Order, userName: string): StatusAppearance & { message: string } {
  const appearance = statuses.order[order.status];
  if (order.status === 'cancelled')
    return { ...appearance, message: "Don't pack it. Put its items back on the shelves." };
  if (SHIPPED_STATUSES.includes(order.status))
    return { ...appearance, message: 'This order has already left.' };
  if (order.needsReview)
    return { ...statuses.flag.needsReview, message: 'Set it aside until the office has reviewed it.' };
  if (order.status === 'new')
    return { ...appearance, label: 'Not confirmed', message: 'The office has to confirm it first.' };
  if (order.status === 'confirmed') {
    return {
      icon: 'hourglass-empty',
      tone: 'warning',
      label: 'Waiting for stock',
      message: 'Split the order to pack what is here.',
    };
  }
  const packerName = findOtherPacker(order, userName);
  if (packerName) {
    return {
      icon: 'person',
      tone: 'warning',
      label: `Packed by ${packerName}`,
      message: `Don't pack it again. ${describeLabel(order)}`,
    };
  }
  return { icon: 'check-circle', tone: 'success', label: 'Packed', message: describeLabel(order) };
}

function BatchBanner({ batch: { pickList, totes, currentTote, nextTote } }: { batch: PackBatch }): ReactNode {
  if (!pickList || !currentTote || nextTote) return null;
  const counts: Partial<Record<string, number>> = countBy(totes, (tote) => tote.status);
  const title = `${counts.packed ?? 0} of ${formatCount(totes.length, 'order')} packed`;
  const waitingCount = (counts.short ?? 0) + (counts.on_hold ?? 0);
  if (waitingCount === 0)
    return <Banner tone="success" title={title} message="The labels print in tote order." />;
  return (
    <Banner
      tone="warning"
      title={title}
      message={`${formatCount(waitingCount, 'order is', 'orders are')} short or on hold.`}
      action={{ label: 'Review', onPress: () => router.dismissTo(`/pick-list/${pickList.id}`) }}
    />
  );
}

/** The state of an order that is packed, or that cannot be. */
export function PackOutcome({
  order,
  batch,
  carrierChoice,
  isSubmitting,
  onReopen,
}: PackOutcomeProps): ReactNode {
  const { id, status, labelStatus } = order;
  const requestLabel = useRequestLabel();
  const packingSlips = usePrintDocument('renderPackingSlips');
  const isPacked = PACKED_STATUSES.includes(status);
  return (
    <>
      <BatchBanner batch={batch} />
      <Card aria-label="Packing result">
        <OutcomeRow {...describeOutcome(order, useCurrentUser().name)} />
        {isAwaitingCarrierLabel(order) && carrierChoice && <ChoiceChips label="Carrier" {...carrierChoice} />}
        <ButtonGroup>
          {isPacked ? (
            <Button
              variant="secondary"
              isCompact
              label="Undo"
              aria-label="Undo packing"
              isDisabled={isSubmitting}
              onPress={() => onReopen(id)}
            />
          ) : (
            <Button
              variant="secondary"
              isCompact
              label="View order"
              onPress={() => router.push(`/order/${id}`)}
            />
          )}
          {isPacked && (
            <Button
              variant="secondary"
              isCompact
              icon="print"
              label="Packing slip"
              aria-label="Print packing slip"
              onPress={() => packingSlips.print({ query: { orderIds: [id] } })}
            />
          )}
          {status === 'packed' && labelStatus !== 'pending' && !isSubmitting && (
            <Button
              variant="outlined"
              isCompact
              label="Request label"
              isLoading={requestLabel.isPending}
              onPress={() => void requestLabel.submit({ params: { id }, body: {} })}
            />
          )}
        </ButtonGroup>
      </Card>
    </>
  );
}
