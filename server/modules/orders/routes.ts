import { orderEndpoints } from '@/domain/orders/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { cancelOrder } from '@/server/workflows/cancelOrder';
import { editOrder } from '@/server/workflows/editOrder';

import { runBulkAction } from './bulkActions';
import { confirmOrders } from './confirmation';
import { createOrder } from './creation';
import { replaceLabel } from './editing';
import { assertNoProductCode, requestLabel, requestLabels } from './labels';
import { listLineHints } from './lineHintQueries';
import { listOrders } from './listQueries';
import { lockOrder } from './lockedOrders';
import { packOrders, voidPackaging } from './packing';
import { listOrderProducts } from './packingQueries';
import { getOrder } from './queries';
import { assertNoRefusal } from './refusals';
import { markOrdersDelivered } from './shipments';
import { splitOrder } from './splitting';

export const orderRoutes = [
  defineRoute(orderEndpoints.listOrders, ({ db }, { query }) => listOrders(db, query)),
  defineRoute(orderEndpoints.getOrder, ({ db }, { params }) => getOrder(db, params.id)),
  defineRoute(orderEndpoints.listOrderProducts, async ({ db }, { params }) => ({
    items: await listOrderProducts(db, params.id),
  })),
  defineCommand(orderEndpoints.createOrder, async (tx, { body }) =>
    getOrder(tx.db, await createOrder(tx, body)),
  ),
  defineRoute(orderEndpoints.listLineHints, async ({ db }, { query }) => ({
    items: await listLineHints(db, query),
  })),
  defineCommand(orderEndpoints.updateOrder, async (tx, { params: { id }, body }) => {
    await editOrder(tx, id, body);
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.splitOrder, async (tx, { params: { id }, body }) => {
    await splitOrder(tx, await lockOrder(tx, id), body);
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.confirmOrder, async (tx, { params: { id }, body }) => {
    assertNoRefusal(await confirmOrders(tx, [await lockOrder(tx, id)], body));
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.packOrder, async (tx, { params: { id }, body }) => {
    assertNoRefusal(await packOrders(tx, [await lockOrder(tx, id)], body));
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.unpackOrder, async (tx, { params: { id } }) => {
    await voidPackaging(tx, await lockOrder(tx, id), 'unpack');
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.requestLabel, async (tx, { params: { id }, body }) => {
    await assertNoProductCode(tx.db, body);
    await requestLabel(tx, await lockOrder(tx, id), body);
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.replaceLabel, async (tx, { params: { id } }) => {
    await replaceLabel(tx, await lockOrder(tx, id));
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.cancelOrder, async (tx, { params: { id }, body }) => {
    await cancelOrder(tx, id, body.reason);
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.markOrderDelivered, async (tx, { params: { id } }) => {
    assertNoRefusal(await markOrdersDelivered(tx, [await lockOrder(tx, id)]));
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.confirmOrders, (tx, { body }) =>
    runBulkAction(tx, body.orderIds, (orders) => confirmOrders(tx, orders, body)),
  ),
  defineCommand(orderEndpoints.packOrders, (tx, { body }) =>
    runBulkAction(tx, body.orderIds, (orders) => packOrders(tx, orders, {})),
  ),
  defineCommand(orderEndpoints.requestLabels, (tx, { body }) =>
    runBulkAction(tx, body.orderIds, (orders) => requestLabels(tx, orders)),
  ),
  defineCommand(orderEndpoints.markOrdersDelivered, (tx, { body }) =>
    runBulkAction(tx, body.orderIds, (orders) => markOrdersDelivered(tx, orders)),
  ),
];
