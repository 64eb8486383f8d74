export { DeliveriesScreen } from './DeliveriesScreen';
export { OrderDeliverySection } from './proof/OrderDeliverySection';
export { LoadCheckScreen } from './route/LoadCheckScreen';
export { RouteScreen } from './route/RouteScreen';
export { SignatureScreen } from './signature/SignatureScreen';
export { StopScreen } from './stop/StopScreen';
