import type { Problem } from '@/domain/api/problems';
import type { RejectedCommand } from '@/domain/incidents/schemas';
import { stocktakeEndpoints as endpoints } from '@/domain/stocktakes/endpoints';
import type { Database } from '@/server/db/pool';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { streamCsv } from '@/server/modules/csvExports/csvStream';

import { recordCounts } from './counts';
import { defineLineExport } from './lineExport';
import { getCountSheet, listLines } from './lineQueries';
import { postStocktake, reviewStocktake } from './posting';
import { getStocktake, listStocktakes } from './queries';
import { cancelStocktake, createStocktake, decideLine } from './service';

/** The counter resolves `unknown_codes` on the device. */
async function findRejectionSubject(
  db: Database,
  { params }: { params: { id: string } },
  problem: Problem,
): Promise<RejectedCommand['subject'] | null> {
  if (problem.code !== 'stocktake_closed') return null;
  const { id, number } = await getStocktake(db, params.id);
  return { entityType: 'stocktake', id, number };
}

export const stocktakeRoutes = [
  defineRoute(endpoints.listStocktakes, ({ db }, { query }) => listStocktakes(db, query)),
  defineRoute(endpoints.getStocktake, ({ db }, { params }) => getStocktake(db, params.id)),
  defineRoute(endpoints.listStocktakeLines, async ({ db }, { params, query }) =>
    listLines(db, (await getStocktake(db, params.id)).id, query),
  ),
  defineRoute(endpoints.getCountSheet, async ({ db }, { params }) =>
    getCountSheet(db, (await getStocktake(db, params.id)).id),
  ),
  defineRoute(endpoints.exportStocktakeLines, async ({ db }, { params, query }) =>
    streamCsv(db, defineLineExport(db, await getStocktake(db, params.id), query)),
  ),
  defineCommand(endpoints.createStocktake, (tx, { body }) => createStocktake(tx, body)),
  defineCommand(
    endpoints.addStocktakeCounts,
    (tx, { params, body }) => recordCounts(tx, { endpointName: 'addStocktakeCounts', params, body }),
    { findRejectionSubject },
  ),
  defineCommand(
    endpoints.correctStocktakeCount,
    (tx, { params, body }) => recordCounts(tx, { endpointName: 'correctStocktakeCount', params, body }),
    { findRejectionSubject },
  ),
  defineCommand(endpoints.decideStocktakeLine, (tx, { params, body }) =>
    decideLine(tx, params, body.decision),
  ),
  defineCommand(endpoints.reviewStocktake, (tx, { params }) => reviewStocktake(tx, params.id)),
  defineCommand(endpoints.postStocktake, (tx, { params, body }) => postStocktake(tx, params.id, body)),
  defineCommand(endpoints.cancelStocktake, (tx, { params }) => cancelStocktake(tx, params.id)),
];
