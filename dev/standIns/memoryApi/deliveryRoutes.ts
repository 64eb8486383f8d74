import { randomUUID } from 'node:crypto';

import { evaluateCheckIn, validateCheckIn } from '@/domain/deliveries/checkIn';
import { deliveryEndpoints } from '@/domain/deliveries/endpoints';
import { applyQueuedCommands, type QueuedRouteCommand } from '@/domain/deliveries/queuedCommands';
import { validateStatus } from '@/domain/deliveries/rules';
import type { StopDetail } from '@/domain/deliveries/schemas';
import type { OrderStatus } from '@/domain/orders/transitions';
import { assertNoViolation } from '@/server/http/problems';

import type { MemoryData } from './data';
import { getRecord } from './records';
import { defineMemoryRoute } from './route';

function getStop({ routes, signatures }: MemoryData, id: string): StopDetail {
  const stop = getRecord(
    routes.flatMap((route) => route.stops),
    id,
  );
  const signature = signatures.find((item) => item.stopId === id) ?? null;
  const route = getRecord(routes, stop.routeId);
  return { ...stop, route, driverName: route.driverName, isClosedByManager: false, signature };
}

function applyStopCommand(
  data: MemoryData,
  command: QueuedRouteCommand,
  orderStatus: OrderStatus,
): StopDetail {
  const stop = getStop(data, command.targetId);
  const route = getRecord(data.routes, stop.routeId);
  stop.order.status = orderStatus;
  getRecord(data.orders, stop.orderId).status = orderStatus;
  Object.assign(route, applyQueuedCommands(route, [command]));
  return getStop(data, stop.id);
}

export const deliveryRoutes = [
  defineMemoryRoute(deliveryEndpoints.listAssignedRoutes, ({ data, user }) => ({
    items: data.routes.filter((route) => route.driverId === user.id),
  })),
  defineMemoryRoute(deliveryEndpoints.getStop, ({ data }, { params }) => getStop(data, params.id)),
  defineMemoryRoute(deliveryEndpoints.checkInStop, ({ data, occurredAt }, { params: { id }, body }) => {
    const stop = getStop(data, id);
    assertNoViolation(
      validateStatus('stop', stop, ['pending']) ?? validateCheckIn(evaluateCheckIn(stop, body)),
    );
    return applyStopCommand(data, { type: 'checkIn', targetId: id, occurredAt, body }, 'out_for_delivery');
  }),
  defineMemoryRoute(deliveryEndpoints.signStop, ({ data, occurredAt }, { params: { id }, body }) => {
    assertNoViolation(validateStatus('stop', getStop(data, id), ['arrived']));
    data.signatures.push({ ...body, id: randomUUID(), stopId: id, capturedAt: occurredAt });
    return applyStopCommand(data, { type: 'sign', targetId: id, occurredAt, body }, 'delivered');
  }),
];
