import { useEffect } from 'react';

import type { SocketMessage } from '@/domain/api/eventSocket';
import { apiBaseUrl } from '@/lib/apiBaseUrl';
import { addSocketListener, openEventSocket } from '@/lib/events/eventSocket';
import { invalidateEntities } from '@/store/queryCache';
import { useSessionStore } from '@/store/session';

import { useIsOnline } from './useIsOnline';

function invalidateQueries(message: SocketMessage): void {
  if (message.type === 'changes') invalidateEntities(message.events, message.refetchGapMs);
  if (message.type === 'ready') invalidateEntities(message.entityTypes.map((entityType) => ({ entityType })));
}

/** The profile's refetch then ends the session with the server's reason. */
function refetchProfile(): void {
  invalidateEntities([{ entityType: 'user' }]);
}

/** Refetches the open screen's queries when their records change on the server. */
export function useLiveUpdates(): void {
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  useEffect(() => addSocketListener(invalidateQueries), []);
  useEffect(
    () =>
      token && isOnline
        ? openEventSocket({ apiBaseUrl, token, onSessionRefused: refetchProfile })
        : undefined,
    [token, isOnline],
  );
}
