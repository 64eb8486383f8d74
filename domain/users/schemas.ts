import { z } from 'zod';

import { booleanParamSchema, listQuerySchema } from '@/domain/api/pagination';
import { roleSchema } from '@/domain/auth/permissions';
import { createRequiredTextSchema, idSchema, nameSchema } from '@/domain/common/schemas';

export const MAX_PASSWORD_LENGTH = 256;
export const TEMPORARY_PASSWORD_DAYS = 7;

export const usernameSchema = createRequiredTextSchema(100).toLowerCase();
export const passwordSchema = z.string().min(8).max(MAX_PASSWORD_LENGTH);

export const userSchema = z.object({
  id: z.string(),
  authSub: z.string(),
  username: z.string(),
  name: z.string(),
  role: roleSchema,
  homeLocationId: z.string().nullable(),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const createUserSchema = z.object({
  username: usernameSchema,
  password: passwordSchema,
  /** The user must replace `password` at sign-in, within `TEMPORARY_PASSWORD_DAYS`. */
  isPasswordTemporary: z.boolean().optional(),
  name: nameSchema,
  role: roleSchema,
  homeLocationId: idSchema.nullish(),
});
export type CreateUser = z.infer<typeof createUserSchema>;

export const updateUserSchema = createUserSchema
  .extend({ active: z.boolean() })
  .partial()
  .refine(({ password, isPasswordTemporary }) => password !== undefined || !isPasswordTemporary, {
    path: ['password'],
    error: 'is required with isPasswordTemporary',
    params: { code: 'required' },
  });
export type UpdateUser = z.infer<typeof updateUserSchema>;

export const userListQuerySchema = listQuerySchema.extend({
  role: roleSchema.optional(),
  active: booleanParamSchema.optional(),
});
export type UserListQuery = z.infer<typeof userListQuerySchema>;
