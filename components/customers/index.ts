export { CustomerScreen } from './CustomerScreen';
export { CustomersScreen } from './CustomersScreen';
export { NewCustomerScreen } from './NewCustomerScreen';
