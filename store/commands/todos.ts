import { todoApi } from '@/apis/todos';
import type { Todo } from '@/domain/todos/schemas';
import { defineOutboxCommand } from '@/lib/outbox/defineOutboxCommand';

import { apiCache } from '../queryCache';

function cacheTodo(todo: Todo): void {
  apiCache.updateListItems(todoApi.listTodos, (items) =>
    items.some(({ id }) => id === todo.id)
      ? items.map((item) => (item.id === todo.id ? todo : item))
      : [todo, ...items],
  );
}

export const todoCommands = {
  createTodo: defineOutboxCommand({
    endpoint: todoApi.createTodo,
    entityTypes: ['todo'],
    cacheReply: cacheTodo,
  }),
  updateTodo: defineOutboxCommand({
    endpoint: todoApi.updateTodo,
    entityTypes: ['todo'],
    cacheReply: cacheTodo,
  }),
  deleteTodo: defineOutboxCommand({
    endpoint: todoApi.deleteTodo,
    entityTypes: ['todo'],
    cacheReply: (todo) =>
      apiCache.updateListItems(todoApi.listTodos, (items) => items.filter(({ id }) => id !== todo.id)),
  }),
};
