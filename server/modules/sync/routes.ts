import { hasPermission } from '@/domain/auth/permissions';
import { syncEndpoints } from '@/domain/sync/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { applyRejectedCommand } from '@/server/workflows/applyRejectedCommand';

import { listAppliedKeys } from './queries';

export const syncRoutes = [
  defineRoute(syncEndpoints.getAppliedCommands, async ({ db, actor }, { query }) => ({
    keys: await listAppliedKeys(db, actor.id, query.keys, hasPermission(actor.role, 'commands.apply')),
  })),
  defineCommand(syncEndpoints.applyRejectedCommand, (tx, { params }) => applyRejectedCommand(tx, params.id)),
];
