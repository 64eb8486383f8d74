export { ImportOrdersActions } from './orderImport/ImportOrdersActions';
export { OrderReviewSection } from './OrderReviewSection';
