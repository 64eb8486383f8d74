export * from './Field';
export * from './TextField';
