export { AvailabilityNote, useStockQuantities } from './AvailabilityNote';
export { ProductLineRow } from './ProductLineRow';
export { ScanListScreen } from './ScanListScreen';
export { formatListSize } from './scanListTexts';
export type { LineNoteProps } from './StockEntryRow';
export { StockEntryScreen } from './StockEntryScreen';
