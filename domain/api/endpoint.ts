import { mapValues } from 'es-toolkit';
import type { z } from 'zod';

import type { Permission } from '@/domain/auth/permissions';

import type { EntityType } from './changeEvents';

/** A reply whose body is a file instead of JSON. */
export interface FileResponse {
  contentType: string;
}

/**
 * The single definition of an API route. The server derives routing, validation, authorization and
 * OpenAPI from it; the app derives its typed client and validates replies with it.
 */
export interface EndpointDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with parameters in braces: `/orders/{id}`. */
  path: string;
  summary: string;
  permission: Permission | 'public';
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `upload`, the multipart text fields. */
  body?: z.ZodType;
  /** Makes the request multipart, with the upload in its `file` field. */
  upload?: { maxBytes: number };
  response: z.ZodType | FileResponse;
  /** For a read: the entity types whose change events make the reply stale. */
  entityTypes?: readonly EntityType[];
  /** For a read: no change event of a location other than the query's `locationId` makes the reply stale. */
  isLocationScoped?: boolean;
  /** The request contains a secret, so its stored idempotency hash is an HMAC under `SECRET_KEY`. */
  hasSecret?: boolean;
  /** Only a few such requests of one user run at a time. Implied for an upload or a generated file. */
  isExpensive?: boolean;
}

export type Endpoint = EndpointDefinition & { name: string };

type RequestPart = 'params' | 'query' | 'body';
type DeclaredPart<E> = Extract<keyof E, RequestPart>;

/** What a caller passes: the declared parts of the request, before validation. */
export type EndpointRequest<E extends Endpoint> = { -readonly [Part in DeclaredPart<E>]: z.input<E[Part]> };

/** What a handler receives: the declared parts of the request, after validation. */
export type EndpointInput<E extends Endpoint> = { [Part in DeclaredPart<E>]: z.output<E[Part]> };

export type EndpointReply<E extends Endpoint> = z.output<E['response']>;

/** Names each endpoint after its key. The name is the OpenAPI `operationId`, unique across features. */
export function defineEndpoints<const Definitions extends Record<string, EndpointDefinition>>(
  definitions: Definitions,
): { [Name in keyof Definitions]: Definitions[Name] & { name: Name } };
export function defineEndpoints(definitions: Record<string, EndpointDefinition>): Record<string, Endpoint> {
  return mapValues(definitions, (definition, name) => ({ ...definition, name }));
}

/** Returns the path and query string of a request. Empty query values are omitted. */
export function buildEndpointUrl(endpoint: Endpoint, request: { params?: object; query?: object }): string {
  const params = new Map(Object.entries(request.params ?? {}));
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(params.get(name))),
  );
  const queryEntries = Object.entries(request.query ?? {})
    .map(([name, value]): [string, string] => [name, String(value ?? '')])
    .filter(([, value]) => value !== '');
  return queryEntries.length > 0 ? `${path}?${new URLSearchParams(queryEntries).toString()}` : path;
}
