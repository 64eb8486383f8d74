export { OrderScreen } from './detail/OrderScreen';
export { EditOrderScreen } from './form/EditOrderScreen';
export { NewOrderScreen } from './form/NewOrderScreen';
export { SplitOrderScreen } from './form/SplitOrderScreen';
export { OrdersScreen } from './OrdersScreen';
