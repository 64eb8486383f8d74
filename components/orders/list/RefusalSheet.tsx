import type { ReactNode } from 'react';

import { ActionBar, Button, ListRow, Sheet } from '@/components/core';
import type { BulkOrderAction } from '@/domain/orders/actions';
import type { BulkResult } from '@/domain/orders/schemas';
import { formatCount } from '@/lib/format';
import { getProblemMessage } from '@/lib/messages';

export interface RefusalReport extends Pick<BulkResult, 'refusals'> {
  action: BulkOrderAction;
  /** Says how many orders succeeded. */
  title: string;
}

interface RefusalSheetProps {
  report: RefusalReport;
  isLoading: boolean;
  onBackorder: (orderIds: string[]) => void;
  onOpenOrder: (id: string) => void;
  onClose: () => void;
}

export function RefusalSheet({
  report,
  isLoading,
  onBackorder,
  onOpenOrder,
  onClose,
}: RefusalSheetProps): ReactNode {
  const { action, title, refusals } = report;
  const shortOrderIds = refusals.flatMap(({ orderId, problem }) =>
    action === 'confirm' && problem.code === 'insufficient_stock' ? orderId : [],
  );
  return (
    <Sheet
      isOpen
      isFullBleed
      title={title}
      subtitle={`${formatCount(refusals.length, 'order was', 'orders were')} left unchanged`}
      onClose={onClose}
      footer={
        shortOrderIds.length > 0 && (
          <ActionBar>
            <Button
              label={`Confirm as backorder (${shortOrderIds.length})`}
              isLoading={isLoading}
              onPress={() => onBackorder(shortOrderIds)}
            />
          </ActionBar>
        )
      }
    >
      {refusals.map(({ orderId, number, problem }) => (
        <ListRow
          key={orderId}
          icon="error"
          tone="warning"
          title={number ?? 'Unknown order'}
          subtitle={getProblemMessage(problem)}
          onPress={() => {
            onClose();
            onOpenOrder(orderId);
          }}
        />
      ))}
    </Sheet>
  );
}
