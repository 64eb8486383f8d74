import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { accountSecuritySchema, passwordProofSchema } from '@/domain/auth/accountSchemas';
import { idParamsSchema } from '@/domain/common/schemas';

import { createUserSchema, updateUserSchema, userListQuerySchema, userSchema } from './schemas';

export const userEndpoints = defineEndpoints({
  listUsers: {
    method: 'GET',
    path: '/users',
    summary: 'List users by name',
    permission: 'company.manage',
    query: userListQuerySchema,
    response: createPageSchema(userSchema),
    entityTypes: ['user'],
  },
  createUser: {
    method: 'POST',
    path: '/users',
    summary: 'Create a user',
    permission: 'company.manage',
    body: createUserSchema,
    response: userSchema,
    hasSecret: true,
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/{id}',
    summary: 'Edit, deactivate or reactivate a user',
    permission: 'company.manage',
    params: idParamsSchema,
    body: updateUserSchema,
    response: userSchema,
    hasSecret: true,
  },
  getUser: {
    method: 'GET',
    path: '/users/{id}',
    summary: 'Get a user',
    permission: 'company.manage',
    params: idParamsSchema,
    response: userSchema,
    entityTypes: ['user'],
  },
  getUserSecurity: {
    method: 'GET',
    path: '/users/{id}/security',
    summary: "Get a user's authenticator status and sessions",
    permission: 'company.manage',
    params: idParamsSchema,
    response: accountSecuritySchema,
    entityTypes: ['user', 'company'],
  },
  endUserSessions: {
    method: 'POST',
    path: '/users/{id}/end-sessions',
    summary: "End a user's sessions, except the caller's own",
    permission: 'company.manage',
    params: idParamsSchema,
    response: userSchema,
  },
  endAllSessions: {
    method: 'POST',
    path: '/users/end-sessions',
    summary: "End every user's sessions, except the caller's own",
    permission: 'company.manage',
    body: passwordProofSchema,
    response: z.object({}),
    hasSecret: true,
  },
  resetUserAuthenticator: {
    method: 'POST',
    path: '/users/{id}/reset-code',
    summary: "Remove another user's authenticator and end their sessions",
    permission: 'company.manage',
    params: idParamsSchema,
    response: userSchema,
  },
});
