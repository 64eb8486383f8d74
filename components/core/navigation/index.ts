export * from './NavigationRail';
export * from './RailButton';
export * from './TabBar';
export type { NavigationItem } from './NavigationTab';
