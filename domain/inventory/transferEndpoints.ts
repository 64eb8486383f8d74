import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import {
  receiveTransferSchema,
  sendTransferSchema,
  transferListQuerySchema,
  transferSchema,
  transferSummarySchema,
} from './transferSchemas';

export const transferEndpoints = defineEndpoints({
  listTransfers: {
    method: 'GET',
    path: '/transfers',
    summary: 'List transfers between locations, newest first',
    permission: 'inventory.read',
    query: transferListQuerySchema,
    response: createPageSchema(transferSummarySchema),
    entityTypes: ['transfer'],
  },
  getTransfer: {
    method: 'GET',
    path: '/transfers/{id}',
    summary: 'Get a transfer with its lines',
    permission: 'inventory.read',
    params: idParamsSchema,
    response: transferSchema,
    entityTypes: ['transfer'],
  },
  renderTransferNote: {
    method: 'GET',
    path: '/transfers/{id}/pdf',
    summary: 'Render the transfer note that travels with the goods',
    permission: 'inventory.read',
    params: idParamsSchema,
    response: { contentType: 'application/pdf' },
  },
  sendTransfer: {
    method: 'POST',
    path: '/transfers',
    summary: 'Send stock to another location',
    permission: 'warehouse.operate',
    body: sendTransferSchema,
    response: transferSchema,
  },
  receiveTransfer: {
    method: 'POST',
    path: '/transfers/{id}/receive',
    summary: 'Receive all or part of a transfer',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    body: receiveTransferSchema,
    response: transferSchema,
  },
  cancelTransfer: {
    method: 'POST',
    path: '/transfers/{id}/cancel',
    summary: 'Return the outstanding units of a transfer to the sending location',
    permission: 'warehouse.operate',
    params: idParamsSchema,
    response: transferSchema,
  },
});
