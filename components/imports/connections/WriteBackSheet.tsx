import type { ReactNode } from 'react';

import { ActionBar, Button, ListRow, Section, Sheet, Text } from '@/components/core';
import type { Connection } from '@/domain/imports/connections';
import type { OrderWriteBack, WriteBackPreview } from '@/domain/imports/shopSync';
import { useUpdateConnection } from '@/hooks/useConnections';
import { formatCount, formatNumber, formatRemainder, joinDetails } from '@/lib/format';
import { getErrorMessage } from '@/lib/messages';

interface WriteBackSheetProps {
  connection: Connection;
  preview: WriteBackPreview;
  onClose: () => void;
}

function formatOrderChange({ trackings, isComplete }: OrderWriteBack): string {
  return joinDetails([
    isComplete && 'Completed',
    ...trackings.map(({ trackingNo }) => `Tracking ${trackingNo}`),
  ]);
}

export function WriteBackSheet({ connection, preview, onClose }: WriteBackSheetProps): ReactNode {
  const { orders, orderCount, stockChanges, stockChangeCount } = preview;
  const updateConnection = useUpdateConnection();

  async function enableWriteBack(): Promise<void> {
    const body = { isWriteBackEnabled: true, version: connection.version };
    if (await updateConnection.submit({ params: { id: connection.id }, body }, { onError: () => undefined }))
      onClose();
  }

  return (
    <Sheet
      isOpen
      title="Update the shop?"
      subtitle={connection.name}
      onClose={onClose}
      footer={
        <ActionBar errorMessage={updateConnection.error && getErrorMessage(updateConnection.error)}>
          <Button variant="secondary" label="Not now" onPress={onClose} />
          <Button
            label="Switch on"
            isLoading={updateConnection.isPending}
            onPress={() => void enableWriteBack()}
          />
        </ActionBar>
      }
    >
      <Text color="subtle">
        {
          "Dispatched orders are completed with their tracking number, which e-mails the customer. Your available stock replaces the shop's. "
        }
        {orderCount + stockChangeCount > 0
          ? 'The first changes would be:'
          : 'Nothing would change right now.'}
      </Text>
      {orderCount > 0 && (
        <Section
          title={formatCount(orderCount, 'order')}
          caption={formatRemainder(orderCount - orders.length)}
        >
          {orders.map((order) => (
            <ListRow
              key={order.sourceId}
              title={`Order ${order.sourceNumber}`}
              subtitle={formatOrderChange(order)}
            />
          ))}
        </Section>
      )}
      {stockChangeCount > 0 && (
        <Section
          title={formatCount(stockChangeCount, 'stock level')}
          caption={formatRemainder(stockChangeCount - stockChanges.length)}
        >
          {stockChanges.map(({ sku, name, shopQty, qty }) => (
            <ListRow
              key={sku}
              title={name}
              subtitle={shopQty === null ? `${sku} · not counted there yet` : sku}
              value={`${shopQty === null ? '' : `${formatNumber(shopQty)} → `}${formatNumber(qty)}`}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
