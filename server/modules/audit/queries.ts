import { and, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { auditEntrySchema, type AuditEntry, type AuditListQuery } from '@/domain/audit/schemas';
import { matchFilter, matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';

import { auditEntries } from './tables';

export function listAuditEntries(db: Database, query: AuditListQuery): Promise<Page<AuditEntry>> {
  return selectPage(query, { columns: { sequence: auditEntries.sequence }, direction: 'desc' }, (page) =>
    db
      .select(pick(getTableColumns(auditEntries), auditEntrySchema.keyof().options))
      .from(auditEntries)
      .where(
        and(
          page.cursorCondition,
          matchFilter(auditEntries.category, query.category),
          matchSearchTerm(auditEntries.searchText, query.search),
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
