export * from './NavigationRail';
export * from './TabBar';
export type { NavigationItem } from './NavigationTab';
