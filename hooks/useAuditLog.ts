import { auditApi } from '@/apis/audit';
import type { AuditEntry, AuditListQuery } from '@/domain/audit/schemas';

import { type ListQueryResult, useListQuery } from './useApiQuery';

export function useAuditLog(query: Pick<AuditListQuery, 'search' | 'category'>): ListQueryResult<AuditEntry> {
  return useListQuery(auditApi.listAuditEntries, { query });
}
