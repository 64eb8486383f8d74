import { returnEndpoints } from '@/domain/returns/endpoints';
import { defineCommand } from '@/server/http/command';
import { createUnknownReferenceError } from '@/server/http/problems';
import { defineRoute } from '@/server/http/route';
import { lockOrders } from '@/server/modules/orders/lockedOrders';

import { getReturn, listOrderReturns, listReturns } from './queries';
import { cancelReturn, checkInReturn, createReturn } from './service';

export const returnRoutes = [
  defineRoute(returnEndpoints.listReturns, ({ db }, { query }) => listReturns(db, query)),
  defineRoute(returnEndpoints.getReturn, ({ db }, { params }) => getReturn(db, params.id)),
  defineRoute(returnEndpoints.listOrderReturns, async ({ db }, { params }) => ({
    items: await listOrderReturns(db, params.id),
  })),
  defineCommand(returnEndpoints.createReturn, async (tx, { body }) => {
    const [order] = await lockOrders(tx, [body.orderId]);
    if (!order) throw createUnknownReferenceError('orderId', body.orderId);
    return createReturn(tx, order, body);
  }),
  defineCommand(returnEndpoints.checkInReturn, (tx, { params, body }) => checkInReturn(tx, params.id, body), {
    findRejectionSubject: async (db, { params }) => {
      const { id, number } = await getReturn(db, params.id);
      return { entityType: 'return', id, number };
    },
  }),
  defineCommand(returnEndpoints.cancelReturn, (tx, { params }) => cancelReturn(tx, params.id)),
];
