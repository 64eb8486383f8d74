export { createActiveProductHandler } from './activeProductScans';
export { InventoryScreen } from './InventoryScreen';
export { LinkBarcodeSheet } from './LinkBarcodeSheet';
export { ProductPicker } from './ProductPicker';
