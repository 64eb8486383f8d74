export const dispatchProblemStatuses = {
  box_mismatch: 409,
  label_mismatch: 409,
} as const;
export type DispatchProblemCode = keyof typeof dispatchProblemStatuses;
