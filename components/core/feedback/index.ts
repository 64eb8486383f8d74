export * from './Banner';
export * from './EmptyState';
export * from './NotFoundState';
export * from './ProgressBar';
export * from './SegmentBar';
export * from './ProgressSteps';
export * from './Skeleton';
export * from './Toast';
