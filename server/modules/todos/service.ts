import { and, eq, type SQL } from 'drizzle-orm';

import type { CreateTodo, Todo } from '@/domain/todos/schemas';
import { getOnlyRow } from '@/server/db/statements';
import type { UserTransaction } from '@/server/db/transaction';
import { requireRecord } from '@/server/http/problems';

import { todos } from './tables';

function matchOwnTodo(tx: UserTransaction, id: string): SQL | undefined {
  return and(eq(todos.id, id), eq(todos.userId, tx.actor.id));
}

export async function createTodo(tx: UserTransaction, { id, text }: CreateTodo): Promise<Todo> {
  const rows = await tx.db
    .insert(todos)
    .values({ id, text, userId: tx.actor.id, createdAt: tx.occurredAt })
    .returning();
  tx.recordChange('todo', tx.actor.id);
  return getOnlyRow(rows);
}

export async function updateTodo(tx: UserTransaction, id: string, done: boolean): Promise<Todo> {
  const [todo] = await tx.db.update(todos).set({ done }).where(matchOwnTodo(tx, id)).returning();
  tx.recordChange('todo', tx.actor.id);
  return requireRecord(todo, 'todo', id);
}

export async function deleteTodo(tx: UserTransaction, id: string): Promise<Todo> {
  const [todo] = await tx.db.delete(todos).where(matchOwnTodo(tx, id)).returning();
  tx.recordChange('todo', tx.actor.id);
  return requireRecord(todo, 'todo', id);
}
