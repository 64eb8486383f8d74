export const deliveryProblemStatuses = {
  driver_required: 409,
  order_already_planned: 409,
  order_not_dispatched: 409,
  order_not_plannable: 409,
  route_empty: 409,
  route_reassigned: 409,
  stop_removed: 409,
  all_items_refused: 422,
  note_required: 422,
  refused_qty_exceeded: 422,
} as const;
export type DeliveryProblemCode = keyof typeof deliveryProblemStatuses;
