export * from './Badge';
export * from './Card';
export * from './Icon';
export * from './IconBox';
export * from './ListRow';
export * from './Logo';
export * from './StatusChip';
export * from './Text';
