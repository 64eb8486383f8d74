import type { Query } from '@tanstack/react-query';
import { z } from 'zod';

import type { EntityType } from '@/domain/api/changeEvents';
import type { Endpoint } from '@/domain/api/endpoint';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { entityTypes?: readonly EntityType[] };
  }
}

/** The data is one `reply`, the loaded `pages` of an infinite list, or `allPages` of a list as one page. */
const queryKindSchema = z.enum(['reply', 'pages', 'allPages']);
export type QueryKind = z.infer<typeof queryKindSchema>;

export const queryKeySchema = z.tuple([z.string(), queryKindSchema, z.unknown()]);
export type ApiQueryKey = readonly [endpointName: string, kind: QueryKind, request?: unknown];

export function getQueryKey(endpoint: Endpoint, kind: QueryKind, request: unknown): ApiQueryKey {
  return [endpoint.name, kind, request];
}

export function isQueryAffected(query: Pick<Query, 'meta'>, entityTypes: ReadonlySet<EntityType>): boolean {
  return query.meta?.entityTypes?.some((entityType) => entityTypes.has(entityType)) ?? false;
}
