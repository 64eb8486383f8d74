import { z } from 'zod';

import { defineEndpoints } from './endpoint';

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Check that the server and its database answer',
    permission: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI document',
    permission: 'public',
    response: z.looseObject({ openapi: z.string() }),
  },
});
