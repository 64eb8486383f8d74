import { z } from 'zod';

import type { Query, RestApi } from './restApi';

/** The API's maximum, for pages and for batch updates. */
export const PAGE_SIZE = 100;
/** Bounds the requests to a shop that ignores `offset`. */
const MAX_STALLED_PAGE_COUNT = 20;

const pageSchema = z.array(z.looseObject({ id: z.int() }));
export type Resource = z.infer<typeof pageSchema>[number];

interface Page {
  resources: Resource[];
  /** The `Date` header of the reply. */
  replyDate: string | undefined;
}

/**
 * Yields each resource of a collection once, by ascending id, and at least one page.
 *
 * The API has no keyset paging, and a resource that leaves the collection shifts the later ones onto
 * pages that were already read. Each request therefore overlaps the previous page by one resource, and
 * moves back when that overlap is missing.
 */
export async function* listPages(api: RestApi, path: string, filter: Query = {}): AsyncGenerator<Page> {
  let offset = 0;
  let lastId = 0;
  for (let stalledPageCount = 0; stalledPageCount < MAX_STALLED_PAGE_COUNT; stalledPageCount += 1) {
    const query = { ...filter, orderby: 'id', order: 'asc', per_page: PAGE_SIZE, offset };
    const { data, headers } = await api.sendRequest({ path, query }, pageSchema);

    const hasOverlap = offset === 0 || (data[0] !== undefined && data[0].id <= lastId);
    if (!hasOverlap) {
      offset = Math.max(offset - PAGE_SIZE, 0);
      continue;
    }

    const resources = data.filter(({ id }) => id > lastId);
    if (resources.length > 0) stalledPageCount = 0;
    lastId = resources.at(-1)?.id ?? lastId;
    yield { resources, replyDate: headers.date };

    const totalCount = Number(headers['x-wp-total'] ?? (data.length < PAGE_SIZE ? 0 : Infinity));
    if (data.length <= 1 || offset + data.length >= totalCount) return;
    offset += data.length - 1;
  }
  throw api.createReplyError();
}

export async function listResources(api: RestApi, path: string, filter?: Query): Promise<Resource[]> {
  const resources: Resource[] = [];
  for await (const page of listPages(api, path, filter)) resources.push(...page.resources);
  return resources;
}
