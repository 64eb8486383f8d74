import type { ReactNode } from 'react';

import { useIsTopmost } from '@/hooks/scanner/useIsTopmost';
import { createPriorityRegistry } from '@/lib/scanner/priorityRegistry';

import { KeystrokeCapture } from './KeystrokeCapture';

const mountedInputs = createPriorityRegistry<number>();

/**
 * Invisibly reads a keyboard-mode scanner for `useHardwareScanner`. The root layout has one, and so does
 * each viewfinder, because a phone sends keys only to the topmost modal. The one mounted last is in use.
 */
export function HardwareScannerInput(): ReactNode {
  return useIsTopmost(mountedInputs) ? <KeystrokeCapture /> : null;
}
