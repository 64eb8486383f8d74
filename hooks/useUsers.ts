import type { UseQueryResult } from '@tanstack/react-query';

import { userApi } from '@/apis/users';
import type { AccountSecurity } from '@/domain/auth/accountSchemas';
import type { User } from '@/domain/users/schemas';
import { apiCache } from '@/store/queryCache';
import { addReauthentication } from '@/store/reauthentication';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type ListQueryResult, useApiQuery, useListQuery } from './useApiQuery';

const mutationOptions = {
  entityTypes: ['user'],
  cacheReply: (user: User): void => apiCache.setReply(userApi.getUser, { params: { id: user.id } }, user),
} as const;

export function useUsers(search: string): ListQueryResult<User> {
  return useListQuery(userApi.listUsers, { query: { search } });
}

export function useUser(id: string): UseQueryResult<User> {
  return useApiQuery(userApi.getUser, { params: { id } });
}

export function useUserSecurity(id: string): UseQueryResult<AccountSecurity> {
  return useApiQuery(userApi.getUserSecurity, { params: { id } });
}

export function useCreateUser(): ApiMutation<typeof userApi.createUser> {
  return useApiMutation(addReauthentication(userApi.createUser), mutationOptions);
}

export function useUpdateUser(): ApiMutation<typeof userApi.updateUser> {
  return useApiMutation(addReauthentication(userApi.updateUser), mutationOptions);
}

export function useEndUserSessions(): ApiMutation<typeof userApi.endUserSessions> {
  return useApiMutation(userApi.endUserSessions, mutationOptions);
}

export function useEndAllSessions(): ApiMutation<typeof userApi.endAllSessions> {
  return useApiMutation(userApi.endAllSessions, { entityTypes: ['user'] });
}

export function useResetUserAuthenticator(): ApiMutation<typeof userApi.resetUserAuthenticator> {
  return useApiMutation(addReauthentication(userApi.resetUserAuthenticator), mutationOptions);
}
