export const purchasingProblemStatuses = {
  over_receipt: 409,
  qty_below_received: 409,
  reversal_qty_exceeded: 409,
} as const;
export type PurchasingProblemCode = keyof typeof purchasingProblemStatuses;
