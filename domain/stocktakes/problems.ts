export const stocktakeProblemStatuses = {
  stocktake_changed: 409,
  stocktake_closed: 409,
  stocktake_empty: 409,
  stocktake_overlap: 409,
} as const;
export type StocktakeProblemCode = keyof typeof stocktakeProblemStatuses;
