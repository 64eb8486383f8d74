import { onlineManager } from '@tanstack/react-query';

import { TransportError } from '@/lib/errors';

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new TransportError('offline');
}
