import { z } from 'zod';

import { createTextSchema } from '@/domain/common/schemas';
import { MAX_PASSWORD_LENGTH, usernameSchema, userSchema } from '@/domain/users/schemas';

/** A TOTP or a recovery code. */
export const codeSchema = createTextSchema(40);

export const MAX_DEVICE_NAME_LENGTH = 100;

export const credentialsSchema = z.object({
  username: usernameSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  code: codeSchema.optional(),
  /** A random value that the device keeps. After one sign-in, it gives the device its own failure limits. */
  deviceToken: z.string().min(32).max(200).optional(),
  deviceName: createTextSchema(MAX_DEVICE_NAME_LENGTH).optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

const setupStepSchema = z.enum(['password_change_required', 'enrollment_required']);
export type AccountSetupStep = z.infer<typeof setupStepSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The problem code with which the server refuses `token` until the user has completed that step. */
  setupStep: setupStepSchema.optional(),
});
export type Session = z.infer<typeof sessionSchema>;
