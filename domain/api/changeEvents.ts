import { z } from 'zod';

export const entityTypeSchema = z.enum([
  'carrier',
  'company',
  'connection',
  'customer',
  'incident',
  // Accompanies an `order` event when that order is, or was until then, labelled.
  'labelled_order',
  'location',
  'notification',
  'order',
  'pick_list',
  'product',
  'purchase_order',
  'return',
  'route',
  'stocktake',
  'todo',
  'transfer',
  'user',
  'weather',
]);
export type EntityType = z.infer<typeof entityTypeSchema>;

/**
 * Identifies a changed record, and carries none of its data. `id` is null for a bulk change. It is the
 * owner's for a to-do, and the location's for weather.
 */
export const changeEventSchema = z.object({
  entityType: entityTypeSchema,
  id: z.string().nullable(),
  /** Set when the change affects no other location's records or stock. */
  locationId: z.string().optional(),
});
export type ChangeEvent = z.infer<typeof changeEventSchema>;
