import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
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
});
