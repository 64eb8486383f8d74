import { z } from 'zod';

import { defineEndpoints, type Endpoint } from '@/domain/api/endpoint';
import { listQuerySchema } from '@/domain/api/pagination';
import type { Permission } from '@/domain/auth/permissions';
import { dateSchema, idParamsSchema } from '@/domain/common/schemas';
import { MAX_IMPORT_FILE_BYTES } from '@/domain/imports/sourceErrors';
import { inventoryListQuerySchema } from '@/domain/inventory/schemas';
import { orderListQuerySchema } from '@/domain/orders/requests';
import { purchaseOrderListQuerySchema } from '@/domain/purchasing/requests';
import { returnListQuerySchema } from '@/domain/returns/schemas';

import { dryRunSchema, importProgressSchema, importRequestSchema, importResultSchema } from './schemas';

const fileImport = {
  method: 'POST',
  upload: { maxBytes: MAX_IMPORT_FILE_BYTES },
  query: dryRunSchema,
  body: importRequestSchema,
  response: importResultSchema,
} as const;
export type ImportEndpoint = typeof fileImport &
  Pick<Endpoint, 'name' | 'path' | 'summary'> & { permission: Permission };

export const spreadsheetImportEndpoints = defineEndpoints({
  importProducts: {
    ...fileImport,
    path: '/imports/products',
    summary: 'Create and update products from a spreadsheet',
    permission: 'products.manage',
  },
  importCustomers: {
    ...fileImport,
    path: '/imports/customers',
    summary: 'Create and update customers from a spreadsheet',
    permission: 'customers.manage',
  },
  importStock: {
    ...fileImport,
    path: '/imports/stock',
    summary: 'Count stock in, and set reorder points and bins, from a spreadsheet',
    permission: 'company.manage',
  },
  importPurchaseOrders: {
    ...fileImport,
    path: '/imports/purchase-orders',
    summary: 'Create and update purchase orders from a spreadsheet',
    permission: 'purchasing.manage',
  },
  importTrackingNumbers: {
    ...fileImport,
    path: '/imports/tracking-numbers',
    summary: "Attach carriers' tracking numbers to packed orders from a spreadsheet",
    permission: 'orders.pack',
  },
  getImportProgress: {
    method: 'GET',
    path: '/import-progress/{id}',
    summary: 'Get the progress of a spreadsheet import; both counts are 0 unless it is processing records',
    permission: 'inventory.read',
    params: idParamsSchema,
    response: importProgressSchema,
    entityTypes: [],
  },
});

const csvExport = { method: 'GET', response: { contentType: 'text/csv' } } as const;
const PAGE_FIELDS = { cursor: true, pageSize: true } as const;
const orderExport = {
  ...csvExport,
  permission: 'orders.read',
  query: orderListQuerySchema.omit(PAGE_FIELDS),
} as const;
const inventoryExport = {
  ...csvExport,
  permission: 'inventory.read',
  query: inventoryListQuerySchema.omit(PAGE_FIELDS),
} as const;

export const invoicePeriodSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], params: { code: 'end_before_start' } });
export type InvoicePeriod = z.infer<typeof invoicePeriodSchema>;

export const csvExportEndpoints = defineEndpoints({
  exportOrders: { ...orderExport, path: '/exports/orders', summary: 'Export the order list' },
  exportAddresses: {
    ...orderExport,
    path: '/exports/addresses',
    summary: 'Export the addresses of carrier orders; without `status`, of the packed ones',
  },
  exportShipments: {
    ...orderExport,
    path: '/exports/shipments',
    summary: 'Export dispatched orders with their source and tracking numbers',
  },
  exportInvoiceLines: {
    ...csvExport,
    path: '/exports/invoice-lines',
    summary: 'Export the lines that were dispatched, restocked or returned in a period',
    permission: 'orders.manage',
    query: invoicePeriodSchema,
  },
  exportInventory: { ...inventoryExport, path: '/exports/inventory', summary: 'Export the inventory list' },
  exportStock: {
    ...inventoryExport,
    path: '/exports/stock',
    summary: 'Export stock by product and location',
  },
  exportCustomers: {
    ...csvExport,
    path: '/exports/customers',
    summary: 'Export the customer list',
    permission: 'customers.manage',
    query: listQuerySchema.omit(PAGE_FIELDS),
  },
  exportPurchaseOrders: {
    ...csvExport,
    path: '/exports/purchase-orders',
    summary: 'Export the lines of the purchase order list',
    permission: 'purchasing.read',
    query: purchaseOrderListQuerySchema.omit(PAGE_FIELDS),
  },
  exportReturns: {
    ...csvExport,
    path: '/exports/returns',
    summary: 'Export the lines of the return list',
    permission: 'warehouse.operate',
    query: returnListQuerySchema.omit(PAGE_FIELDS),
  },
});
