export const returnProblemStatuses = {
  return_qty_exceeded: 422,
} as const;
export type ReturnProblemCode = keyof typeof returnProblemStatuses;
