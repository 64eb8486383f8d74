import { keyBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState, QueryFallback } from '@/components/core';
import { ProductLineRow, ScanListScreen } from '@/components/inventory/scanList';
import type { ScanResult } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { createProductMatcher } from '@/domain/barcodes/productMatcher';
import type { Scan } from '@/domain/barcodes/scan';
import { sumQty } from '@/domain/common/quantities';
import { getOutstandingQty, isTransferOpen, validateTransferReceipt } from '@/domain/inventory/transfers';
import type { Transfer } from '@/domain/inventory/transferSchemas';
import { useScanList } from '@/hooks/inventory/useScanList';
import { useReceiveTransfer, useTransfer } from '@/hooks/useTransfers';
import { formatCount, formatNumber } from '@/lib/format';
import {
  createProductSubject,
  getQtyLines,
  isProductLine,
  type ProductLine,
  type ScanList,
} from '@/lib/inventory/scanList';
import { getProblemMessage } from '@/lib/messages';
import { goBack } from '@/lib/navigation';

import { ShortReceiptSheet } from './ShortReceiptSheet';

/** Returns a line for each outstanding product, with nothing or with everything received. */
function createReceiptList({ lines, sentAt }: Transfer, isComplete: boolean): ScanList {
  return {
    additions: [],
    lines: lines
      .filter((line) => getOutstandingQty(line) > 0)
      .map((line) => ({
        ...createProductSubject(line.product),
        qty: isComplete ? getOutstandingQty(line) : 0,
        hasInvalidQty: false,
        updatedAt: sentAt,
      })),
  };
}

function TransferReceipt({
  transfer,
  offlineUpdatedAt,
}: {
  transfer: Transfer;
  offlineUpdatedAt: number | undefined;
}): ReactNode {
  const emptyList = useMemo(() => createReceiptList(transfer, false), [transfer]);
  const matchProduct = useMemo(
    () => createProductMatcher(transfer.lines.map((line) => line.product)),
    [transfer],
  );
  const draft = useScanList(`transfer-receipt:${transfer.id}`, emptyList);
  const receiveTransfer = useReceiveTransfer(transfer);
  const [step, setStep] = useState<'scanning' | 'short' | 'saving'>('scanning');

  const sentLines = keyBy(transfer.lines, (line) => line.productId);
  const lines = getQtyLines(draft.value);
  const qtyScanned = sumQty(lines);
  const qtyMissing = getOutstandingQty(transfer) - qtyScanned;
  const violation = validateTransferReceipt(transfer, { lines });

  function handleScan(scan: Scan): ScanResult {
    const match = matchProduct(scan);
    const sentLine = match && sentLines[match.product.id];
    if (!sentLine) return { outcome: 'mismatch', message: 'Not on this transfer' };
    return draft.addScan(match, getOutstandingQty(sentLine));
  }

  async function completeReceipt(closeShort: boolean): Promise<void> {
    setStep('saving');
    const isStored = await receiveTransfer({ lines: getQtyLines(draft.getValue()), closeShort }, draft);
    setStep('scanning');
    if (isStored) goBack(`/transfer/${transfer.id}`);
  }

  function renderLine(line: ProductLine): ReactElement {
    const sentLine = sentLines[line.key];
    const total = sentLine ? getOutstandingQty(sentLine) : 0;
    const errorMessage = line.qty > total ? `Enter ${formatNumber(total)} or less` : undefined;
    return (
      <ProductLineRow
        line={line}
        actions={draft.actions}
        canRemove={false}
        max={total}
        total={total}
        errorMessage={errorMessage}
      />
    );
  }

  return (
    <>
      <ScanListScreen
        title={`Receive ${transfer.number}`}
        subtitle={`At ${transfer.toLocationName}`}
        backHref={`/transfer/${transfer.id}`}
        offlineUpdatedAt={offlineUpdatedAt}
        draft={draft}
        scanHint="Scan each item as you unpack it"
        onScan={handleScan}
        isPaused={step !== 'scanning'}
        summary={`${formatNumber(qtyScanned)} of ${formatCount(getOutstandingQty(transfer), 'unit')}`}
        listAction={{
          label: 'Receive all',
          icon: 'done-all',
          onPress: () => draft.update(() => createReceiptList(transfer, true)),
        }}
        lines={draft.value.lines.filter(isProductLine)}
        renderLine={renderLine}
        disabledReason={
          qtyScanned === 0
            ? 'Scan an item, or enter a quantity above 0'
            : violation && getProblemMessage(violation)
        }
        submitButton={{
          label: 'Complete receipt',
          isLoading: step === 'saving',
          onPress: () => (qtyMissing > 0 ? setStep('short') : void completeReceipt(false)),
        }}
      />
      {step === 'short' && (
        <ShortReceiptSheet
          qtyMissing={qtyMissing}
          onSubmit={(closeShort) => void completeReceipt(closeShort)}
          onClose={() => setStep('scanning')}
        />
      )}
    </>
  );
}

export function ReceiveTransferScreen({ id }: { id: string }): ReactNode {
  const query = useTransfer(id);
  const transfer = query.data;
  if (transfer && isTransferOpen(transfer))
    return <TransferReceipt transfer={transfer} offlineUpdatedAt={query.offlineUpdatedAt} />;
  return (
    <ScreenLayout title="Receive transfer" backHref={`/transfer/${id}`}>
      {transfer ? (
        <EmptyState
          icon="swap-horiz"
          title="Nothing left to receive"
          message={`${transfer.number} was ${statuses.transfer[transfer.status].label.toLowerCase()}.`}
          action={{ label: 'View transfer', onPress: () => goBack(`/transfer/${id}`) }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
