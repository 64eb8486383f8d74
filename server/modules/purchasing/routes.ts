import { purchasingEndpoints as endpoints } from '@/domain/purchasing/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { renderPurchaseOrder } from './printing';
import {
  closePurchaseOrder,
  createPurchaseOrder,
  reopenPurchaseOrder,
  reorderProducts,
  updatePurchaseOrder,
} from './purchaseOrders';
import { getPurchaseOrder, listPurchaseOrders, listReceivingOrders, suggestSuppliers } from './queries';
import { postReceipt, reverseReceipt } from './receipts';
import { getReorderSuggestions } from './reorderQueries';

export const purchasingRoutes = [
  defineRoute(endpoints.listPurchaseOrders, ({ db }, { query }) => listPurchaseOrders(db, query)),
  defineRoute(endpoints.listReceivingOrders, ({ db }, { query }) => listReceivingOrders(db, query)),
  defineRoute(endpoints.getPurchaseOrder, ({ db }, { params }) => getPurchaseOrder(db, params.id)),
  defineRoute(endpoints.renderPurchaseOrder, (context, { params }) =>
    renderPurchaseOrder(context, params.id),
  ),
  defineRoute(endpoints.suggestSuppliers, async ({ db }, { query }) => ({
    suppliers: await suggestSuppliers(db, query.search),
  })),
  defineRoute(endpoints.getReorderSuggestions, ({ db }, { query }) => getReorderSuggestions(db, query)),
  defineCommand(endpoints.createPurchaseOrder, (tx, { body }) => createPurchaseOrder(tx, body)),
  defineCommand(endpoints.updatePurchaseOrder, (tx, { params, body }) =>
    updatePurchaseOrder(tx, params.id, body),
  ),
  defineCommand(endpoints.closePurchaseOrder, (tx, { params, body }) =>
    closePurchaseOrder(tx, params.id, body.reason),
  ),
  defineCommand(endpoints.reopenPurchaseOrder, (tx, { params }) => reopenPurchaseOrder(tx, params.id)),
  defineCommand(endpoints.reorderProducts, async (tx, { body }) => ({
    items: await reorderProducts(tx, body),
  })),
  defineCommand(endpoints.createReceipt, (tx, { body }) => postReceipt(tx, body), {
    findRejectionSubject: async (db, { body }, problem) => {
      if (problem.code === 'over_receipt') return null;
      const { id, number } = await getPurchaseOrder(db, body.poId);
      return { entityType: 'purchase_order', id, number };
    },
  }),
  defineCommand(endpoints.reverseReceipt, (tx, { params, body }) => reverseReceipt(tx, params.id, body)),
];
