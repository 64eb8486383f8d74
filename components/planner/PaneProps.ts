import type { ReactNode } from 'react';

import type { Planner } from '@/hooks/planning/usePlanner';

export interface PaneProps {
  planner: Planner;
  /** Scrolls with the pane's content, when there is no room for the map beside it. */
  map?: ReactNode;
}
