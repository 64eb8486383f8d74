import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, QuantityStepper, Row, Stack, StatusChip, Text } from '@/components/core';
import { radius, spacing } from '@/constants';
import { getOutstandingQty } from '@/domain/purchasing/purchaseOrders';
import { getExcessQty } from '@/domain/purchasing/receipts';
import type { PurchaseOrderLine } from '@/domain/purchasing/schemas';
import { updateReceiptDraft, useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { formatNumber } from '@/lib/format';
import { getLastScannedLineId, setTypedQty } from '@/lib/purchasing/receiptDraft';

function LineStatus({ line, qty }: { line: PurchaseOrderLine; qty: number }): ReactNode {
  const excessQty = getExcessQty(line, qty);
  if (excessQty > 0)
    return <StatusChip icon="warning" tone="warning" label={`${formatNumber(excessQty)} over`} />;
  if (qty === getOutstandingQty(line)) return <StatusChip icon="check" tone="success" label="Done" />;
  return null;
}

/** Separate from the row, so that losing the highlight does not render the row's content. */
function LineFrame({ line, children }: { line: PurchaseOrderLine; children: ReactNode }): ReactNode {
  const isLastScanned = useReceiptDraft(line.poId, (draft) => getLastScannedLineId(draft) === line.id);
  return (
    <Card isCompact aria-label={line.name} isSelected={isLastScanned} style={styles.card}>
      {children}
    </Card>
  );
}

export const ReceiptLineRow = memo(function ReceiptLineRow({
  line,
  binCode,
}: {
  line: PurchaseOrderLine;
  binCode: string | null;
}): ReactNode {
  const { id, poId, name, sku, qtyOrdered, qtyReceived } = line;
  const draftQty = useReceiptDraft(poId, (draft) => draft.qtyByLineId[id]);
  const qty = draftQty === null ? NaN : (draftQty ?? 0);

  function saveQty(typedQty: number | null): void {
    updateReceiptDraft(poId, (draft) => setTypedQty(draft, id, typedQty));
  }

  return (
    <LineFrame line={line}>
      <Stack gap="none">
        <Text variant="titleMedium" weight="semiBold">
          {name}
        </Text>
        <Text color="muted" variant="bodySmall" isTabular>
          {`${sku} · ${formatNumber(qtyOrdered)} expected · ${formatNumber(qtyReceived)} received`}
        </Text>
        {binCode !== null && (
          <Text variant="titleSmall" color="link" isTabular>
            Put away in {binCode}
          </Text>
        )}
      </Stack>
      <Row>
        <Stack isFlexible>
          {/* The key discards the typed text and the focus when the list recycles this row. */}
          <QuantityStepper
            key={id}
            label={`Quantity of ${name}`}
            value={qty}
            total={getOutstandingQty(line) || undefined}
            errorMessage={draftQty === null ? 'Enter this quantity again' : undefined}
            onChange={saveQty}
            onInvalidText={() => saveQty(null)}
          />
        </Stack>
        <LineStatus line={line} qty={qty} />
      </Row>
    </LineFrame>
  );
});

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md, borderRadius: radius.tile } });
