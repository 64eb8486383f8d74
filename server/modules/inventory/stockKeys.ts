import type { stockLevels } from './tables';

export interface StockKey {
  productId: string;
  locationId: string;
}

export type StockLevel = Readonly<
  Omit<typeof stockLevels.$inferSelect, 'isOverreserved' | 'shortfallQty' | 'shortfallQtySold' | 'updatedAt'>
>;

export interface StockLevelChange {
  before: StockLevel;
  after: StockLevel;
}

export function formatStockKey({ productId, locationId }: StockKey): string {
  return `${productId}:${locationId}`;
}
