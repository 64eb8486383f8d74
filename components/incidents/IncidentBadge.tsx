import type { ReactNode } from 'react';

import { Badge } from '@/components/core';
import { useDashboard } from '@/hooks/useDashboard';

export function IncidentBadge(): ReactNode {
  return <Badge count={useDashboard().data?.openIncidentCount ?? 0} />;
}
