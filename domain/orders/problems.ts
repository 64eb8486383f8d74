export const orderProblemStatuses = {
  contents_mismatch: 409,
  insufficient_stock: 409,
  needs_review: 409,
} as const;
export type OrderProblemCode = keyof typeof orderProblemStatuses;
