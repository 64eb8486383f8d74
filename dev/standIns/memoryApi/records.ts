import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

import type { Page } from '@/domain/api/pagination';
import { requireRecord } from '@/server/http/problems';

/** Builds a valid record with a new id. An omitted field takes the first empty value that its schema accepts. */
export function createRecord<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  fields: Partial<z.output<Schema>>,
): z.output<Schema> {
  const defaults = mapValues(schema.shape, (fieldSchema, name) =>
    [null, false, 0, [], name.endsWith('At') ? new Date().toISOString() : ''].find(
      (value) => fieldSchema.safeParse(value).success,
    ),
  );
  return schema.parse({ ...defaults, id: randomUUID(), ...fields });
}

export function getRecord<Item extends { id: string }>(items: readonly Item[], id: string | null): Item {
  return requireRecord(
    items.find((item) => item.id === id),
    'record',
    String(id),
  );
}

export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
