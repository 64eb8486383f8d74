import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';
import { createListParamSchema } from '@/domain/api/pagination';
import { idSchema } from '@/domain/common/schemas';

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
});
