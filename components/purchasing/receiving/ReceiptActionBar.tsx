import type { ReactNode } from 'react';

import { ActionBar, Banner, Button, ButtonGroup, Stack, Text } from '@/components/core';
import { getAllLines } from '@/domain/purchasing/purchaseOrders';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import type { CompletedReceipt } from '@/hooks/purchasing/useReceiptSubmission';
import { useLocation } from '@/hooks/useLocations';
import { useOutboxItemStatus } from '@/hooks/useOutbox';
import { formatCount } from '@/lib/format';
import { findInvalidLineId, getDraftUnitCount, type ReceiptDraft } from '@/lib/purchasing/receiptDraft';

interface ReceiptActionBarProps {
  order: ReceivingOrder;
  completedReceipt: CompletedReceipt | null;
  onUndo: () => void;
  onComplete: () => void;
  onDone: () => void;
}

function formatHint(order: ReceivingOrder, locationName: string, draft: ReceiptDraft): string {
  const invalidLineId = findInvalidLineId(draft);
  const invalidLine = invalidLineId && getAllLines(order).find((line) => line.id === invalidLineId);
  if (invalidLine) return `Check the quantity of ${invalidLine.name}`;
  const unitCount = getDraftUnitCount(draft);
  return unitCount > 0
    ? `${formatCount(unitCount, 'unit')} into ${locationName}`
    : 'Scan an item, or enter a quantity above 0';
}

function DraftTotal({ order, locationName }: { order: ReceivingOrder; locationName: string }): ReactNode {
  const hint = useReceiptDraft(order.id, (draft) => formatHint(order, locationName, draft));
  return (
    <Text color="muted" align="center">
      {hint}
    </Text>
  );
}

function ReceiptOutcome({ outboxItemId, unitCount, locationId }: CompletedReceipt): ReactNode {
  const status = useOutboxItemStatus(outboxItemId);
  const locationName = useLocation(locationId)?.name ?? 'stock';
  const units = formatCount(unitCount, 'unit');
  if (status === 'rejected') return null;
  return status === 'queued' ? (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title="Receipt queued"
      message={`${units} will be added to ${locationName}.`}
    />
  ) : (
    <Banner tone="success" title="Receipt saved" message={`${units} added to ${locationName}.`} />
  );
}

export function ReceiptActionBar({
  order,
  completedReceipt,
  onUndo,
  onComplete,
  onDone,
}: ReceiptActionBarProps): ReactNode {
  const hasUnits = useReceiptDraft(order.id, (draft) => getDraftUnitCount(draft) > 0);
  const hasInvalidQty = useReceiptDraft(order.id, (draft) => findInvalidLineId(draft) !== undefined);
  const undoType = useReceiptDraft(order.id, (draft) => draft.additions.at(-1)?.type);
  const location = useLocation(useReceiptDraft(order.id, (draft) => draft.locationId));

  if (completedReceipt && !hasUnits && !hasInvalidQty) {
    return (
      <ActionBar>
        <Stack gap="sm">
          <ReceiptOutcome {...completedReceipt} />
          <Button label="Done" onPress={onDone} />
        </Stack>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <Stack gap="sm">
        <DraftTotal order={order} locationName={location?.name ?? order.locationName} />
        <ButtonGroup>
          <Button
            variant="secondary"
            label="Undo"
            aria-label={undoType === 'receive_all' ? 'Undo receive all' : 'Undo last scan'}
            isDisabled={!undoType}
            onPress={onUndo}
          />
          <Button label="Complete receipt" isDisabled={!hasUnits || hasInvalidQty} onPress={onComplete} />
        </ButtonGroup>
      </Stack>
    </ActionBar>
  );
}
