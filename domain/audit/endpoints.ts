import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';

import { auditEntrySchema, auditListQuerySchema } from './schemas';

export const auditEndpoints = defineEndpoints({
  listAuditEntries: {
    method: 'GET',
    path: '/audit-log',
    summary: 'List administrative changes and sign-ins, newest first',
    permission: 'company.manage',
    query: auditListQuerySchema,
    response: createPageSchema(auditEntrySchema),
    entityTypes: ['user', 'location', 'carrier', 'company', 'connection'],
  },
});
