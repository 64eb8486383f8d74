import { isEqual } from 'es-toolkit';

import { categoriesByAuditAction, type AuditAction, type AuditChange } from '@/domain/audit/schemas';
import type { Transaction } from '@/server/db/transaction';

import { auditEntries } from './tables';

/** The part of a transaction that a command-line program can also supply. */
export type AuditedTransaction = Pick<Transaction, 'db' | 'actor' | 'recordChange'>;

interface AuditSubject {
  id?: string;
  name: string | null;
}

export async function recordAuditEntry(
  { db, actor }: Pick<Transaction, 'db' | 'actor'>,
  action: AuditAction,
  subject: AuditSubject,
  { changes = [], clientAddress }: { changes?: AuditChange[]; clientAddress?: string } = {},
): Promise<void> {
  await db.insert(auditEntries).values({
    category: categoriesByAuditAction[action],
    action,
    actorId: actor?.id,
    actorName: actor?.name,
    subjectId: subject.id,
    subjectName: subject.name ?? '',
    changes,
    clientAddress,
  });
}

/** Records those of `fields` that differ. `before` is omitted for a new record; a no-op edit is skipped. */
export async function recordFieldChanges<Row extends AuditSubject>(
  tx: Pick<Transaction, 'db' | 'actor'>,
  action: AuditAction,
  { before, after, fields }: { before?: Row; after: Row; fields: readonly (keyof Row & string)[] },
): Promise<void> {
  const changes = fields
    .map((field) => ({ field, before: before?.[field] ?? null, after: after[field] ?? null }))
    .filter((change) => !isEqual(change.before, change.after));
  if (!before || changes.length > 0) await recordAuditEntry(tx, action, after, { changes });
}
