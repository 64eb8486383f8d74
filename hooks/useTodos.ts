import type { UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import { todoApi } from '@/apis/todos';
import type { Todo } from '@/domain/todos/schemas';
import { createId } from '@/lib/createId';
import { todoCommands } from '@/store/commands/todos';

import { useAllItemsQuery } from './useApiQuery';
import { useOutboxCommand, usePendingCommands } from './useOutbox';

export type DisplayedTodo = Pick<Todo, 'id' | 'text' | 'done'> & { isQueued: boolean };

interface TodoActions {
  /** Resolves to false if nothing was stored. */
  addTodo: (text: string) => Promise<boolean>;
  toggleTodo: (todo: DisplayedTodo) => void;
  deleteTodo: (todo: DisplayedTodo) => Promise<boolean>;
}

export function useTodoQuery(): UseQueryResult<Todo[]> {
  return useAllItemsQuery(todoApi.listTodos, { query: {} });
}

/** Applies the queued to-do commands to `savedTodos`. */
export function useDisplayedTodos(savedTodos: readonly Todo[] = []): DisplayedTodo[] {
  const creations = usePendingCommands(todoCommands.createTodo);
  const updates = usePendingCommands(todoCommands.updateTodo);
  const deletions = usePendingCommands(todoCommands.deleteTodo);

  const createdTodos = creations
    .map(({ id, request: { body } }) => ({ id: body.id ?? id, text: body.text, done: false }))
    .reverse();
  const doneById = new Map(updates.map(({ request }) => [request.params.id, request.body.done]));
  return uniqBy([...createdTodos, ...savedTodos], (todo) => todo.id)
    .filter(({ id }) => !deletions.some(({ request }) => request.params.id === id))
    .map((todo) => ({
      ...todo,
      done: doneById.get(todo.id) ?? todo.done,
      isQueued: doneById.has(todo.id) || createdTodos.includes(todo),
    }));
}

export function useTodoActions(): TodoActions {
  const enqueueCreation = useOutboxCommand(todoCommands.createTodo);
  const enqueueUpdate = useOutboxCommand(todoCommands.updateTodo);
  const enqueueDeletion = useOutboxCommand(todoCommands.deleteTodo);
  return {
    addTodo: async (text) =>
      (await enqueueCreation({ body: { id: createId(), text } }, { title: `Add to-do “${text}”` })) !== null,
    toggleTodo: ({ id, text, done }) =>
      void enqueueUpdate(
        { params: { id }, body: { done: !done } },
        { title: `${done ? 'Untick' : 'Tick'} to-do “${text}”` },
      ),
    deleteTodo: async ({ id, text }) =>
      (await enqueueDeletion({ params: { id } }, { title: `Delete to-do “${text}”` })) !== null,
  };
}
