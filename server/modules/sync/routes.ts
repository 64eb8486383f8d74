import { syncEndpoints } from '@/domain/sync/endpoints';
import { defineRoute } from '@/server/http/route';

import { listAppliedKeys } from './queries';

export const syncRoutes = [
  defineRoute(syncEndpoints.getAppliedCommands, async ({ db, actor }, { query }) => ({
    keys: await listAppliedKeys(db, actor.id, query.keys),
  })),
];
