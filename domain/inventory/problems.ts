export const inventoryProblemStatuses = {
  product_archived: 409,
  product_code_in_use: 409,
  transfer_qty_exceeded: 409,
  unknown_codes: 409,
  unsupported_image: 422,
} as const;
export type InventoryProblemCode = keyof typeof inventoryProblemStatuses;
