import { orderEndpoints } from '@/domain/orders/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { cancelOrder } from '@/server/workflows/cancelOrder';
import { editOrder } from '@/server/workflows/editOrder';

import { confirmOrders, markOrdersDelivered, packOrders, requestLabels } from './bulkActions';
import { createOrder } from './creation';
import { replaceLabel } from './editing';
import { assertNoProductCode, requestLabel } from './labels';
import { listLineHints } from './lineHintQueries';
import { listOrders } from './listQueries';
import { lockOrder } from './lockedOrders';
import { packOrder, voidPackaging } from './packing';
import { listOrderProducts } from './packingQueries';
import { getOrder } from './queries';
import { confirmOrder } from './reservations';
import { markOrderDelivered } from './shipments';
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
    await confirmOrder(tx, await lockOrder(tx, id), body);
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.packOrder, async (tx, { params: { id }, body }) => {
    await packOrder(tx, await lockOrder(tx, id), body);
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
    await markOrderDelivered(tx, await lockOrder(tx, id));
    return getOrder(tx.db, id);
  }),
  defineCommand(orderEndpoints.confirmOrders, (tx, { body }) => confirmOrders(tx, body.orderIds, body)),
  defineCommand(orderEndpoints.packOrders, (tx, { body }) => packOrders(tx, body.orderIds)),
  defineCommand(orderEndpoints.requestLabels, (tx, { body }) => requestLabels(tx, body.orderIds)),
  defineCommand(orderEndpoints.markOrdersDelivered, (tx, { body }) => markOrdersDelivered(tx, body.orderIds)),
];
