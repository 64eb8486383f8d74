export { FormLocationField, LocationField } from './LocationField';
export { LocationFilterChip } from './LocationFilterChip';
