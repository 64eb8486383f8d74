import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { userSchema } from '@/domain/users/schemas';

import { credentialsSchema, sessionSchema } from './schemas';

export const authEndpoints = defineEndpoints({
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Exchange company credentials for a session token',
    permission: 'public',
    body: credentialsSchema,
    response: sessionSchema,
    hasSecret: true,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the current session',
    permission: 'account.use',
    response: z.object({}),
  },
  getProfile: {
    method: 'GET',
    path: '/auth/me',
    summary: 'Get the signed-in user',
    permission: 'account.use',
    response: userSchema,
    entityTypes: ['user'],
  },
});
