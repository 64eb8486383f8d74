import { and, eq } from 'drizzle-orm';

import type { ListQuery, Page } from '@/domain/api/pagination';
import type { Todo } from '@/domain/todos/schemas';
import { matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';

import { todos } from './tables';

export function listTodos(db: Database, userId: string, query: ListQuery): Promise<Page<Todo>> {
  const columns = { createdAt: todos.createdAt, id: todos.id };
  return selectPage(query, { columns, direction: 'desc' }, (page) =>
    db
      .select()
      .from(todos)
      .where(
        and(
          page.cursorCondition,
          eq(todos.userId, userId),
          matchSearchTerm(normalizeText(todos.text), query.search),
        ),
      )
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
