export const deliveryProblemStatuses = {
  order_not_dispatched: 409,
  note_required: 422,
} as const;
export type DeliveryProblemCode = keyof typeof deliveryProblemStatuses;
