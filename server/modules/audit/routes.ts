import { auditEndpoints } from '@/domain/audit/endpoints';
import { defineRoute } from '@/server/http/route';

import { listAuditEntries } from './queries';

export const auditRoutes = [
  defineRoute(auditEndpoints.listAuditEntries, ({ db }, { query }) => listAuditEntries(db, query)),
];
