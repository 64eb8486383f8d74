import { create } from 'zustand';

import type { Period, PeriodPreset } from '@/domain/reports/periods';

interface ReportFilters {
  period: PeriodPreset | Period;
  locationId?: string;
}

/** Shared by every report until the app restarts. */
export const useReportFilterStore = create<ReportFilters>(() => ({ period: 'last_30_days' }));

export function updateReportFilters(changes: Partial<ReportFilters>): void {
  useReportFilterStore.setState(changes);
}
