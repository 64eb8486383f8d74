import { defineEndpoints } from '@/domain/api/endpoint';
import { idParamsSchema } from '@/domain/common/schemas';

import { binLabelsSchema, handoverQuerySchema, packingSlipsQuerySchema } from './schemas';

const response = { contentType: 'application/pdf' };

export const printingEndpoints = defineEndpoints({
  renderBinLabels: {
    method: 'POST',
    path: '/bins/labels',
    summary: 'Render one 2.25 × 1.25 in label per bin code, as PDF or ZPL',
    permission: 'inventory.read',
    body: binLabelsSchema,
    response,
  },
  renderPickList: {
    method: 'GET',
    path: '/pick-lists/{id}/pdf',
    summary: 'Render the lines of a pick list in bin order, and its totes',
    permission: 'orders.read',
    params: idParamsSchema,
    response,
  },
  renderPackingSlips: {
    method: 'GET',
    path: '/packing-slips',
    summary: 'Render a packing slip for each order, with the contents of its boxes and no prices',
    permission: 'orders.pack',
    query: packingSlipsQuerySchema,
    response,
  },
  renderHandoverLists: {
    method: 'GET',
    path: '/dispatch/handover',
    summary: 'Render the shipments that a location dispatched on a date, as one list per carrier',
    permission: 'warehouse.operate',
    query: handoverQuerySchema,
    response,
  },
  renderRouteManifest: {
    method: 'GET',
    path: '/routes/{id}/manifest',
    summary: 'Render the stops of a route. A driver gets only their own published routes',
    permission: 'routes.work',
    params: idParamsSchema,
    response,
  },
});
