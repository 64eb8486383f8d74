import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema, listQuerySchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import { createTodoSchema, todoSchema, updateTodoSchema } from './schemas';

export const todoEndpoints = defineEndpoints({
  listTodos: {
    method: 'GET',
    path: '/todos',
    summary: "List the user's to-dos, newest first",
    permission: 'account.use',
    query: listQuerySchema,
    response: createPageSchema(todoSchema),
    entityTypes: ['todo'],
  },
  createTodo: {
    method: 'POST',
    path: '/todos',
    summary: 'Add a to-do',
    permission: 'account.use',
    body: createTodoSchema,
    response: todoSchema,
  },
  updateTodo: {
    method: 'PATCH',
    path: '/todos/{id}',
    summary: "Tick or untick one of the user's to-dos",
    permission: 'account.use',
    params: idParamsSchema,
    body: updateTodoSchema,
    response: todoSchema,
  },
  deleteTodo: {
    method: 'DELETE',
    path: '/todos/{id}',
    summary: "Delete one of the user's to-dos",
    permission: 'account.use',
    params: idParamsSchema,
    response: todoSchema,
  },
});
