import { connectionEndpoints } from '@/domain/imports/connectionEndpoints';
import { importEndpoints } from '@/domain/imports/endpoints';
import { defineCommand } from '@/server/http/command';
import { defineRoute } from '@/server/http/route';
import { getOrder } from '@/server/modules/orders/queries';

import {
  getConnection,
  getConnectionRow,
  listConnections,
  listOrderSources,
  listSourceOrders,
} from './connectionQueries';
import { createConnection, updateConnection } from './connections';
import { matchFetchableConnections } from './importRuns';
import { listSkuMappings } from './mappingQueries';
import { deleteSkuMapping, saveSkuMappings } from './mappings';
import { getOrderReview, settleOrderReview } from './review';
import { importOrderFile, importOrderFileByFormat, previewWriteBack, syncConnections } from './service';
import { importShopProducts } from './shopProducts';
import { testConnection, throwSourceProblem } from './sources';
import { connections } from './tables';
import { getUnmappedItems } from './unmappedItemQueries';

export const importRoutes = [
  defineRoute(importEndpoints.importOrders, async (context) =>
    syncConnections(context, await context.db.select().from(connections).where(matchFetchableConnections())),
  ),
  defineRoute(importEndpoints.importOrderFile, async (context, { params, file, body }) =>
    importOrderFile(context, await getConnectionRow(context.db, params.id), file.bytes, body),
  ),
  defineRoute(importEndpoints.importOrderFileByFormat, (context, { file, body }) =>
    importOrderFileByFormat(context, file.bytes, body),
  ),
  defineRoute(importEndpoints.listOrderSources, ({ db }, { query }) => listOrderSources(db, query)),
  defineRoute(importEndpoints.getUnmappedItems, ({ db }, { query }) => getUnmappedItems(db, query)),
  defineRoute(importEndpoints.listSkuMappings, ({ db }, { query }) => listSkuMappings(db, query)),
  defineCommand(importEndpoints.saveSkuMappings, (tx, { body }) => saveSkuMappings(tx, body.mappings)),
  defineCommand(importEndpoints.deleteSkuMapping, (tx, { params }) => deleteSkuMapping(tx, params.id)),
  defineRoute(importEndpoints.getOrderReview, ({ db }, { params }) => getOrderReview(db, params.id)),
  defineCommand(importEndpoints.settleOrderReview, async (tx, { params: { id }, body }) => {
    await settleOrderReview(tx, id, body);
    return getOrder(tx.db, id);
  }),

  defineRoute(connectionEndpoints.listConnections, ({ db }, { query }) => listConnections(db, query)),
  defineRoute(connectionEndpoints.getConnection, ({ db }, { params }) => getConnection(db, params.id)),
  defineCommand(connectionEndpoints.createConnection, async (tx, { body }, { SECRET_KEY }) =>
    getConnection(tx.db, await createConnection(tx, SECRET_KEY, body)),
  ),
  defineCommand(
    connectionEndpoints.updateConnection,
    async (tx, { params: { id }, body }, { SECRET_KEY }) => {
      await updateConnection(tx, SECRET_KEY, id, body);
      return getConnection(tx.db, id);
    },
  ),
  defineRoute(connectionEndpoints.testConnection, (context, { body }) =>
    testConnection(context, body).catch(throwSourceProblem),
  ),
  defineRoute(connectionEndpoints.importConnectionOrders, async (context, { params: { id } }) => {
    await syncConnections(context, [await getConnectionRow(context.db, id)]);
    return getConnection(context.db, id);
  }),
  defineRoute(connectionEndpoints.listSourceOrders, ({ db }, { params, query }) =>
    listSourceOrders(db, params.id, query),
  ),
  defineRoute(connectionEndpoints.importShopProducts, async (context, { params }) =>
    importShopProducts(context, await getConnectionRow(context.db, params.id)).catch(throwSourceProblem),
  ),
  defineRoute(connectionEndpoints.previewWriteBack, async (context, { params }) =>
    previewWriteBack(context, await getConnectionRow(context.db, params.id)).catch(throwSourceProblem),
  ),
];
