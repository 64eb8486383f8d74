import { defineEndpoints } from '@/domain/api/endpoint';
import { createPageSchema } from '@/domain/api/pagination';
import { idParamsSchema } from '@/domain/common/schemas';

import { closeIncidentSchema, incidentListQuerySchema, incidentSchema } from './schemas';

export const incidentEndpoints = defineEndpoints({
  listIncidents: {
    method: 'GET',
    path: '/incidents',
    summary: "List the open or closed incidents that the user's role acts on, newest first",
    permission: 'incidents.manage',
    query: incidentListQuerySchema,
    response: createPageSchema(incidentSchema),
    entityTypes: ['incident'],
  },
  closeIncident: {
    method: 'POST',
    path: '/incidents/{id}/close',
    summary: 'Close an incident with a note',
    permission: 'incidents.manage',
    params: idParamsSchema,
    body: closeIncidentSchema,
    response: incidentSchema,
  },
});
