export { PurchaseOrderScreen } from './detail/PurchaseOrderScreen';
export { EditPurchaseOrderScreen } from './form/EditPurchaseOrderScreen';
export { NewPurchaseOrderScreen } from './form/NewPurchaseOrderScreen';
export { PurchasingScreen } from './PurchasingScreen';
export { ReceivingList } from './receiving/ReceivingList';
export { ReceivingScreen } from './receiving/ReceivingScreen';
export { ReorderScreen } from './reorder/ReorderScreen';
