export * from './DateField';
export * from './Field';
export * from './NumberField';
export * from './PickerField';
export * from './QuantityStepper';
export * from './SearchBar';
export * from './TextField';
