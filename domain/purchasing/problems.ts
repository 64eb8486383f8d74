export const purchasingProblemStatuses = {
  over_receipt: 409,
} as const;
export type PurchasingProblemCode = keyof typeof purchasingProblemStatuses;
