export * from './Checkbox';
export * from './ChoiceChips';
export * from './FilterChip';
export * from './Option';
export * from './RadioGroup';
export * from './SegmentedControl';
export * from './SelectField';
export * from './SwitchRow';
