import { z } from 'zod';

import { defineEndpoints } from '@/domain/api/endpoint';

import { scanMatchSchema, scanQuerySchema } from './schemas';

export const scanEndpoints = defineEndpoints({
  lookUpScan: {
    method: 'GET',
    path: '/scans/lookup',
    summary: "Find the records that a scanned code identifies and that the caller's role may open",
    permission: 'account.use',
    query: scanQuerySchema,
    response: z.object({ matches: z.array(scanMatchSchema) }),
  },
});
