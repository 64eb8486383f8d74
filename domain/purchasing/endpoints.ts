import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema, idSchema } from '@/domain/common/schemas';

import {
  closePurchaseOrderSchema,
  createPurchaseOrderSchema,
  createReceiptSchema,
  purchaseOrderListQuerySchema,
  reorderSchema,
  reverseReceiptSchema,
  updatePurchaseOrderSchema,
} from './requests';
import {
  purchaseOrderSchema,
  purchaseOrderSummarySchema,
  receivingOrderSchema,
  reorderSuggestionsSchema,
} from './schemas';

export const purchasingEndpoints = defineEndpoints({
  listPurchaseOrders: {
    method: 'GET',
    path: '/purchase-orders',
    summary: 'List purchase orders. The search matches a number, supplier, reference or whole SKU',
    permission: 'purchasing.read',
    query: purchaseOrderListQuerySchema,
    response: createPageSchema(purchaseOrderSummarySchema),
    entityTypes: ['purchase_order'],
  },
  getPurchaseOrder: {
    method: 'GET',
    path: '/purchase-orders/{id}',
    summary: 'Get a purchase order with its lines and receipts',
    permission: 'purchasing.read',
    params: idParamsSchema,
    response: purchaseOrderSchema,
    entityTypes: ['purchase_order'],
  },
  renderPurchaseOrder: {
    method: 'GET',
    path: '/purchase-orders/{id}/pdf',
    summary: 'Render the purchase order for its supplier',
    permission: 'purchasing.read',
    params: idParamsSchema,
    response: { contentType: 'application/pdf' },
  },
  createPurchaseOrder: {
    method: 'POST',
    path: '/purchase-orders',
    summary: 'Create a purchase order',
    permission: 'purchasing.manage',
    body: createPurchaseOrderSchema,
    response: purchaseOrderSchema,
  },
  updatePurchaseOrder: {
    method: 'PATCH',
    path: '/purchase-orders/{id}',
    summary: 'Edit a purchase order that is not closed',
    permission: 'purchasing.manage',
    params: idParamsSchema,
    body: updatePurchaseOrderSchema,
    response: purchaseOrderSchema,
  },
  closePurchaseOrder: {
    method: 'POST',
    path: '/purchase-orders/{id}/close',
    summary: 'Close a purchase order, so that its outstanding units are no longer incoming',
    permission: 'purchasing.manage',
    params: idParamsSchema,
    body: closePurchaseOrderSchema,
    response: purchaseOrderSchema,
  },
  reopenPurchaseOrder: {
    method: 'POST',
    path: '/purchase-orders/{id}/reopen',
    summary: 'Reopen a closed purchase order',
    permission: 'purchasing.manage',
    params: idParamsSchema,
    response: purchaseOrderSchema,
  },
  suggestSuppliers: {
    method: 'GET',
    path: '/suppliers/suggestions',
    summary: 'Suggest supplier names from purchase orders and products, the most recently used first',
    permission: 'purchasing.manage',
    query: listQuerySchema.pick({ search: true }),
    response: z.object({ suppliers: z.array(z.string()) }),
    entityTypes: ['purchase_order'],
  },
  getReorderSuggestions: {
    method: 'GET',
    path: '/reorder/suggestions',
    summary: 'Suggest what a location should order, with the reasons',
    permission: 'purchasing.manage',
    query: z.object({ locationId: idSchema }),
    response: reorderSuggestionsSchema,
    // Without `product`, so that the quantities do not change at every sale while a buyer reviews them.
    entityTypes: ['purchase_order', 'transfer'],
  },
  reorderProducts: {
    method: 'POST',
    path: '/reorder',
    summary: 'Create one purchase order per supplier',
    permission: 'purchasing.manage',
    body: reorderSchema,
    response: z.object({ items: z.array(purchaseOrderSummarySchema) }),
  },
  listReceivingOrders: {
    method: 'GET',
    path: '/receiving/purchase-orders',
    summary: 'List open and partial purchase orders with their lines and barcodes, by expected date',
    permission: 'warehouse.operate',
    query: listQuerySchema.extend({ locationId: idSchema.optional() }),
    response: createPageSchema(receivingOrderSchema),
    entityTypes: ['purchase_order'],
    isLocationScoped: true,
  },
  createReceipt: {
    method: 'POST',
    path: '/receipts',
    summary: 'Receive goods of a purchase order into a location',
    permission: 'warehouse.operate',
    body: createReceiptSchema,
    response: purchaseOrderSchema,
  },
  reverseReceipt: {
    method: 'POST',
    path: '/receipts/{id}/reverse',
    summary: 'Reverse all or part of a wrong receipt',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    body: reverseReceiptSchema,
    response: purchaseOrderSchema,
  },
});
