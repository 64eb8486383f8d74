export * from './Banner';
export * from './EmptyState';
export * from './ProgressBar';
export * from './SegmentBar';
export * from './ProgressSteps';
export * from './Skeleton';
export * from './Toast';
