export { RequirePermission } from './RequirePermission';
export { ScreenLayout } from './ScreenLayout';
export { UnsavedChangesGuard } from './UnsavedChangesGuard';
export { SyncStatusChip } from './SyncBadge';
