import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Whether the API answered its last connectivity check. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
