import { z } from 'zod';

import { idSchema } from '@/domain/common/schemas';
import { passwordSchema } from '@/domain/users/schemas';

import { codeSchema, credentialsSchema } from './schemas';

const sessionSummarySchema = z.object({
  id: z.string(),
  deviceName: z.string().nullable(),
  clientAddress: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string(),
  isCurrent: z.boolean(),
});
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

export const accountSecuritySchema = z.object({
  /** Set while the password is temporary. */
  passwordExpiresAt: z.string().nullable().default(null),
  hasAuthenticator: z.boolean(),
  isCodeRequired: z.boolean(),
  recoveryCodeCount: z.int(),
  /** The most recently used sessions, with the caller's own first. */
  sessions: z.array(sessionSummarySchema),
});
export type AccountSecurity = z.infer<typeof accountSecuritySchema>;

export const passwordProofSchema = credentialsSchema.pick({ password: true });
export const codeProofSchema = z.object({ code: codeSchema.min(1) });
export const fullProofSchema = passwordProofSchema.extend(codeProofSchema.shape);

/** `code` is required from a user who has an authenticator. */
export const reauthenticationSchema = passwordProofSchema.extend({ code: codeSchema.default('') });
export const changePasswordSchema = reauthenticationSchema.extend({ newPassword: passwordSchema });

/** Without `sessionId`, every session but the current one ends. */
export const endSessionsSchema = passwordProofSchema.extend({ sessionId: idSchema.optional() });

export const enrollmentSchema = z.object({
  /** The TOTP secret in base32. */
  secret: z.string(),
  uri: z.string(),
  /** `uri` as a QR code: SVG path data on a square of `size` modules. */
  qrCode: z.object({ size: z.int(), path: z.string() }),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

export const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });
