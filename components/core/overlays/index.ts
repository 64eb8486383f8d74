export * from './ActionMenu';
export * from './ConfirmDialog';
export * from './FilterSheet';
export * from './Sheet';
