import { pickingEndpoints } from '@/domain/picking/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { lockOrders } from '@/server/modules/orders/lockedOrders';
import { splitShortOrder } from '@/server/workflows/splitShortOrder';

import { listPickableOrders } from './orderQueries';
import { getPickList, listPickers, listPickLists } from './queries';
import { assignPickList, cancelPickList, createPickList, recordPicks, removePickListOrder } from './service';

export const pickingRoutes = [
  defineRoute(pickingEndpoints.listPickLists, ({ db }, { query }) => listPickLists(db, query)),
  defineRoute(pickingEndpoints.getPickList, ({ db }, { params }) => getPickList(db, params.id)),
  defineRoute(pickingEndpoints.listPickableOrders, ({ db }, { query }) => listPickableOrders(db, query)),
  defineRoute(pickingEndpoints.listPickers, async ({ db }) => ({ items: await listPickers(db) })),
  defineCommand(pickingEndpoints.createPickList, async (tx, { body }) =>
    createPickList(tx, await lockOrders(tx, body.orderIds), body),
  ),
  defineCommand(pickingEndpoints.recordPicks, (tx, { params, body }) =>
    recordPicks(tx, params.id, body.entries),
  ),
  defineCommand(pickingEndpoints.assignPickList, (tx, { params, body }) =>
    assignPickList(tx, params.id, body.assigneeId),
  ),
  defineCommand(pickingEndpoints.cancelPickList, (tx, { params }) => cancelPickList(tx, params.id)),
  defineCommand(pickingEndpoints.removePickListOrder, (tx, { params }) =>
    removePickListOrder(tx, params.id, params.orderId),
  ),
  defineCommand(pickingEndpoints.splitShortOrder, (tx, { params }) =>
    splitShortOrder(tx, params.id, params.orderId),
  ),
];
