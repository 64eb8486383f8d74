import { defineEndpoints } from '@/domain/api/endpoint';

import { reportExportQuerySchema, reportQuerySchema, stockCoverQuerySchema } from './requests';
import {
  deliveryReportSchema,
  dispatchTimeReportSchema,
  orderReportSchema,
  returnReportSchema,
  stockCoverReportSchema,
  stockValueReportSchema,
  supplierFillReportSchema,
} from './schemas';

const report = {
  method: 'GET',
  permission: 'reports.read',
  isExpensive: true,
  query: reportQuerySchema,
  // Order and stock events are omitted: in a busy company they would refetch an open report continuously.
  entityTypes: ['company'],
} as const;

export const reportEndpoints = defineEndpoints({
  getOrderReport: {
    ...report,
    path: '/reports/orders',
    summary: 'Report orders by day and channel',
    response: orderReportSchema,
  },
  getDispatchTimeReport: {
    ...report,
    path: '/reports/dispatch-time',
    summary: 'Report the time from order to dispatch',
    response: dispatchTimeReportSchema,
  },
  getDeliveryReport: {
    ...report,
    path: '/reports/deliveries',
    summary: 'Report first-attempt and on-time delivery',
    response: deliveryReportSchema,
  },
  getStockValueReport: {
    ...report,
    path: '/reports/stock-value',
    summary: "Report the stock value at cost on the period's last day",
    response: stockValueReportSchema,
  },
  getStockCoverReport: {
    ...report,
    path: '/reports/stock-cover',
    summary: "Report the days of cover at the period's rate of sale",
    query: stockCoverQuerySchema,
    response: stockCoverReportSchema,
  },
  getReturnReport: {
    ...report,
    path: '/reports/returns',
    summary: 'Report returns by reason and product',
    response: returnReportSchema,
  },
  getSupplierFillReport: {
    ...report,
    path: '/reports/supplier-fill',
    summary: 'Report the fill rate of the purchase orders expected in the period',
    response: supplierFillReportSchema,
  },
  exportReport: {
    method: 'GET',
    path: '/exports/report',
    summary: 'Export every row of a report',
    permission: 'reports.read',
    query: reportExportQuerySchema,
    response: { contentType: 'text/csv' },
  },
});
