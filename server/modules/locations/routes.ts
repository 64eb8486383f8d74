import { locationEndpoints } from '@/domain/locations/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';

import { listLocations } from './queries';
import { createLocation, updateLocation } from './service';

export const locationRoutes = [
  defineRoute(locationEndpoints.listLocations, ({ db }, { query }) => listLocations(db, query)),
  defineCommand(locationEndpoints.createLocation, (tx, { body }) => createLocation(tx, body)),
  defineCommand(locationEndpoints.updateLocation, (tx, { params, body }) =>
    updateLocation(tx, params.id, body),
  ),
];
