export const planningProblemStatuses = {
  route_changed: 409,
} as const;
export type PlanningProblemCode = keyof typeof planningProblemStatuses;
