import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmDialog, EmptyState, QueryFallback, StatusChip } from '@/components/core';
import { RejectedReceiptBanner } from '@/components/purchasing/RejectedReceiptBanner';
import { ScanDraftMenu, ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import type { ReceivingOrder } from '@/domain/purchasing/schemas';
import { useReceiptBinScanner } from '@/hooks/purchasing/useReceiptBins';
import { getReceiptDraftKey, useReceiptDraft } from '@/hooks/purchasing/useReceiptDraft';
import { useReceiptScanner } from '@/hooks/purchasing/useReceiptScanner';
import { useReceiptSubmission } from '@/hooks/purchasing/useReceiptSubmission';
import { useReceivingOrder } from '@/hooks/usePurchaseOrders';
import { goBack } from '@/lib/navigation';
import { EMPTY_RECEIPT_DRAFT } from '@/lib/purchasing/receiptDraft';
import { deleteDraft } from '@/store/drafts';
import { useSettingsStore } from '@/store/settings';

import { LinkLineBarcodeSheet } from './LinkLineBarcodeSheet';
import { ReceiptActionBar } from './ReceiptActionBar';
import { ReceiptLines, type ReceiptLinesHandle } from './ReceiptLines';

const BACK_HREF = '/warehouse?section=receiving';

function formatOrderName({ number, supplier }: ReceivingOrder): string {
  return `${number} · ${supplier}`;
}

interface OrderReceivingProps {
  order: ReceivingOrder;
  offlineUpdatedAt: number | undefined;
  isPane?: boolean;
}

function OrderReceiving({ order, offlineUpdatedAt, isPane }: OrderReceivingProps): ReactNode {
  const linesRef = useRef<ReceiptLinesHandle>(null);
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  const hasDraft = useReceiptDraft(order.id, (draft) => draft !== EMPTY_RECEIPT_DRAFT);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const { scanToLink, ...scanner } = useReceiptScanner(order, (lineId) =>
    linesRef.current?.scrollToLine(lineId),
  );
  const handleBinScan = useReceiptBinScanner(order, scanner.showHint);
  const { overReceiptMessage, ...submission } = useReceiptSubmission(order, scanner.showHint);

  function clearDraft(): void {
    deleteDraft(getReceiptDraftKey(order.id));
    scanner.showHint();
  }

  return (
    <ScreenLayout
      title="Receiving"
      subtitle={formatOrderName(order)}
      status={<StatusChip {...statuses.purchaseOrder[order.status]} />}
      actions={
        <ScanDraftMenu
          actions={[
            {
              label: 'View purchase order',
              icon: 'description',
              description: 'See or reverse earlier receipts',
              onPress: () => router.push(`/purchase-order/${order.id}`),
            },
          ]}
          hasDraft={hasDraft}
          isConfirmingClear={isConfirmingClear}
          onConfirmingClearChange={setIsConfirmingClear}
          onClear={clearDraft}
        />
      }
      backHref={BACK_HREF}
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      isScrollable={false}
      toolbar={
        <>
          <RejectedReceiptBanner poId={order.id} />
          <ScannerViewfinder
            size={isCameraHidden ? 'hidden' : 'compact'}
            hint={scanner.hint.text}
            resetKey={scanner.hint.revision}
            isPaused={
              scanToLink !== null || overReceiptMessage !== null || isConfirmingClear || submission.isSaving
            }
            onScan={scanner.handleScan}
            onBinScan={handleBinScan}
          />
        </>
      }
      footer={
        <ReceiptActionBar
          order={order}
          completedReceipt={submission.completedReceipt}
          onUndo={scanner.undoLastAddition}
          onComplete={() => void submission.completeReceipt()}
          onDone={() => (isPane ? router.setParams({ selected: undefined }) : goBack(BACK_HREF))}
        />
      }
    >
      <ReceiptLines ref={linesRef} order={order} />
      <ConfirmDialog
        isOpen={overReceiptMessage !== null}
        icon="warning"
        title="Receive the extra units?"
        message={overReceiptMessage ?? ''}
        confirmLabel="Confirm over-receipt"
        dismissLabel="Check again"
        onConfirm={() => void submission.completeReceipt(true)}
        onClose={submission.cancelOverReceipt}
      />
      {scanToLink && (
        <LinkLineBarcodeSheet
          code={scanToLink.text}
          lines={order.lines}
          onLinked={(product) => scanner.countLinkedScan(scanToLink, product)}
          onClose={scanner.endLinking}
        />
      )}
    </ScreenLayout>
  );
}

export function ReceivingScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const orderQuery = useReceivingOrder(id);
  const order = orderQuery.data;
  if (order && order.status !== 'closed')
    return (
      <OrderReceiving key={id} order={order} offlineUpdatedAt={orderQuery.offlineUpdatedAt} isPane={isPane} />
    );
  return (
    <ScreenLayout
      title="Receiving"
      subtitle={order && formatOrderName(order)}
      backHref={BACK_HREF}
      isPane={isPane}
    >
      <RejectedReceiptBanner poId={id} />
      {order ? (
        <EmptyState
          icon="lock"
          title="This purchase order is closed"
          message="Ask the office to reopen it if goods have arrived. Anything you scanned is kept."
          action={{
            label: 'View purchase order',
            variant: 'secondary',
            onPress: () => router.push(`/purchase-order/${id}`),
          }}
        />
      ) : (
        <QueryFallback query={orderQuery} />
      )}
    </ScreenLayout>
  );
}
