export { DateField } from './DateField';
export * from './Field';
export * from './PickerField';
export * from './QuantityStepper';
export * from './SearchBar';
export * from './TextField';
