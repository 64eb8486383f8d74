export * from './Banner';
export * from './EmptyState';
export * from './Toast';
