// In a browser, Gesture Handler needs no root view, so only the planner's chunk includes it.
export { View as GestureRoot } from 'react-native';
