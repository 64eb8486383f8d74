import type { ComponentType } from 'react';

import type { IconName } from '@/constants';
import type { ReportName } from '@/domain/reports/requests';

import { DeliveryView } from './views/DeliveryView';
import { DispatchTimeView } from './views/DispatchTimeView';
import { OrderView } from './views/OrderView';
import type { ReportViewProps } from './views/ReportViewProps';
import { ReturnView } from './views/ReturnView';
import { StockCoverView } from './views/StockCoverView';
import { StockValueView } from './views/StockValueView';
import { SupplierFillView } from './views/SupplierFillView';

interface ReportDefinition {
  title: string;
  description: string;
  icon: IconName;
  View: ComponentType<ReportViewProps>;
  /** What the report counts and what it leaves out. */
  notes: string[];
}

export const reportSections: { title: string; names: ReportName[] }[] = [
  { title: 'Orders and deliveries', names: ['orders', 'dispatch-time', 'deliveries', 'returns'] },
  { title: 'Stock and suppliers', names: ['stock-value', 'stock-cover', 'supplier-fill'] },
];

export const reportDefinitions: Record<ReportName, ReportDefinition> = {
  orders: {
    title: 'Orders by day',
    description: 'Count and value, by channel',
    icon: 'receipt-long',
    View: OrderView,
    notes: [
      'An order counts on the day it was placed. A split order counts once, with the value of all its parts.',
      'Cancelled orders are counted apart and have no value. Counter sales are left out.',
      'Currencies are never converted or added together.',
    ],
  },
  'dispatch-time': {
    title: 'Time to dispatch',
    description: 'From order to out of the door',
    icon: 'timer',
    View: DispatchTimeView,
    notes: [
      'An order counts on the day it was dispatched, timed from when it was placed. Nights and weekends count.',
      'Each part of a split order is timed on its own. A dispatch that was restocked or lost is left out.',
    ],
  },
  deliveries: {
    title: 'Delivery success',
    description: 'First attempt and on time',
    icon: 'local-shipping',
    View: DeliveryView,
    notes: [
      "Only your own drivers' stops count. Carrier and pickup orders are left out.",
      'First attempt is the share of orders delivered at their first visit.',
      'On time means delivered by the due date, with a check-in by the end of the delivery window. Orders with neither are left out.',
    ],
  },
  returns: {
    title: 'Returns by reason',
    description: 'What comes back, and why',
    icon: 'assignment-return',
    View: ReturnView,
    notes: [
      'A return counts on the day it was opened, at the location that sent the order. Cancelled returns are left out.',
      'The rate compares units returned with units sold in the same days, so it can pass 100%.',
      'Reasons typed by hand are grouped as Other.',
    ],
  },
  'stock-value': {
    title: 'Stock value',
    description: 'At cost, on any date',
    icon: 'account-balance-wallet',
    View: StockValueView,
    notes: [
      "Units on hand at the end of the day, reserved ones included, at each product's cost on that day. Changing a cost leaves earlier days as they were.",
      'Stock in transit is shown apart, under the location it is going to.',
      'Work still queued on a phone counts once it has synced, on the day it was done.',
    ],
  },
  'stock-cover': {
    title: 'Days of cover',
    description: 'How long stock will last',
    icon: 'hourglass-bottom',
    View: StockCoverView,
    notes: [
      'Cover is the units on hand on the last day, divided by average daily sales. A new product is averaged from the day it was first stocked.',
      'Sales are dispatches and counter sales, less restocks. Reservations and incoming stock are not counted.',
      'Archived products, and those with no stock and no sales, are left out.',
    ],
  },
  'supplier-fill': {
    title: 'Supplier fill rate',
    description: 'Who delivers in full',
    icon: 'factory',
    View: SupplierFillView,
    notes: [
      'A purchase order counts on its expected date. On time means received by the end of that day.',
      'Extra units of one product never make up for another, and reversed receipts are taken off.',
      'Orders that are not yet due are left out, as are those closed early with nothing received.',
    ],
  },
};
