import type { ReportQuery } from '@/domain/reports/requests';

export interface ReportViewProps {
  filters: ReportQuery;
}
