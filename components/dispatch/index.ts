export { DispatchScreen } from './DispatchScreen';
export { ReadyOrderList } from './ReadyOrderList';
export { RestockScreen } from './RestockScreen';
