import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionBar,
  ActionMenu,
  Button,
  ListRow,
  NoteBanner,
  QueryFallback,
  Section,
} from '@/components/core';
import { ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { validateDispatch, type Packaging } from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import { useDispatchFlow } from '@/hooks/dispatch/useDispatchFlow';
import { usePackagingScans } from '@/hooks/dispatch/usePackagingScans';
import { useDispatchOrder } from '@/hooks/useDispatch';
import { usePrintLabels } from '@/hooks/usePrintLabels';
import { formatBoxCount } from '@/lib/format';

import { DispatchOutcomeCard } from './DispatchOutcomeCard';
import { NextOrderSection } from './NextOrderSection';
import { describeHandover } from './orderTexts';
import { PackagingChecklist } from './PackagingChecklist';

const BACK_HREF = '/warehouse';

interface DispatchScreenProps {
  id: string;
  /** Must change `id` without a remount, which would restart the camera and lose the scans in between. */
  onOpenOrder: (id: string) => void;
  isPane?: boolean;
}

function formatMissingScans(order: DispatchOrder, scanned: Packaging): string | null {
  const missingBoxCount = order.boxMarks.length - scanned.boxMarks.length;
  const missingParts = compact([
    missingBoxCount > 0 && formatBoxCount(missingBoxCount),
    scanned.trackingNo === null && 'the label',
  ]);
  return missingParts.length > 0 ? `Still to scan: ${missingParts.join(' and ')}` : null;
}

/** Subscribes to the scans itself, so that a scan does not render the whole screen. */
function ConfirmBar({ order, onConfirm }: { order: DispatchOrder; onConfirm: () => void }): ReactNode {
  const scanned = usePackagingScans('dispatch', order);
  return (
    <ActionBar hint={formatMissingScans(order, scanned)}>
      <Button
        label="Confirm dispatch"
        icon="outbox"
        isDisabled={validateDispatch(order, scanned) !== null}
        onPress={onConfirm}
      />
    </ActionBar>
  );
}

function OrderDispatch({
  order,
  offlineUpdatedAt,
  onOpenOrder,
  isPane,
}: Omit<DispatchScreenProps, 'id'> & {
  order: DispatchOrder;
  offlineUpdatedAt: number | undefined;
}): ReactNode {
  const { outcome, resetCount, handleScan, confirmDispatch, clearScans, openOrder } = useDispatchFlow(
    order,
    onOpenOrder,
  );
  const { printLabels } = usePrintLabels();
  const handover = describeHandover(order);

  const menu = (
    <ActionMenu
      actions={[
        { label: 'View order', icon: 'receipt-long', onPress: () => router.push(`/order/${order.id}`) },
        order.boxMarks.length > 0 && {
          label: 'Print labels',
          icon: 'print',
          onPress: () => printLabels([order.id]),
        },
        !outcome && { label: 'Clear scans', icon: 'restart-alt', onPress: clearScans },
      ]}
    />
  );

  return (
    <ScreenLayout
      title={order.number}
      subtitle={`Dispatch · ${order.customerName}`}
      actions={menu}
      backHref={BACK_HREF}
      isPane={isPane}
      offlineUpdatedAt={offlineUpdatedAt}
      footer={!outcome && <ConfirmBar order={order} onConfirm={confirmDispatch} />}
    >
      {outcome && <DispatchOutcomeCard order={order} outcome={outcome} />}
      <ScannerViewfinder
        onScan={handleScan}
        resetKey={resetCount}
        hint={outcome ? 'Scan the next label or box mark' : 'Scan each box mark and the label'}
      />
      {outcome ? (
        <NextOrderSection previousOrder={order} onSelect={openOrder} />
      ) : (
        <>
          {order.note ? <NoteBanner note={order.note} /> : null}
          <PackagingChecklist task="dispatch" order={order} />
          <Section>
            <ListRow icon={handover.icon} tone="transit" title="Handover" subtitle={handover.text} />
          </Section>
        </>
      )}
    </ScreenLayout>
  );
}

export function DispatchScreen({ id, ...props }: DispatchScreenProps): ReactNode {
  const orderQuery = useDispatchOrder(id);
  if (orderQuery.data)
    return (
      <OrderDispatch order={orderQuery.data} offlineUpdatedAt={orderQuery.offlineUpdatedAt} {...props} />
    );
  return (
    <ScreenLayout title="Dispatch" backHref={BACK_HREF} isPane={props.isPane}>
      <QueryFallback query={orderQuery} />
    </ScreenLayout>
  );
}
