export * from './Button';
export * from './ButtonGroup';
export * from './IconButton';
export * from './Touchable';
