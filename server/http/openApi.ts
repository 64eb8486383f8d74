import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { once } from 'es-toolkit';
import { z } from 'zod';

import type { Endpoint } from '@/domain/api/endpoint';
import { problemSchema } from '@/domain/api/problems';
import { systemEndpoints } from '@/domain/api/systemEndpoints';
import { getRolesWithPermission } from '@/domain/auth/permissions';
import { version } from '@/server/package.json';

import { definePublicRoute, type Route } from './route';

const binarySchema = z.string().meta({ format: 'binary' });
const idempotencyHeaderSchema = z.object({ 'Idempotency-Key': z.string().optional() });

function describeRequestBody({ body, upload }: Endpoint): NonNullable<RouteConfig['request']>['body'] {
  if (!upload) return body && { required: true, content: { 'application/json': { schema: body } } };
  const schema = z.object({ file: binarySchema, ...(body instanceof z.ZodObject && body.shape) });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

function describeRoute({ endpoint, isCommand }: Route): RouteConfig {
  const { method, permission, response } = endpoint;
  const isPublic = permission === 'public';
  return {
    operationId: endpoint.name,
    method: method.toLowerCase() as Lowercase<typeof method>,
    path: endpoint.path,
    summary: endpoint.summary,
    description: isPublic ? 'Needs no session.' : `Roles: ${getRolesWithPermission(permission).join(', ')}.`,
    tags: endpoint.path.split('/').slice(1, 2),
    security: isPublic ? [] : [{ bearerAuth: [] }],
    request: {
      params: endpoint.params,
      query: endpoint.query,
      headers: isCommand ? idempotencyHeaderSchema : undefined,
      body: describeRequestBody(endpoint),
    },
    responses: {
      200: {
        description: 'Success',
        content:
          'contentType' in response
            ? { [response.contentType]: { schema: binarySchema } }
            : { 'application/json': { schema: response } },
      },
      default: { description: 'Problem', content: { 'application/problem+json': { schema: problemSchema } } },
    },
  };
}

/** Serves the OpenAPI document of `routes`, generated on first use. */
export function createOpenApiRoute(routes: readonly Route[]): Route {
  const getDocument = once(() => {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
    for (const route of routes) registry.registerPath(describeRoute(route));
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
      openapi: '3.1.0',
      info: { title: 'Loadbay API', version },
      servers: [{ url: '/api' }],
    });
  });
  return definePublicRoute(systemEndpoints.getOpenApiDocument, async ({ limits }, _, clientAddress) => {
    await limits.assertAnonymousRate(clientAddress);
    return { ...getDocument() };
  });
}
