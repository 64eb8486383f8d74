import { useEffect, type ReactNode } from 'react';

import { useIsTopmost } from '@/hooks/scanner/useIsTopmost';
import { createPriorityRegistry } from '@/lib/scanner/priorityRegistry';
import { loadTonePlayers } from '@/lib/scanner/scanFeedback';

import { KeystrokeCapture } from './KeystrokeCapture';

const mountedInputs = createPriorityRegistry<number>();

/**
 * Invisibly reads a keyboard-mode scanner for `useHardwareScanner`. The root layout has one, and so does
 * each viewfinder, because a phone sends keys only to the topmost modal. The one mounted last is in use.
 */
export function HardwareScannerInput(): ReactNode {
  // The root's input mounts at sign-in, so a browser has the tones before it can lose its connection.
  useEffect(() => void loadTonePlayers(), []);
  return useIsTopmost(mountedInputs) ? <KeystrokeCapture /> : null;
}
