export { OrderScreen } from './detail/OrderScreen';
export { OrderCard } from './OrderCard';
export { OrdersScreen } from './OrdersScreen';
