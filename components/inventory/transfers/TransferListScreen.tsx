import type { ReactElement, ReactNode } from 'react';

import { Card, Row, SplitView, StatusChip, Text } from '@/components/core';
import { DocumentList, useDocumentFilters } from '@/components/inventory/DocumentList';
import { openStockTask } from '@/components/inventory/stockTasks';
import { statuses } from '@/constants';
import { applyReceiptToSummary } from '@/domain/inventory/transfers';
import type { TransferSummary } from '@/domain/inventory/transferSchemas';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { usePendingTransferReceipts, useTransferList } from '@/hooks/useTransfers';
import { formatCount, formatElapsedTime } from '@/lib/format';

import { TransferScreen } from './TransferScreen';

function getTransferHref(id: string): string {
  return `/transfer/${id}`;
}

export function TransferListScreen(): ReactNode {
  const { view, search } = useDocumentFilters();
  const query = useTransferList(view, search);
  const getPendingReceipts = usePendingTransferReceipts();
  const { selectedId, selectItem } = useSplitSelection(getTransferHref);

  function renderTransfer(item: TransferSummary): ReactElement {
    const receipts = getPendingReceipts(item.id);
    const transfer = receipts.reduce(applyReceiptToSummary, item);
    return (
      <Card isCompact isSelected={transfer.id === selectedId} onPress={() => selectItem(transfer.id)}>
        <Row canWrap justify="between">
          <Text variant="titleMedium" isTabular>
            {transfer.number}
          </Text>
          <StatusChip {...statuses.transfer[transfer.status]} />
        </Row>
        <Text color="subtle">
          {transfer.fromLocationName} → {transfer.toLocationName}
        </Text>
        <Text variant="bodySmall" color="muted">
          {formatCount(transfer.qtySent, 'unit')} · sent {formatElapsedTime(transfer.sentAt)}
        </Text>
        {receipts.length > 0 && <StatusChip {...statuses.flag.queued} />}
      </Card>
    );
  }

  return (
    <SplitView
      list={
        <DocumentList
          documentType="transfer"
          query={query}
          renderItem={renderTransfer}
          empty={{
            icon: 'swap-horiz',
            message: 'A transfer moves stock from one store or warehouse to another.',
          }}
          hasSelection={Boolean(selectedId)}
          onCreate={() => openStockTask('transfer')}
        />
      }
      detail={selectedId && <TransferScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'swap-horiz',
        title: 'No transfer selected',
        message: "A transfer's products and progress appear here.",
      }}
    />
  );
}
