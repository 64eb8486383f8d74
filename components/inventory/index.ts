export { createActiveProductHandler } from './activeProductScans';
export { InventoryScreen } from './InventoryScreen';
export { LinkBarcodeSheet } from './LinkBarcodeSheet';
export { ProductImage } from './ProductImage';
export { ProductPicker } from './ProductPicker';
