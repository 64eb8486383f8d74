import { csvExportEndpoints as endpoints } from '@/domain/spreadsheets/endpoints';
import { defineRoute } from '@/server/http/route';

import { streamCsv } from './csvStream';
import { defineInvoiceExport } from './invoiceExport';
import {
  defineCustomerExport,
  defineInventoryExport,
  definePurchaseOrderExport,
  defineReturnExport,
  defineStockExport,
} from './listExports';
import { defineAddressExport, defineOrderExport, defineShipmentExport } from './orderExports';

export const csvExportRoutes = [
  defineRoute(endpoints.exportOrders, ({ db }, { query }) => streamCsv(db, defineOrderExport(db, query))),
  defineRoute(endpoints.exportAddresses, ({ db }, { query }) =>
    streamCsv(db, defineAddressExport(db, query)),
  ),
  defineRoute(endpoints.exportShipments, ({ db }, { query }) =>
    streamCsv(db, defineShipmentExport(db, query)),
  ),
  defineRoute(endpoints.exportInvoiceLines, ({ db }, { query }) =>
    streamCsv(db, defineInvoiceExport(db, query)),
  ),
  defineRoute(endpoints.exportInventory, ({ db }, { query }) =>
    streamCsv(db, defineInventoryExport(db, query)),
  ),
  defineRoute(endpoints.exportStock, ({ db }, { query }) => streamCsv(db, defineStockExport(db, query))),
  defineRoute(endpoints.exportCustomers, ({ db }, { query }) =>
    streamCsv(db, defineCustomerExport(db, query)),
  ),
  defineRoute(endpoints.exportPurchaseOrders, ({ db }, { query }) =>
    streamCsv(db, definePurchaseOrderExport(db, query)),
  ),
  defineRoute(endpoints.exportReturns, ({ db }, { query }) => streamCsv(db, defineReturnExport(db, query))),
];
