import { z } from 'zod';

import type { DeliveryProblemCode } from '@/domain/deliveries/problems';

import { createDataMessage, type ProblemMessages } from './problemMessages';

const orderDataSchema = z.object({ orderNumber: z.string() });
const PLANNING_RULE = 'Only confirmed own-delivery orders that are not yet delivered can go on a route.';

export const deliveryMessages: ProblemMessages<DeliveryProblemCode> = {
  driver_required: 'Choose a driver for this route.',
  order_already_planned: createDataMessage(
    orderDataSchema,
    ({ orderNumber }) => `${orderNumber} is already on a route.`,
    'This order is already on a route.',
  ),
  order_not_dispatched: "This order hasn't been dispatched yet.",
  order_not_plannable: createDataMessage(
    orderDataSchema,
    ({ orderNumber }) => `${orderNumber} can't be added. ${PLANNING_RULE}`,
    PLANNING_RULE,
  ),
  route_empty: 'Add at least one stop before publishing the route.',
  route_reassigned: 'This route was given to another driver.',
  stop_removed: 'This stop was taken off the route.',
  all_items_refused: 'If the customer refuses everything, mark the stop as failed instead.',
  note_required: 'Add a note to check in from here.',
  refused_qty_exceeded: 'More items are marked as refused than the order has.',
};
