export const inventoryProblemStatuses = {
  product_archived: 409,
} as const;
export type InventoryProblemCode = keyof typeof inventoryProblemStatuses;
