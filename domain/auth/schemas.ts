import { z } from 'zod';

import { createTextSchema } from '@/domain/common/schemas';
import { MAX_PASSWORD_LENGTH, usernameSchema, userSchema } from '@/domain/users/schemas';

export const credentialsSchema = z.object({
  username: usernameSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  code: createTextSchema(40).optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
