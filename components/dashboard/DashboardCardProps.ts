import type { Dashboard } from '@/domain/dashboard/schemas';

export interface DashboardCardProps {
  dashboard: Dashboard;
  /** When the device received `dashboard`, in epoch milliseconds. */
  updatedAt: number;
}
