import { orderBy } from 'es-toolkit';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';

export const MAX_OBJECT_COUNT = 100;

/** Aborts the request with a WordPress REST error. */
export function throwRestError(status: 400 | 401 | 404 | 413, code: string, message: string): never {
  throw new HTTPException(status, { res: Response.json({ code, message, data: { status } }, { status }) });
}

/** Replies with the requested page of `items`, sorted by id. */
export function sendPage<Item extends { id: number }>(
  context: Context,
  items: Item[],
  serializeItem: (item: Item) => object,
): Response {
  const { per_page = '10', page = '1', offset, order = 'desc' } = context.req.query();
  const pageSize = Number(per_page);
  if (!(pageSize >= 1 && pageSize <= MAX_OBJECT_COUNT))
    throwRestError(400, 'rest_invalid_param', `invalid per_page ${per_page}`);

  const startIndex = offset === undefined ? (Number(page) - 1) * pageSize : Number(offset);
  const sortedItems = orderBy(items, ['id'], [order === 'asc' ? 'asc' : 'desc']);
  return context.json(sortedItems.slice(startIndex, startIndex + pageSize).map(serializeItem), 200, {
    'X-WP-Total': String(items.length),
    'X-WP-TotalPages': String(Math.ceil(items.length / pageSize)),
  });
}
