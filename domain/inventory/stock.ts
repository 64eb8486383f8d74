import { z } from 'zod';

export const movementTypeSchema = z.enum([
  'reservation',
  'release',
  'dispatch',
  'restock',
  'receipt',
  'receipt_reversal',
  'return',
  'count',
  'count_correction',
  'adjustment',
  'write_off',
  'counter_sale',
  'transfer_out',
  'transfer_in',
]);
export type MovementType = z.infer<typeof movementTypeSchema>;

/** The kind of document that caused a movement. */
export const movementSourceTypeSchema = z.enum([
  'order',
  'purchase_order',
  'return',
  'transfer',
  'stock_document',
]);
export type MovementSourceType = z.infer<typeof movementSourceTypeSchema>;

interface LevelQuantities {
  onHand: number;
  reserved: number;
}

export function getAvailableQty({ onHand, reserved }: LevelQuantities): number {
  return onHand - reserved;
}

export function isLowStock(level: LevelQuantities & { reorderPoint: number }): boolean {
  return getAvailableQty(level) <= level.reorderPoint;
}

export function getAdjustmentDelta(direction: 'add' | 'remove', qty: number): number {
  return direction === 'add' ? qty : -qty;
}
