import {
  spreadsheetImportEndpoints as endpoints,
  type ImportEndpoint,
} from '@/domain/spreadsheets/endpoints';
import type { ImportKind } from '@/domain/spreadsheets/layouts';
import { defineRoute, type Route } from '@/server/http/route';

import { getImportProgress } from './progress';
import { importSpreadsheet } from './service';

function defineImportRoute(endpoint: ImportEndpoint, kind: ImportKind): Route {
  return defineRoute(endpoint, (context, { file, body, query }) =>
    importSpreadsheet(context, kind, file.bytes, {
      ...body,
      dryRun: [body.dryRun, query.dryRun].includes(true),
    }),
  );
}

export const spreadsheetImportRoutes = [
  defineImportRoute(endpoints.importProducts, 'products'),
  defineImportRoute(endpoints.importCustomers, 'customers'),
  defineImportRoute(endpoints.importStock, 'stock'),
  defineImportRoute(endpoints.importPurchaseOrders, 'purchase-orders'),
  defineImportRoute(endpoints.importTrackingNumbers, 'tracking-numbers'),
  defineRoute(endpoints.getImportProgress, ({ db }, { params }) => getImportProgress(db, params.id)),
];
