export { FormLocationField, LocationField, useLocationOptions } from './LocationField';
export { LocationFilterChip } from './LocationFilterChip';
export { LocationSheet } from './LocationSheet';
