export const orderProblemStatuses = {
  insufficient_stock: 409,
  needs_review: 409,
} as const;
export type OrderProblemCode = keyof typeof orderProblemStatuses;
