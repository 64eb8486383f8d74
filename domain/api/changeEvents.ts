import { z } from 'zod';

export const entityTypeSchema = z.enum([
  'carrier',
  'company',
  'connection',
  'customer',
  'incident',
  'location',
  'notification',
  'order',
  'product',
  'purchase_order',
  'return',
  'route',
  'todo',
  'transfer',
  'user',
]);
export type EntityType = z.infer<typeof entityTypeSchema>;

/** Identifies a changed record. It carries no record data. */
export const changeEventSchema = z.object({ entityType: entityTypeSchema, id: z.string() });
export type ChangeEvent = z.infer<typeof changeEventSchema>;
