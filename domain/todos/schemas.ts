import { z } from 'zod';

import { commandSchema, createRequiredTextSchema, idSchema } from '@/domain/common/schemas';

const MAX_TODO_LENGTH = 140;

export const todoSchema = z.object({
  id: z.string(),
  userId: z.string(),
  text: z.string(),
  done: z.boolean(),
  createdAt: z.string(),
});
export type Todo = z.infer<typeof todoSchema>;

export const createTodoSchema = commandSchema.extend({
  /** Set by a device that may tick or delete the to-do before the server has it. */
  id: idSchema.optional(),
  text: createRequiredTextSchema(MAX_TODO_LENGTH),
});
export type CreateTodo = z.infer<typeof createTodoSchema>;

export const updateTodoSchema = commandSchema.extend({ done: z.boolean() });
