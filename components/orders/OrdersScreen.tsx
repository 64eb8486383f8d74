import type { ReactNode } from 'react';

import { SplitView } from '@/components/core';
import { useSplitSelection } from '@/hooks/useSplitSelection';

import { OrderScreen } from './detail/OrderScreen';
import { OrderList } from './list/OrderList';
import { getOrderHref } from './orderLinks';

export function OrdersScreen(): ReactNode {
  const { selectedId, selectItem } = useSplitSelection(getOrderHref);
  return (
    <SplitView
      list={<OrderList selectedId={selectedId} onOpenOrder={selectItem} />}
      detail={selectedId && <OrderScreen key={selectedId} id={selectedId} isPane />}
      placeholder={{
        icon: 'receipt-long',
        title: 'No order selected',
        message: "An order's items, delivery and next step appear here.",
      }}
    />
  );
}
