import { useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { allocatePriority, type PriorityRegistry } from '@/lib/scanner/priorityRegistry';

/** True for the one that mounted last of the active components that share `registry`. */
export function useIsTopmost(registry: PriorityRegistry<number>, isActive = true): boolean {
  const [priority] = useState(allocatePriority);
  useLayoutEffect(
    () => (isActive ? registry.registerEntry(priority, priority) : undefined),
    [isActive, priority, registry],
  );
  return useSyncExternalStore(registry.subscribe, () => registry.getTopValue() === priority);
}
