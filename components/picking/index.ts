export { PickListScreen } from './list/PickListScreen';
export { PickingQueue } from './queue/PickingQueue';
