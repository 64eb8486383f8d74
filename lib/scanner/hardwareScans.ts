import type { Scan } from '@/domain/barcodes/scan';

import { createPriorityRegistry } from './priorityRegistry';

export const hardwareScanListeners = createPriorityRegistry<(scan: Scan) => void>();

export function dispatchHardwareScan(text: string): void {
  hardwareScanListeners.getTopValue()?.({ text });
}
