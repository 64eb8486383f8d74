import { incidentEndpoints } from '@/domain/incidents/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { listIncidents } from './queries';
import { closeIncident } from './service';

export const incidentRoutes = [
  defineRoute(incidentEndpoints.listIncidents, ({ db, actor }, { query }) => listIncidents(db, actor, query)),
  defineCommand(incidentEndpoints.closeIncident, (tx, { params, body }) =>
    closeIncident(tx, params.id, body.note),
  ),
];
