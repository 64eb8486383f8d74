import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, Button, EmptyState, ListRow, QueryFallback, Section } from '@/components/core';
import { ScannerViewfinder } from '@/components/scanner';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { canRestockOrder, validateRestock } from '@/domain/dispatch/scanCheck';
import type { DispatchOrder } from '@/domain/dispatch/schemas';
import type { Order } from '@/domain/orders/schemas';
import {
  clearPackagingScans,
  recordPackagingScan,
  usePackagingScans,
} from '@/hooks/dispatch/usePackagingScans';
import { useDispatchOrder, useRestockOrder } from '@/hooks/useDispatch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission } from '@/hooks/useSession';
import { formatBoxCount } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { LostParcelSheet } from './LostParcelSheet';
import { PackagingChecklist } from './PackagingChecklist';

function describeRestockedOrder({ status, isBackordered }: Order): string {
  if (status === 'cancelled') return 'The order is now cancelled, as it is in the shop.';
  return isBackordered ? 'The order is waiting for stock.' : 'The order can be packed again or cancelled.';
}

function getRestockHint(missingBoxCount: number, isOnline: boolean): string {
  if (missingBoxCount > 0) return `Still to scan: ${formatBoxCount(missingBoxCount)}`;
  return isOnline
    ? 'The goods go back into stock, and the box marks and label stop working.'
    : 'Restocking needs a connection. Your scans are kept.';
}

function OrderRestock({
  order,
  offlineUpdatedAt,
}: {
  order: DispatchOrder;
  offlineUpdatedAt: number | undefined;
}): ReactNode {
  const scanned = usePackagingScans('restock', order);
  const restockOrder = useRestockOrder();
  const isOnline = useIsOnline();
  const canWriteOff = usePermission('parcels.write_off');
  const [isLostSheetOpen, setIsLostSheetOpen] = useState(false);
  const orderHref = `/order/${order.id}`;
  const layoutProps = {
    title: order.number,
    subtitle: `Restock · ${order.customerName}`,
    backHref: orderHref,
    offlineUpdatedAt,
  };

  function finishRestock(title: string, restockedOrder: Order): void {
    clearPackagingScans('restock', order);
    showToast({
      title,
      message: describeRestockedOrder(restockedOrder),
    });
    router.dismissTo(orderHref);
  }

  async function confirmRestock(): Promise<void> {
    const restockedOrder = await restockOrder.submit({
      params: { id: order.id },
      body: { boxMarks: scanned.boxMarks },
    });
    if (restockedOrder) finishRestock(`${order.number} restocked`, restockedOrder);
  }

  if (!canRestockOrder(order.status)) {
    return (
      <ScreenLayout {...layoutProps}>
        <EmptyState
          icon="move-to-inbox"
          title="Nothing to restock"
          message={`Only an undelivered order that was dispatched can be restocked. This one is ${statuses.order[order.status].label.toLowerCase()}.`}
          action={{ label: 'View order', onPress: () => router.dismissTo(orderHref) }}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      {...layoutProps}
      footer={
        <ActionBar hint={getRestockHint(order.boxMarks.length - scanned.boxMarks.length, isOnline)}>
          <Button
            label="Confirm restock"
            icon="move-to-inbox"
            isDisabled={!isOnline || validateRestock(order, scanned.boxMarks) !== null}
            isLoading={restockOrder.isPending}
            onPress={() => void confirmRestock()}
          />
        </ActionBar>
      }
    >
      <ScannerViewfinder
        onScan={({ text }) => recordPackagingScan('restock', order, text)}
        hint="Scan each box that came back"
        isPaused={isLostSheetOpen || restockOrder.isPending}
      />
      <PackagingChecklist task="restock" order={order} />
      {canWriteOff && (
        <Section>
          <ListRow
            icon="report"
            tone="danger"
            title="Record lost parcel"
            subtitle="When the boxes won't come back"
            onPress={() => setIsLostSheetOpen(true)}
          />
        </Section>
      )}
      {isLostSheetOpen && (
        <LostParcelSheet
          order={order}
          onRecorded={(changedOrder) => finishRestock(`${order.number} written off`, changedOrder)}
          onClose={() => setIsLostSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

export function RestockScreen({ id }: { id: string }): ReactNode {
  const orderQuery = useDispatchOrder(id);
  if (orderQuery.data)
    return <OrderRestock order={orderQuery.data} offlineUpdatedAt={orderQuery.offlineUpdatedAt} />;
  return (
    <ScreenLayout title="Restock" backHref={`/order/${id}`}>
      <QueryFallback query={orderQuery} />
    </ScreenLayout>
  );
}
