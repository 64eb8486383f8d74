import { and, eq, isNull, sql } from 'drizzle-orm';

import type { RejectedCommand } from '@/domain/incidents/schemas';
import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { incidents } from './tables';

export interface OpenCommand {
  incidentId: string;
  command: RejectedCommand;
  author: User;
}

/** The commands of the open incidents about one record, in the order of their occurrence. */
export function listOpenCommands(db: Database, subjectId: string): Promise<OpenCommand[]> {
  return db
    .select({ incidentId: incidents.id, command: sql<RejectedCommand>`content`, author: userColumns })
    .from(incidents)
    .innerJoin(users, sql`${users.id} = (content->>'userId')::uuid`)
    .where(
      and(
        eq(incidents.type, 'rejected_command'),
        isNull(incidents.closedAt),
        sql`content #>> '{subject,id}' = ${subjectId}`,
      ),
    )
    .orderBy(sql`content->>'occurredAt'`, incidents.id);
}
