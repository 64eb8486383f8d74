import { deliveryEndpoints as endpoints } from '@/domain/deliveries/endpoints';
import { defineCommand } from '@/server/http/command';
import { requireRecord } from '@/server/http/problems';
import { defineRoute } from '@/server/http/route';

import { assertRouteWorkable, lockRoute, lockWorkableStop } from './locks';
import { saveStopPhoto } from './photos';
import { renderDeliveryProof } from './proof';
import { createRoute, discardRoute, publishRoute, startRoute, updateRoute } from './routeLifecycle';
import { canReadRoute, getRoute, listAssignedRoutes, listDrivers, listRoutes } from './routeQueries';
import { addStops, moveStops, removeStop, reorderStops, retryStop } from './stopPlanning';
import { findDeliveryPhoto, findStopSubject, getStop, listOrderStops } from './stopQueries';
import { checkInStop, failStop, signStop } from './visits';

const readRoutes = [
  defineRoute(endpoints.listDrivers, ({ db }, { query }) => listDrivers(db, query)),
  defineRoute(endpoints.listRoutes, ({ db, actor }, { query }) => listRoutes(db, actor, query)),
  defineRoute(endpoints.listAssignedRoutes, async ({ db, actor }) => ({
    items: await listAssignedRoutes(db, actor.id),
  })),
  defineRoute(endpoints.getRoute, async ({ db, actor }, { params: { id } }) =>
    requireRecord((await canReadRoute(db, actor, id)) ? await getRoute(db, id) : null, 'route', id),
  ),
  defineRoute(endpoints.getStop, async ({ db, actor }, { params: { id } }) => {
    const stop = await getStop(db, id);
    return requireRecord((await canReadRoute(db, actor, stop.routeId)) ? stop : null, 'stop', id);
  }),
  defineRoute(endpoints.listOrderStops, async ({ db }, { params }) => ({
    items: await listOrderStops(db, params.id),
  })),
  defineRoute(endpoints.getDeliveryProof, (context, { params }) => renderDeliveryProof(context, params.id)),
  defineRoute(endpoints.getDeliveryPhoto, async ({ db }, { params: { id } }) => ({
    fileName: 'delivery-photo.jpg',
    body: requireRecord(await findDeliveryPhoto(db, id), 'delivery photo of order', id),
  })),
];

const planningRoutes = [
  defineCommand(endpoints.createRoute, async (tx, { body }) => getRoute(tx.db, await createRoute(tx, body))),
  defineCommand(endpoints.updateRoute, async (tx, { params: { id }, body }) => {
    await updateRoute(tx, await lockRoute(tx, id), body);
    return getRoute(tx.db, id);
  }),
  defineCommand(endpoints.addStops, async (tx, { params: { id }, body }) => {
    await addStops(tx, id, body.orderIds);
    return getRoute(tx.db, id);
  }),
  defineCommand(endpoints.reorderStops, async (tx, { params: { id }, body }) => {
    await reorderStops(tx, await lockRoute(tx, id), body.stopIds);
    return getRoute(tx.db, id);
  }),
  defineCommand(endpoints.moveStops, async (tx, { params: { id }, body }) => {
    await moveStops(tx, id, body.stopIds);
    return getRoute(tx.db, id);
  }),
  defineCommand(endpoints.removeStop, async (tx, { params }) =>
    getRoute(tx.db, await removeStop(tx, params.id)),
  ),
  defineCommand(endpoints.publishRoute, async (tx, { params: { id } }) => {
    await publishRoute(tx, await lockRoute(tx, id));
    return getRoute(tx.db, id);
  }),
  defineCommand(endpoints.discardRoute, async (tx, { params: { id } }) => {
    const lockedRoute = await lockRoute(tx, id);
    // A discarded route cannot be read, so the reply is its last state.
    const route = await getRoute(tx.db, id);
    await discardRoute(tx, lockedRoute);
    return route;
  }),
];

const visitRoutes = [
  defineCommand(endpoints.startRoute, async (tx, { params: { id } }) => {
    const route = await lockRoute(tx, id);
    assertRouteWorkable(tx, route);
    await startRoute(tx, route);
    return getRoute(tx.db, id);
  }),
  defineCommand(
    endpoints.checkInStop,
    async (tx, { params: { id }, body }) => {
      await checkInStop(tx, await lockWorkableStop(tx, id), body);
      return getStop(tx.db, id);
    },
    { findRejectionSubject: (db, { params }) => findStopSubject(db, params.id) },
  ),
  defineCommand(
    endpoints.signStop,
    async (tx, { params: { id }, body }) => {
      await signStop(tx, await lockWorkableStop(tx, id), body);
      return getStop(tx.db, id);
    },
    { findRejectionSubject: (db, { params }) => findStopSubject(db, params.id) },
  ),
  defineCommand(
    endpoints.failStop,
    async (tx, { params: { id }, body }) => {
      await failStop(tx, await lockWorkableStop(tx, id), body);
      return getStop(tx.db, id);
    },
    { findRejectionSubject: (db, { params }) => findStopSubject(db, params.id) },
  ),
  defineCommand(endpoints.uploadStopPhoto, (tx, { params, file }) =>
    saveStopPhoto(tx, params.id, file.bytes),
  ),
  defineCommand(endpoints.retryStop, async (tx, { params }) =>
    getRoute(tx.db, await retryStop(tx, params.id)),
  ),
];

export const deliveryRoutes = [...readRoutes, ...planningRoutes, ...visitRoutes];
