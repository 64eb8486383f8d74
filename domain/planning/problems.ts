export const planningProblemStatuses = {
  day_plan_closed: 409,
  route_changed: 409,
} as const;
export type PlanningProblemCode = keyof typeof planningProblemStatuses;
