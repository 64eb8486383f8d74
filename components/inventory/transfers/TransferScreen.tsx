import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import {
  ActionBar,
  Button,
  DetailRow,
  ListRow,
  Section,
  Stack,
  StatusChip,
  Text,
  VirtualList,
  QueryFallback,
} from '@/components/core';
import { ProductImage } from '@/components/inventory/ProductImage';
import { ScreenLayout } from '@/components/shell';
import { statuses } from '@/constants';
import { getOutstandingQty, isTransferOpen } from '@/domain/inventory/transfers';
import type { Transfer, TransferLine, TransferStatus } from '@/domain/inventory/transferSchemas';
import { usePermission } from '@/hooks/useSession';
import { useTransfer } from '@/hooks/useTransfers';
import { formatCount, formatDateTime, formatNumber, joinDetails } from '@/lib/format';

import { TransferMenu } from './TransferMenu';

/** What became of the units that were not received. */
const outstandingLabels: Partial<Record<TransferStatus, string>> = {
  partial: 'to come',
  closed_short: 'lost',
  cancelled: 'sent back',
};

function renderLine(line: TransferLine, status: TransferStatus): ReactElement {
  const qtyOutstanding = getOutstandingQty(line);
  const outstandingLabel = outstandingLabels[status];
  return (
    <ListRow
      isCard
      leading={<ProductImage imageUrl={line.product.imageUrl} />}
      title={line.product.name}
      subtitle={line.product.sku}
      trailing={
        <Stack gap="none" align="end">
          <Text variant="titleLarge" weight="bold" isTabular>
            {formatNumber(line.qtySent)}
          </Text>
          {status !== 'in_transit' && (
            <Text variant="bodySmall" color={qtyOutstanding > 0 ? 'warning' : 'success'}>
              {qtyOutstanding > 0 ? `${formatNumber(qtyOutstanding)} ${outstandingLabel}` : 'received'}
            </Text>
          )}
        </Stack>
      }
      onPress={() => router.push(`/product/${line.productId}`)}
    />
  );
}

function formatEvent(instant: string, userName: string | null): string {
  return joinDetails([formatDateTime(instant), userName]);
}

function TransferFacts({ transfer }: { transfer: Transfer }): ReactNode {
  return (
    <>
      <Section>
        <DetailRow label="From" value={transfer.fromLocationName} />
        <DetailRow label="To" value={transfer.toLocationName} />
        <DetailRow label="Sent" value={formatEvent(transfer.sentAt, transfer.sentByName)} />
        {transfer.closedAt !== null && (
          <DetailRow label="Finished" value={formatEvent(transfer.closedAt, transfer.closedByName)} />
        )}
        {transfer.note !== null && <DetailRow label="Note" value={transfer.note} />}
      </Section>
      <Section title={`${formatCount(transfer.qtySent, 'unit')} sent`}>{null}</Section>
    </>
  );
}

export function TransferScreen({ id, isPane }: { id: string; isPane?: boolean }): ReactNode {
  const query = useTransfer(id);
  const { data: transfer, isQueued } = query;
  const canReceive = usePermission('warehouse.operate') && transfer !== undefined && isTransferOpen(transfer);
  return (
    <ScreenLayout
      title={transfer?.number ?? 'Transfer'}
      backHref="/transfers"
      isPane={isPane}
      offlineUpdatedAt={query.offlineUpdatedAt}
      isScrollable={!transfer}
      status={
        transfer && (
          <>
            <StatusChip {...statuses.transfer[transfer.status]} />
            {isQueued && <StatusChip {...statuses.flag.queued} />}
          </>
        )
      }
      actions={transfer && <TransferMenu transfer={transfer} isQueued={isQueued} />}
      footer={
        canReceive && (
          <ActionBar>
            <Button
              label={`Receive at ${transfer.toLocationName}`}
              onPress={() => router.push(`/transfer/${id}/receive`)}
            />
          </ActionBar>
        )
      }
    >
      {transfer ? (
        <VirtualList
          items={transfer.lines}
          getItemKey={(line) => line.productId}
          renderItem={(line) => renderLine(line, transfer.status)}
          header={<TransferFacts transfer={transfer} />}
          onRefresh={query.refetch}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
