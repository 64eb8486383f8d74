import { useState, type ReactNode } from 'react';

import { Button, IconButton, ListRow, Row, Section, StatusChip } from '@/components/core';
import { toteStatuses } from '@/components/picking/pickingAppearance';
import type { StatusAppearance } from '@/constants';
import { isAwaitingCarrierLabel, isAwaitingOwnLabel } from '@/domain/orders/rules';
import { PACKED_STATUSES } from '@/domain/orders/transitions';
import type { PackBatch } from '@/hooks/packing/usePackData';
import type { PackFlow } from '@/hooks/packing/usePackFlow';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import type { Tote } from '@/lib/packing/totes';

const COLLAPSED_TOTE_COUNT = 12;

const toteAppearances: Record<Tote['status'], StatusAppearance> = {
  ...toteStatuses,
  picked: { label: 'To pack', tone: 'info', icon: 'inventory-2' },
  packed: { label: 'Packed', tone: 'success', icon: 'check' },
};

function getToteAppearance({ status, order }: Tote): StatusAppearance {
  const needsLabel = order && (isAwaitingCarrierLabel(order) || order.labelStatus === 'failed');
  return needsLabel ? { label: 'Needs label', tone: 'warning', icon: 'label-off' } : toteAppearances[status];
}

interface LastPackedSectionProps {
  batch: PackBatch;
  flow: PackFlow;
  onReopen: (orderId: string) => void;
}

export function LastPackedSection({ batch, flow, onReopen }: LastPackedSectionProps): ReactNode {
  const { printLabels, isPrinting } = usePrintLabels();
  const tote = batch.totes.find(({ orderId }) => orderId === flow.lastPackedOrderId);
  if (!tote?.order || tote === batch.currentTote || !PACKED_STATUSES.includes(tote.order.status)) return null;
  const { orderId, orderNumber, toteNumber, order } = tote;
  return (
    <Section title="Last packed">
      <ListRow
        icon="check"
        tone="success"
        title={orderNumber}
        subtitle={`Tote ${toteNumber}`}
        action={
          <Row>
            <IconButton
              icon="undo"
              label={`Undo packing of ${orderNumber}`}
              onPress={() => onReopen(orderId)}
            />
            <IconButton
              variant="secondary"
              icon="print"
              label={`Print label of ${orderNumber}`}
              isDisabled={isPrinting || isAwaitingOwnLabel(order)}
              onPress={() => printLabels([orderId])}
            />
          </Row>
        }
      />
    </Section>
  );
}

export function ToteSection({
  batch,
  onSelect,
}: {
  batch: PackBatch;
  onSelect: (orderId: string) => void;
}): ReactNode {
  const { pickList, totes, currentTote } = batch;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!pickList) return null;
  const packedCount = totes.filter((tote) => tote.status === 'packed').length;
  const startIndex = Math.max(
    0,
    Math.min((currentTote?.toteNumber ?? 0) - 2, totes.length - COLLAPSED_TOTE_COUNT),
  );
  const shownTotes = isExpanded ? totes : totes.slice(startIndex, startIndex + COLLAPSED_TOTE_COUNT);
  return (
    <Section title={`${pickList.number} · ${packedCount} of ${totes.length} packed`}>
      {shownTotes.map((tote) => (
        <ListRow
          key={tote.orderId}
          title={`Tote ${tote.toteNumber}`}
          subtitle={[`${tote.orderNumber} · ${tote.customerName}`]}
          trailing={<StatusChip {...getToteAppearance(tote)} />}
          isSelected={tote === currentTote}
          onPress={() => onSelect(tote.orderId)}
        />
      ))}
      {shownTotes.length < totes.length && (
        <Button variant="text" label={`Show all ${totes.length} totes`} onPress={() => setIsExpanded(true)} />
      )}
    </Section>
  );
}
