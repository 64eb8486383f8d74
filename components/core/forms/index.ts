export * from './FormChoices';
export * from './FormInputs';
export * from './FormSheet';
export * from './useFormField';
