import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import { userSchema, type User, type UserListQuery } from '@/domain/users/schemas';
import { matchFilter, matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';

import { users } from './tables';

/** The columns that may leave the server. */
export const userColumns = pick(getTableColumns(users), userSchema.keyof().options);

export async function getUser(db: Database, id: string): Promise<User> {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, id));
  return requireRecord(user, 'user', id);
}

export function listUsers(db: Database, query: UserListQuery): Promise<Page<User>> {
  return selectPage(query, { columns: { name: users.name, id: users.id }, direction: 'asc' }, (page) =>
    db
      .select(userColumns)
      .from(users)
      .where(
        and(
          page.cursorCondition,
          matchFilter(users.role, query.role),
          matchFilter(users.active, query.active),
          matchSearchTerm(normalizeText(sql`${users.name} || ' ' || ${users.username}`), query.search),
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
