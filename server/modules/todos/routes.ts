import { todoEndpoints } from '@/domain/todos/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { listTodos } from './queries';
import { createTodo, deleteTodo, updateTodo } from './service';

export const todoRoutes = [
  defineRoute(todoEndpoints.listTodos, ({ db, actor }, { query }) => listTodos(db, actor.id, query)),
  defineCommand(todoEndpoints.createTodo, (tx, { body }) => createTodo(tx, body)),
  defineCommand(todoEndpoints.updateTodo, (tx, { params, body }) => updateTodo(tx, params.id, body.done)),
  defineCommand(todoEndpoints.deleteTodo, (tx, { params }) => deleteTodo(tx, params.id)),
];
