import type { Query, QueryMeta } from '@tanstack/react-query';
import { z } from 'zod';

import type { ChangeEvent, EntityType } from '@/domain/api/changeEvents';
import type { Endpoint } from '@/domain/api/endpoint';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { entityTypes?: readonly EntityType[]; locationId?: string };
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

/** Describes which change events make the reply to `request` stale. */
export function getQueryMeta({ entityTypes, isLocationScoped }: Endpoint, request: unknown): QueryMeta {
  if (!isLocationScoped) return { entityTypes };
  const scopedRequest = request as { query?: { locationId?: string } } | null;
  return { entityTypes, locationId: scopedRequest?.query?.locationId };
}

export function isQueryAffected(query: Pick<Query, 'meta'>, entityTypes: ReadonlySet<EntityType>): boolean {
  return query.meta?.entityTypes?.some((entityType) => entityTypes.has(entityType)) ?? false;
}

export type EntityChange = Pick<ChangeEvent, 'entityType'> & Partial<ChangeEvent>;

export function isAffectedByChange({ meta }: Pick<Query, 'meta'>, change: EntityChange): boolean {
  if (!meta?.entityTypes?.includes(change.entityType)) return false;
  return !change.locationId || !meta.locationId || change.locationId === meta.locationId;
}
