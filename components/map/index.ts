export { isMapAvailable } from './availability';
export { PinPicker } from './PinPicker';
export { RouteMap } from './RouteMap';
