export { AdjustmentScreen } from './AdjustmentScreen';
export { CounterSaleScreen } from './CounterSaleScreen';
export { CountScreen } from './CountScreen';
export { LabelListScreen } from './LabelListScreen';
export { StockDocumentScreen } from './StockDocumentScreen';
