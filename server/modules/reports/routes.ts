import { reportEndpoints as endpoints } from '@/domain/reports/endpoints';
import { defineRoute } from '@/server/http/route';

import { getDeliveryReport } from './deliveryQueries';
import { getDispatchTimeReport } from './dispatchQueries';
import { exportReport } from './exports';
import { getOrderReport } from './orderQueries';
import { getReturnReport } from './returnQueries';
import { runReport } from './scope';
import { getStockCoverReport } from './stockCoverQueries';
import { getStockValueReport } from './stockValueQueries';
import { getSupplierFillReport } from './supplierQueries';

export const reportRoutes = [
  defineRoute(endpoints.getOrderReport, (context, { query }) => runReport(context, query, getOrderReport)),
  defineRoute(endpoints.getDispatchTimeReport, (context, { query }) =>
    runReport(context, query, getDispatchTimeReport),
  ),
  defineRoute(endpoints.getDeliveryReport, (context, { query }) =>
    runReport(context, query, getDeliveryReport),
  ),
  defineRoute(endpoints.getStockValueReport, (context, { query }) =>
    runReport(context, query, getStockValueReport),
  ),
  defineRoute(endpoints.getStockCoverReport, (context, { query }) =>
    runReport(context, query, getStockCoverReport),
  ),
  defineRoute(endpoints.getReturnReport, (context, { query }) => runReport(context, query, getReturnReport)),
  defineRoute(endpoints.getSupplierFillReport, (context, { query }) =>
    runReport(context, query, getSupplierFillReport),
  ),
  defineRoute(endpoints.exportReport, (context, { query }) => runReport(context, query, exportReport)),
];
