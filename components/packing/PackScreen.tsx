import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { QueryFallback, Row, Stack } from '@/components/core';
import { ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { sizes, spacing } from '@/constants';
import { isAwaitingCarrierLabel, isOrderPackable } from '@/domain/orders/rules';
import type { Order } from '@/domain/orders/schemas';
import { usePackBatch, usePackProducts, type PackBatch } from '@/hooks/packing/usePackData';
import { usePackFlow, type PackFlow } from '@/hooks/packing/usePackFlow';
import { usePackScanner } from '@/hooks/packing/usePackScanner';
import { useLabelAttachment } from '@/hooks/useLabelAttachment';
import { useOrder } from '@/hooks/useOrders';
import { useBreakpoints } from '@/hooks/useBreakpoints';
import { useOfflineUpdatedAt } from '@/hooks/useOfflineUpdatedAt';
import type { PackLine } from '@/lib/packing/packDraft';
import { useSettingsStore } from '@/store/settings';

import { DraftBoxSection, PackedBoxSection } from './BoxSections';
import { ItemQuantitySheet } from './ItemQuantitySheet';
import { NextStepBar } from './NextStepBar';
import { PackActionBar } from './PackActionBar';
import { PackItemList } from './PackItemList';
import { PackMenu } from './PackMenu';
import { PackOutcome } from './PackOutcome';
import { PackProgress } from './PackProgress';
import { ReopenOrderDialog } from './ReopenOrderDialog';
import { LastPackedSection, ToteSection } from './ToteSections';

const SIDE_COLUMN_WIDTH = 420;

interface PackScreenProps {
  orderId: string;
  pickListId?: string;
  /** Must change `orderId` without a remount, which would restart the camera and lose the scans in between. */
  onOpenOrder: (id: string) => void;
}

type PackDialog =
  { type: 'clear' } | { type: 'item'; orderId: string; line: PackLine } | { type: 'reopen'; orderId: string };

function getScanHint(order: Order | undefined, { nextTote }: PackBatch, flow: PackFlow): string {
  if (!order || isOrderPackable(order)) return 'Scan each item into the box';
  if (isAwaitingCarrierLabel(order)) return "Scan the carrier's label";
  return nextTote && flow.lastPackedOrderId === order.id
    ? `Scan an item from tote ${nextTote.toteNumber}`
    : 'Scan the next order, or a label';
}

export function PackScreen({ orderId, pickListId, onOpenOrder }: PackScreenProps): ReactNode {
  const orderQuery = useOrder(orderId);
  const order = orderQuery.data;
  const offlineUpdatedAt = useOfflineUpdatedAt(orderQuery);
  const batch = usePackBatch(pickListId, orderId);
  const products = usePackProducts(orderId, batch.pickList);
  const flow = usePackFlow(order, batch, onOpenOrder);
  const { carrierChoice, attachLabel } = useLabelAttachment();
  const handleScan = usePackScanner({ orderId, products, batch, flow, attachLabel, onOpenOrder });
  const isCameraHidden = useSettingsStore((settings) => settings.isCameraHidden);
  const { isDesktop } = useBreakpoints();
  const [openedDialog, setDialog] = useState<PackDialog | null>(null);
  const isPacking = order !== undefined && isOrderPackable(order);
  const isDialogObsolete = openedDialog?.type === 'item' && (!isPacking || openedDialog.orderId !== orderId);
  const dialog = isDialogObsolete ? null : openedDialog;

  function closeDialog(): void {
    setDialog(null);
  }

  function confirmReopening(id: string): void {
    setDialog({ type: 'reopen', orderId: id });
  }

  const backHref = pickListId ? (`/pick-list/${pickListId}` as const) : (`/order/${orderId}` as const);
  // In a batch the scanner stays, since it opens the other totes.
  if (!order && orderQuery.error && !batch.pickList) {
    return (
      <ScreenLayout title="Pack" backHref={backHref}>
        <QueryFallback query={orderQuery} />
      </ScreenLayout>
    );
  }

  const sideSections = (
    <>
      {order &&
        (isPacking ? isDesktop && <DraftBoxSection order={order} /> : <PackedBoxSection order={order} />)}
      <LastPackedSection batch={batch} flow={flow} onReopen={confirmReopening} />
      <ToteSection batch={batch} onSelect={flow.openOrder} />
    </>
  );
  const trailingSections = !isDesktop && sideSections;

  return (
    <ScreenLayout
      title={order?.number ?? 'Pack'}
      subtitle={order && `Pack · ${order.shipName ?? order.customerName}`}
      backHref={backHref}
      offlineUpdatedAt={offlineUpdatedAt}
      actions={
        order && (
          <PackMenu
            order={order}
            batch={batch}
            isConfirmingClear={dialog?.type === 'clear'}
            onConfirmingClearChange={(isConfirming) => setDialog(isConfirming ? { type: 'clear' } : null)}
            onCleared={flow.resetScanResult}
          />
        )
      }
      width={isDesktop ? 'wide' : 'content'}
      isScrollable={false}
      footer={
        order &&
        (isPacking ? (
          <PackActionBar order={order} flow={flow} />
        ) : (
          <NextStepBar
            order={order}
            batch={batch}
            isSubmitting={flow.isSubmitting}
            onOpenOrder={flow.openOrder}
          />
        ))
      }
    >
      <Row gap="none" align="stretch" isFlexible>
        <Stack isFlexible>
          <Stack style={styles.scanner}>
            <ScannerViewfinder
              size={isCameraHidden ? 'hidden' : 'compact'}
              hint={getScanHint(order, batch, flow)}
              resetKey={flow.resetCount}
              isPaused={dialog !== null}
              onScan={handleScan}
            />
            {isPacking && <PackProgress order={order} tote={batch.currentTote} />}
          </Stack>
          {isPacking ? (
            <PackItemList
              key={order.id}
              order={order}
              products={products}
              batch={batch}
              flow={flow}
              footer={trailingSections}
              onEditItem={(line) => setDialog({ type: 'item', orderId, line })}
            />
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {order ? (
                <PackOutcome
                  order={order}
                  batch={batch}
                  carrierChoice={carrierChoice}
                  isSubmitting={flow.isSubmitting}
                  onReopen={confirmReopening}
                />
              ) : (
                <QueryFallback query={orderQuery} />
              )}
              {trailingSections}
            </ScrollView>
          )}
        </Stack>
        {isDesktop && (
          <View style={styles.sideColumn}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {sideSections}
            </ScrollView>
          </View>
        )}
      </Row>
      {order && dialog?.type === 'item' && (
        <ItemQuantitySheet
          order={order}
          line={dialog.line}
          onSave={flow.saveQuantities}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'reopen' && (
        <ReopenOrderDialog orderId={dialog.orderId} onReopened={flow.openOrder} onClose={closeDialog} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scanner: { paddingHorizontal: sizes.screenMargin },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  sideColumn: { width: SIDE_COLUMN_WIDTH },
});
