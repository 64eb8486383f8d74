import { type ReactNode, useLayoutEffect, useState, useSyncExternalStore } from 'react';

import { allocatePriority, createPriorityRegistry } from '@/lib/scanner/priorityRegistry';

import { KeystrokeCapture } from './KeystrokeCapture';

const mountedInputs = createPriorityRegistry<number>();

/**
 * Invisibly reads a keyboard-mode scanner for `useHardwareScanner`. The root layout has one, and so does
 * each viewfinder, because a phone sends keys only to the topmost modal. The one mounted last is in use.
 */
export function HardwareScannerInput(): ReactNode {
  const [priority] = useState(allocatePriority);
  useLayoutEffect(() => mountedInputs.registerEntry(priority, priority), [priority]);
  const isTopmost = useSyncExternalStore(
    mountedInputs.subscribe,
    () => mountedInputs.getTopValue() === priority,
  );
  return isTopmost ? <KeystrokeCapture /> : null;
}
