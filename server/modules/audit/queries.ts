import { and, getTableColumns } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { auditEntrySchema, type AuditEntry, type AuditListQuery } from '@/domain/audit/schemas';
import { matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';

import { auditEntries } from './tables';

export function listAuditEntries(db: Database, query: AuditListQuery): Promise<Page<AuditEntry>> {
  return selectPage(query, { columns: { sequence: auditEntries.sequence }, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      idColumn: auditEntries.sequence,
      filterCondition: and(page.cursorCondition, matchFilter(auditEntries.category, query.category)),
      ...matchIndexedText(auditEntries.searchText, query.search),
      selectRows: (condition) =>
        db
          .select(pick(getTableColumns(auditEntries), auditEntrySchema.keyof().options))
          .from(auditEntries)
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    }),
  );
}
