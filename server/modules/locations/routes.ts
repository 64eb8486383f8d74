import { locationEndpoints } from '@/domain/locations/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { enqueueWeatherRefresh } from '@/server/modules/dashboard/jobs';

import { listLocations } from './queries';
import { createLocation, updateLocation } from './service';

export const locationRoutes = [
  defineRoute(locationEndpoints.listLocations, ({ db }, { query }) => listLocations(db, query)),
  defineCommand(locationEndpoints.createLocation, async (tx, { body }) => {
    enqueueWeatherRefresh(tx);
    return createLocation(tx, body);
  }),
  defineCommand(locationEndpoints.updateLocation, async (tx, { params, body }) => {
    enqueueWeatherRefresh(tx);
    return updateLocation(tx, params.id, body);
  }),
];
