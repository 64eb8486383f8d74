export { EditProductScreen } from './EditProductScreen';
export { MovementHistoryScreen } from './MovementHistoryScreen';
export { NewProductScreen } from './NewProductScreen';
export { ProductScreen } from './ProductScreen';
