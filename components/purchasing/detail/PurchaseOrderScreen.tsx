import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ActionBar, ActionMenu, Button, QueryFallback } from '@/components/core';
import { PurchaseOrderChips } from '@/components/purchasing/PurchaseOrderChips';
import { ScreenLayout } from '@/components/shell';
import { isAwaitingGoods } from '@/domain/purchasing/purchaseOrders';
import { usePurchaseOrder, usePurchaseOrderPdf, useReopenPurchaseOrder } from '@/hooks/usePurchaseOrders';
import { usePermission } from '@/hooks/useSession';

import { ClosePurchaseOrderSheet } from './ClosePurchaseOrderSheet';
import { PurchaseOrderContent } from './PurchaseOrderContent';

export function PurchaseOrderScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const orderQuery = usePurchaseOrder(id);
  const pdf = usePurchaseOrderPdf();
  const reopenOrder = useReopenPurchaseOrder();
  const canManage = usePermission('purchasing.manage');
  const canOperate = usePermission('warehouse.operate');
  const [isClosing, setIsClosing] = useState(false);
  const backHref = canManage ? '/purchasing' : '/warehouse?section=receiving';

  const order = orderQuery.data;
  if (!order) {
    return (
      <ScreenLayout title="Purchase order" backHref={backHref} isPane={isPane}>
        <QueryFallback query={orderQuery} />
      </ScreenLayout>
    );
  }

  const request = { params: { id } };
  const isClosed = order.status === 'closed';
  const canReceive = canOperate && isAwaitingGoods(order);
  const menu = (
    <ActionMenu
      actions={[
        { label: 'Print', icon: 'print', onPress: () => pdf.print(request) },
        canReceive && { label: 'Save PDF', icon: 'picture-as-pdf', onPress: () => pdf.save(request) },
        canOperate &&
          order.status === 'received' && {
            label: 'Receive extra units',
            icon: 'move-to-inbox',
            onPress: () => router.navigate(`/receiving/${id}`),
          },
        canManage && {
          label: 'Order again',
          icon: 'content-copy',
          onPress: () => router.push(`/purchase-order/new?copyOf=${id}`),
        },
        canManage &&
          isAwaitingGoods(order) && {
            label: 'Close purchase order',
            icon: 'lock',
            description: 'When the rest is not coming',
            isDestructive: true,
            onPress: () => setIsClosing(true),
          },
      ]}
    />
  );
  const footer = (
    <ActionBar>
      {canManage && !isClosed && (
        <Button variant="secondary" label="Edit" onPress={() => router.push(`/purchase-order/${id}/edit`)} />
      )}
      {canManage && isClosed && (
        <Button
          variant="secondary"
          label="Reopen"
          isLoading={reopenOrder.isPending}
          onPress={() => void reopenOrder.submit(request)}
        />
      )}
      {canReceive ? (
        <Button label="Receive" icon="qr-code-scanner" onPress={() => router.navigate(`/receiving/${id}`)} />
      ) : (
        <Button
          variant={order.status === 'open' ? 'primary' : 'secondary'}
          label="Save PDF"
          icon="picture-as-pdf"
          isLoading={pdf.isPending}
          onPress={() => pdf.save(request)}
        />
      )}
    </ActionBar>
  );

  return (
    <ScreenLayout
      title={order.number}
      status={<PurchaseOrderChips order={order} />}
      actions={menu}
      backHref={backHref}
      isPane={isPane}
      offlineUpdatedAt={orderQuery.offlineUpdatedAt}
      isScrollable={false}
      footer={footer}
    >
      <PurchaseOrderContent order={order} onRefresh={() => orderQuery.refetch()} />
      {isClosing && <ClosePurchaseOrderSheet order={order} onClose={() => setIsClosing(false)} />}
    </ScreenLayout>
  );
}
