import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createListParamSchema } from '@/domain/api/pagination';
import { idParamsSchema, idSchema } from '@/domain/common/schemas';
import { incidentSchema } from '@/domain/incidents/schemas';

export const syncEndpoints = defineEndpoints({
  getAppliedCommands: {
    method: 'GET',
    path: '/commands/applied',
    summary: "Find which of the user's idempotency keys have taken effect",
    permission: 'account.use',
    query: z.object({ keys: createListParamSchema<string>(idSchema) }),
    response: z.object({ keys: z.array(z.string()) }),
    entityTypes: ['order', 'purchase_order', 'route'],
  },
  applyRejectedCommand: {
    method: 'POST',
    path: '/incidents/{id}/apply',
    summary: "Apply a rejected command, with the rest of its visit, under its author's idempotency key",
    permission: 'commands.apply',
    params: idParamsSchema,
    response: incidentSchema,
  },
});
