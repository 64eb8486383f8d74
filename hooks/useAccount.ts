import type { UseQueryResult } from '@tanstack/react-query';

import { accountApi } from '@/apis/account';
import type { AccountSecurity } from '@/domain/auth/accountSchemas';
import { clearAccountSetup } from '@/store/accountSetup';
import { outbox } from '@/store/outbox';
import { useSessionStore } from '@/store/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { replaceSession } from './useSignIn';

/** Reopens the app, and restarts the outbox, which stops when the server asks for an enrollment. */
export function resumeSession(): void {
  clearAccountSetup();
  outbox.setUser(useSessionStore.getState().user);
}

export function useAccountSecurity(): UseQueryResult<AccountSecurity> {
  return useApiQuery(accountApi.getAccountSecurity, {});
}

export function useChangePassword(): ApiMutation<typeof accountApi.changePassword> {
  return useApiMutation(accountApi.changePassword, { entityTypes: ['user'], cacheReply: replaceSession });
}

export function useReauthenticateSession(): ApiMutation<typeof accountApi.reauthenticateSession> {
  return useApiMutation(accountApi.reauthenticateSession, { entityTypes: [], cacheReply: replaceSession });
}

export function useEndOwnSessions(): ApiMutation<typeof accountApi.endOwnSessions> {
  return useApiMutation(accountApi.endOwnSessions, { entityTypes: ['user'] });
}

export function useStartEnrollment(): ApiMutation<typeof accountApi.startEnrollment> {
  return useApiMutation(accountApi.startEnrollment, { entityTypes: ['user'] });
}

export function useConfirmEnrollment(): ApiMutation<typeof accountApi.confirmEnrollment> {
  return useApiMutation(accountApi.confirmEnrollment, { entityTypes: ['user'] });
}

export function useRemoveOwnAuthenticator(): ApiMutation<typeof accountApi.removeOwnAuthenticator> {
  return useApiMutation(accountApi.removeOwnAuthenticator, { entityTypes: ['user'] });
}

export function useReplaceRecoveryCodes(): ApiMutation<typeof accountApi.replaceRecoveryCodes> {
  return useApiMutation(accountApi.replaceRecoveryCodes, { entityTypes: ['user'] });
}
