import { dispatchEndpoints } from '@/domain/dispatch/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { getOrder } from '@/server/modules/orders/queries';
import { confirmDispatch } from '@/server/workflows/confirmDispatch';
import { recordLostParcel, restockOrder } from '@/server/workflows/restockOrder';

import { renderLabels } from './labelPrinting';
import { getDispatchOrder, listReadyOrders } from './queries';

export const dispatchRoutes = [
  defineRoute(dispatchEndpoints.listReadyOrders, ({ db }, { query }) => listReadyOrders(db, query)),
  defineRoute(dispatchEndpoints.getDispatchOrder, ({ db }, { params }) => getDispatchOrder(db, params.id)),
  defineRoute(dispatchEndpoints.getOrderLabels, (context, { query }) => renderLabels(context, query)),
  defineCommand(
    dispatchEndpoints.confirmDispatch,
    async (tx, { body }) => {
      await confirmDispatch(tx, body);
      return getOrder(tx.db, body.orderId);
    },
    {
      findRejectionSubject: async (db, { body }) => {
        const { id, number } = await getDispatchOrder(db, body.orderId);
        return { entityType: 'order', id, number };
      },
    },
  ),
  defineCommand(dispatchEndpoints.restockOrder, async (tx, { params: { id }, body }) => {
    await restockOrder(tx, id, body.boxMarks);
    return getOrder(tx.db, id);
  }),
  defineCommand(dispatchEndpoints.recordLostParcel, async (tx, { params: { id }, body }) => {
    await recordLostParcel(tx, id, body.reason);
    return getOrder(tx.db, id);
  }),
];
