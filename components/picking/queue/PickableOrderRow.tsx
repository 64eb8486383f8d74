import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ListRow, Row, StatusChip } from '@/components/core';
import { SelectionMark } from '@/components/core/choices/SelectionMark';
import type { PickableOrder } from '@/domain/picking/schemas';
import { formatCount, formatWeekdayDate } from '@/lib/format';

interface PickableOrderRowProps {
  order: PickableOrder;
  today: string;
  isChecked: boolean;
  onToggle: (orderId: string) => void;
}

export function PickableOrderRow({ order, today, isChecked, onToggle }: PickableOrderRowProps): ReactNode {
  const isOverdue = order.dueDate !== null && order.dueDate < today;
  return (
    <ListRow
      isCard
      role="checkbox"
      aria-checked={isChecked}
      isSelected={isChecked}
      leading={<SelectionMark type="checkbox" isChecked={isChecked} />}
      title={order.customerName}
      subtitle={compact([
        `${order.orderNumber} · ${formatCount(order.qty, 'unit')}`,
        order.dueDate && `Due ${order.dueDate === today ? 'today' : formatWeekdayDate(order.dueDate)}`,
      ])}
      trailing={null}
      onPress={() => onToggle(order.orderId)}
    >
      {(isOverdue || order.isStockMissing) && (
        <Row canWrap>
          {isOverdue && <StatusChip label="Overdue" tone="danger" icon="schedule" />}
          {order.isStockMissing && (
            <StatusChip label="Stock missing" tone="warning" icon="production-quantity-limits" />
          )}
        </Row>
      )}
    </ListRow>
  );
}
