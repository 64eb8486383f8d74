import { useState, type ReactElement, type ReactNode } from 'react';

import { EmptyState, getRecordKey, SegmentedControl, VirtualList } from '@/components/core';
import { RejectedReceiptBanner } from '@/components/purchasing/RejectedReceiptBanner';
import type { PurchaseOrder, PurchaseOrderLine, Receipt } from '@/domain/purchasing/schemas';
import { useHasQueuedReceipt } from '@/hooks/usePurchaseOrders';
import { formatCount } from '@/lib/format';

import { OrderedLineRow } from './OrderedLineRow';
import { PurchaseOrderFacts } from './PurchaseOrderFacts';
import { ReceiptCard } from './ReceiptCard';
import { ReverseReceiptSheet } from './ReverseReceiptSheet';

interface PurchaseOrderContentProps {
  order: PurchaseOrder;
  onRefresh: () => Promise<unknown>;
}

export function PurchaseOrderContent({ order, onRefresh }: PurchaseOrderContentProps): ReactNode {
  const [section, setSection] = useState<'lines' | 'receipts'>('lines');
  const [receiptToReverse, setReceiptToReverse] = useState<Receipt | null>(null);
  const hasQueuedReceipt = useHasQueuedReceipt(order.id);

  function renderItem(item: PurchaseOrderLine | Receipt): ReactElement {
    return 'lines' in item ? (
      <ReceiptCard order={order} receipt={item} onReverse={setReceiptToReverse} />
    ) : (
      <OrderedLineRow line={item} />
    );
  }

  return (
    <>
      <VirtualList<PurchaseOrderLine | Receipt>
        items={order[section]}
        getItemKey={getRecordKey}
        renderItem={renderItem}
        onRefresh={onRefresh}
        header={
          <>
            <RejectedReceiptBanner poId={order.id} />
            <PurchaseOrderFacts order={order} />
            <SegmentedControl
              label="Purchase order sections"
              options={[
                { value: 'lines', label: formatCount(order.lines.length, 'product') },
                {
                  value: 'receipts',
                  label: formatCount(
                    order.receipts.filter((receipt) => !receipt.reversedReceiptId).length,
                    'receipt',
                  ),
                },
              ]}
              value={section}
              onChange={setSection}
            />
          </>
        }
        empty={
          <EmptyState
            icon="move-to-inbox"
            title={hasQueuedReceipt ? 'A receipt is queued' : 'Nothing received yet'}
            message={
              hasQueuedReceipt
                ? 'It appears here once it has been sent.'
                : 'Each delivery appears here once it is scanned in.'
            }
          />
        }
      />
      {receiptToReverse && (
        <ReverseReceiptSheet
          order={order}
          receipt={receiptToReverse}
          onClose={() => setReceiptToReverse(null)}
        />
      )}
    </>
  );
}
