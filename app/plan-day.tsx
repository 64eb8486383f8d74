import type { ReactNode } from 'react';

import { PlanDayScreen } from '@/components/planner';
import { RequirePermission } from '@/components/shell';

export default function PlanDayRoute(): ReactNode {
  return (
    <RequirePermission permission="routes.plan">
      <PlanDayScreen />
    </RequirePermission>
  );
}
