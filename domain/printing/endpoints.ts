import { defineEndpoints } from '@/domain/api/endpoint';

import { binLabelsSchema } from './schemas';

export const printingEndpoints = defineEndpoints({
  renderBinLabels: {
    method: 'POST',
    path: '/bins/labels',
    summary: 'Render one 2.25 × 1.25 in label per bin code, as PDF or ZPL',
    permission: 'inventory.read',
    body: binLabelsSchema,
    response: { contentType: 'application/pdf' },
  },
});
