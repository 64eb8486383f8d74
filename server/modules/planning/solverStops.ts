import { parseTimeOfDay } from '@/domain/deliveries/schedule';
import type { DeliveryWindow } from '@/domain/orders/schemas';
import type { RouteStop } from '@/server/solver/problem';

export const DEPOT_NODE = 0;

export function createSolverStop(
  node: number,
  window: DeliveryWindow | null,
  serviceMinutes: number,
): RouteStop {
  return {
    node,
    serviceS: serviceMinutes * 60,
    windowStartS: window ? parseTimeOfDay(window.start) : 0,
    windowEndS: window ? parseTimeOfDay(window.end) : Infinity,
  };
}
