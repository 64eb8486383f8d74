import { and, isNull } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { EstimateSettings } from '@/domain/planning/estimates';
import { matchAny } from '@/server/db/conditions';
import type { Transaction } from '@/server/db/transaction';
import { lockRoutesAndOrders } from '@/server/modules/deliveries/locks';
import { refreshRoute } from '@/server/modules/deliveries/refresh';
import { routes } from '@/server/modules/deliveries/tables';
import { saveEstimateSettings } from '@/server/modules/positions/legs';

/** A started route keeps its planned times, against which traffic is measured. */
export async function setEstimateSettings(
  tx: Transaction,
  settings: EstimateSettings,
): Promise<EstimateSettings> {
  await saveEstimateSettings(tx.db, settings);
  tx.recordChange('company', 'company');
  const rows = await tx.db
    .select({ id: routes.id })
    .from(routes)
    .where(
      and(matchAny(routes.status, ['draft', 'active']), isNull(routes.startedAt), isNull(routes.discardedAt)),
    );
  const { routesById } = await lockRoutesAndOrders(
    tx,
    rows.map((row) => row.id),
    [],
  );
  for (const route of compact(Object.values(routesById))) await refreshRoute(tx, route);
  return settings;
}
