import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReportScreen } from '@/components/reports';
import { RequirePermission } from '@/components/shell';
import { reportNameSchema } from '@/domain/reports/requests';

export default function ReportRoute(): ReactNode {
  const name = reportNameSchema.safeParse(useLocalSearchParams().name).data;
  if (!name) return <Redirect href="/reports" />;
  return (
    <RequirePermission permission="reports.read">
      <ReportScreen name={name} />
    </RequirePermission>
  );
}
