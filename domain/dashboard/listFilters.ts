import type { InventoryFilters } from '@/domain/inventory/schemas';
import type { OrderListQuery } from '@/domain/orders/requests';
import type { OrderStatus } from '@/domain/orders/transitions';

import type { Dashboard, OrderFigure } from './schemas';

// The server counts with these filters and the app opens lists with them, so a card and its list agree.

type OrderFilters = Omit<OrderListQuery, 'pageSize'>;
type Scope = Pick<Dashboard, 'date' | 'locationId'>;

const filtersByFigure: Record<OrderFigure, OrderFilters> = {
  inTransit: { shipmentStatus: 'in_transit' },
  pendingLabel: { labelStatus: ['pending', 'failed'] },
  toReview: { needsReview: true },
  toConfirm: { status: ['new'], needsReview: false },
  backordered: { isBackordered: true },
  toPack: { status: ['confirmed'], isBackordered: false },
  toLabel: { status: ['packed'], labelStatus: ['none'] },
  toDispatch: { status: ['labelled'] },
};

export function getFigureFilters({ locationId }: Scope, figure: OrderFigure): OrderFilters {
  return { ...filtersByFigure[figure], fulfillmentLocationId: locationId ?? undefined };
}

export function getTodayFilters({ date, locationId }: Scope, status?: OrderStatus): OrderFilters {
  return {
    createdFrom: date,
    createdTo: date,
    status: status && [status],
    fulfillmentLocationId: locationId ?? undefined,
  };
}

export function getLowStockFilters({ locationId }: Scope): InventoryFilters {
  return { isLowStock: true, locationId: locationId ?? undefined };
}
