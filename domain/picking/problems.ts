export const pickingProblemStatuses = {
  order_not_pickable: 409,
  order_on_pick_list: 409,
  pick_not_short: 409,
} as const;
export type PickingProblemCode = keyof typeof pickingProblemStatuses;
