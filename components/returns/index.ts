export { ReturnScreen } from './detail/ReturnScreen';
export { NewReturnScreen } from './form/NewReturnScreen';
export { ReturnsScreen } from './ReturnsScreen';
