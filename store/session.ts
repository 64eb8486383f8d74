import { isEqual } from 'es-toolkit';
import { create } from 'zustand';

import { type Session, sessionSchema } from '@/domain/auth/schemas';
import type { User } from '@/domain/users/schemas';
import { logError } from '@/lib/logError';
import { parseJson } from '@/lib/storage/keyValueStorage';
import { readSecret, writeSecret } from '@/lib/storage/secureStorage';

export const SESSION_STORAGE_KEY = 'session';

export type SessionEndReason = 'signed_out' | 'expired' | 'deactivated';

interface SessionState {
  token: string | null;
  /** The current user, or the last one, so that a screen can render until it unmounts. */
  user: User | null;
  /** True when there is a token and the user's cache and drafts have been loaded. */
  isReady: boolean;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  user: null,
  isReady: false,
  endReason: null,
}));

function applySession({ token, user }: Session): void {
  useSessionStore.setState((state) => ({
    token,
    user,
    isReady: state.isReady && state.user?.id === user.id,
    endReason: null,
  }));
}

/** Reads the stored session. It needs no connection. */
export async function loadSession(): Promise<void> {
  const session = parseJson(await readSecret(SESSION_STORAGE_KEY), sessionSchema);
  if (session) applySession(session);
  else useSessionStore.setState({ token: null, isReady: false });
}

export function startSession(session: Session): void {
  applySession(session);
  writeSecret(SESSION_STORAGE_KEY, JSON.stringify(session)).catch(logError);
}

export function updateSessionUser(nextUser: User): void {
  const { token, user } = useSessionStore.getState();
  if (token !== null && user?.id === nextUser.id && !isEqual(user, nextUser))
    startSession({ token, user: nextUser });
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({ token: null, isReady: false, endReason });
  writeSecret(SESSION_STORAGE_KEY, null).catch(logError);
}
