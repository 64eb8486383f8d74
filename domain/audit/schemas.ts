import { z } from 'zod';

import { listQuerySchema } from '@/domain/api/pagination';

export const auditCategorySchema = z.enum([
  'sign_in',
  'user',
  'location',
  'carrier',
  'company',
  'connection',
]);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const categoriesByAuditAction = {
  signed_in: 'sign_in',
  reauthenticated: 'sign_in',
  password_refused: 'sign_in',
  expired_password_refused: 'sign_in',
  code_refused: 'sign_in',
  deactivated_user_refused: 'sign_in',
  recovery_code_used: 'sign_in',
  user_created: 'user',
  user_updated: 'user',
  password_changed: 'user',
  password_reset: 'user',
  authenticator_added: 'user',
  authenticator_removed: 'user',
  recovery_codes_replaced: 'user',
  sessions_ended: 'user',
  queued_command_sent: 'user',
  location_created: 'location',
  location_updated: 'location',
  carrier_created: 'carrier',
  carrier_updated: 'carrier',
  company_updated: 'company',
  all_sessions_ended: 'company',
  connection_created: 'connection',
  connection_updated: 'connection',
  connection_access_replaced: 'connection',
} as const satisfies Record<string, AuditCategory>;
export type AuditAction = keyof typeof categoriesByAuditAction;

const auditChangeSchema = z.object({ field: z.string(), before: z.unknown(), after: z.unknown() });
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  sequence: z.int(),
  createdAt: z.string(),
  category: auditCategorySchema,
  /** An `AuditAction`. It is a plain string because a newer server can add actions. */
  action: z.string(),
  /** Null for the command line and for a sign-in attempt. */
  actorName: z.string().nullable(),
  subjectName: z.string(),
  changes: z.array(auditChangeSchema),
  clientAddress: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditListQuerySchema = listQuerySchema.extend({ category: auditCategorySchema.optional() });
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;
