import { evaluateCheckIn } from './checkIn';
import type { CheckIn, FailStop, SignStop } from './requests';
import { deriveRouteStatus, isStopOpen } from './rules';
import type { DeliveryRoute, Stop } from './schemas';

/** A command that waits in the outbox. `targetId` is the id of its route or stop. */
export type QueuedRouteCommand = { targetId: string; occurredAt: string } & (
  | { type: 'start' | 'photo' }
  | { type: 'checkIn'; body: CheckIn }
  | { type: 'sign'; body: Pick<SignStop, 'recipientName'> & Partial<SignStop> }
  | { type: 'fail'; body: FailStop }
);

export type DisplayedStop = Stop & { isQueued?: boolean };
export type DisplayedRoute = Omit<DeliveryRoute, 'stops'> & { stops: DisplayedStop[] };

/** Returns null for a command that the stop's status does not allow, which the server will reject. */
function getStopChanges(stop: Stop, command: QueuedRouteCommand): Partial<Stop> | null {
  const { occurredAt } = command;
  if (command.type === 'checkIn' && stop.status === 'pending') {
    return { ...evaluateCheckIn(stop, command.body), status: 'arrived', checkInAt: occurredAt };
  }
  if (command.type === 'sign' && stop.status === 'arrived') {
    const { recipientName, refusedLines = [] } = command.body;
    return { status: 'delivered', closedAt: occurredAt, recipientName, refusedLines };
  }
  if (command.type === 'fail' && isStopOpen(stop)) {
    const { reason, note = null } = command.body;
    return { status: 'failed', closedAt: occurredAt, failReason: reason, failNote: note };
  }
  return command.type === 'photo' ? { hasPhoto: true } : null;
}

function applyCommand(route: DisplayedRoute, command: QueuedRouteCommand): DisplayedRoute {
  const startedAt = route.startedAt ?? command.occurredAt;
  if (command.targetId === route.id) return { ...route, startedAt };

  const target = route.stops.find((stop) => stop.id === command.targetId);
  const changes = target && getStopChanges(target, command);
  if (!changes) return route;
  const stops = route.stops.map((stop) => (stop === target ? { ...stop, ...changes, isQueued: true } : stop));
  return {
    ...route,
    stops,
    status: deriveRouteStatus(route.status, stops),
    startedAt: command.type === 'checkIn' ? startedAt : route.startedAt,
  };
}

/** Returns `route` as it will be once the server has accepted `commands`, which are in sending order. */
export function applyQueuedCommands(
  route: DeliveryRoute,
  commands: readonly QueuedRouteCommand[],
): DisplayedRoute {
  return commands.reduce<DisplayedRoute>(applyCommand, route);
}
