import Constants from 'expo-constants';
import { useEffect } from 'react';

import { authApi } from '@/apis/auth';
import { MAX_DEVICE_NAME_LENGTH, type Credentials, type Session } from '@/domain/auth/schemas';
import { logError } from '@/lib/logError';
import { describeDevice } from '@/lib/push/describeDevice';
import { applySetupStep } from '@/store/accountSetup';
import { revokeToken } from '@/store/revocations';
import { endSession, startSession, updateSessionUser, useSessionStore } from '@/store/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useOpenTab } from './useOpenTab';

/** A device whose storage fails signs in without a token. */
export async function getDeviceIdentity(): Promise<Pick<Credentials, 'deviceToken' | 'deviceName'>> {
  const device = await describeDevice().catch(logError);
  return { deviceToken: device?.token, deviceName: Constants.deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH) };
}

export function useSignIn(): ApiMutation<typeof authApi.signIn> {
  const openTab = useOpenTab();

  /** A deep link, or a screen interrupted by the same user's expired session, opens instead of Dashboard. */
  function handleSignedIn(session: Session, { body }: { body: Credentials }): void {
    const { user: lastUser, endReason } = useSessionStore.getState();
    if (lastUser && (lastUser.id !== session.user.id || endReason === 'signed_out')) openTab('/');
    applySetupStep(session, body.password);
    startSession(session);
  }

  return useApiMutation(authApi.signIn, { entityTypes: [], cacheReply: handleSignedIn });
}

/** Signs out at once, also offline. */
export function signOut(): void {
  const { token } = useSessionStore.getState();
  endSession('signed_out');
  if (token) void revokeToken(token);
}

/** Continues with the user's new token, and revokes the previous one. */
export function replaceSession(session: Session): void {
  const { token } = useSessionStore.getState();
  applySetupStep(session);
  startSession(session);
  if (token) void revokeToken(token);
}

/** Keeps the session's name, role and home location current. Its requests also detect an ended session. */
export function useProfileRefresh(): void {
  const { data: user, isFetchedAfterMount, isSuccess } = useApiQuery(authApi.getProfile, {});
  useEffect(() => {
    if (isSuccess && isFetchedAfterMount) updateSessionUser(user);
  }, [user, isFetchedAfterMount, isSuccess]);
}
