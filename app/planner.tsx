import type { ReactNode } from 'react';

import { PlannerScreen } from '@/components/planner';
import { RequirePermission } from '@/components/shell';

export default function PlannerRoute(): ReactNode {
  return (
    <RequirePermission permission="routes.plan">
      <PlannerScreen />
    </RequirePermission>
  );
}
