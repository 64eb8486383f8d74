import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Incident, IncidentContent, IncidentType } from '@/domain/incidents/schemas';
import { defineQueuedWrite } from '@/server/db/queuedStatements';
import { createArrayPlaceholder, getOnlyRow } from '@/server/db/statements';
import type { Transaction, UserTransaction } from '@/server/db/transaction';

import { getIncident, matchReadableIncidents } from './queries';
import { incidents } from './tables';

export function getCommandIncidentKey(userId: string, idempotencyKey: string): string {
  return `${userId}:${idempotencyKey}`;
}

/** Opens an incident, or replaces the content of the open one that has the same type and `key`. */
export async function openIncident(tx: Transaction, key: string, content: IncidentContent): Promise<void> {
  const rows = await tx.db
    .insert(incidents)
    .values({ type: content.type, key, content })
    .onConflictDoUpdate({
      target: [incidents.type, incidents.key],
      targetWhere: isNull(incidents.closedAt),
      set: { content },
    })
    .returning({ id: incidents.id });
  tx.recordChange('incident', getOnlyRow(rows).id);
}

const closeOpenIncidents = defineQueuedWrite<{ id: string }>(
  [incidents],
  sql`
    update incidents set closed_at = now(), closed_by = ${sql.placeholder('closedBy')}
    where type = ${sql.placeholder('type')} and key = any(${createArrayPlaceholder('keys', 'text')})
      and closed_at is null
    returning id`,
);

/** Closes the open incidents whose cause the current transaction removes. */
export function resolveIncidents(tx: Transaction, type: IncidentType, keys: readonly string[]): void {
  if (keys.length === 0) return;
  closeOpenIncidents(tx, { type, keys, closedBy: tx.actor?.id }, (closedIncidents) => {
    for (const { id } of closedIncidents) tx.recordChange('incident', id);
  });
}

/** An incident that closed in the meantime keeps its closing time and user, and gains `note`. */
export async function closeIncident(tx: UserTransaction, id: string, note: string): Promise<Incident> {
  await tx.db
    .update(incidents)
    .set({
      closedAt: sql`coalesce(closed_at, now())`,
      closedBy: sql`coalesce(closed_by, ${tx.actor.id})`,
      closingNote: sql`concat_ws(chr(10), closing_note, ${note}::text)`,
    })
    .where(and(eq(incidents.id, id), matchReadableIncidents(tx.actor)));
  tx.recordChange('incident', id);
  return getIncident(tx.db, tx.actor, id);
}
