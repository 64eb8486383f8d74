import { and, eq, sum } from 'drizzle-orm';

import { getSellableQty, type StockChange } from '@/domain/imports/shopSync';
import { getSourceItemKey } from '@/domain/imports/skuMapping';
import type { ImportProblem } from '@/domain/imports/summary';
import { getAvailableQty } from '@/domain/inventory/stock';
import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { runTransaction } from '@/server/db/transaction';
import type { StockUpdate } from '@/server/integrations/woocommerce/writeBack';
import { stockLevels } from '@/server/modules/inventory/tables';
import { orderLines, orders } from '@/server/modules/orders/tables';

import { getConnectionRow } from './connectionQueries';
import { fetchOrders } from './importRuns';
import { setImportIncident } from './incidents';
import { matchProducts } from './productMatching';
import { createShopItem, type ShopItem } from './shopProducts';
import { convertToImportProblem, createShopClient } from './sources';
import type { ConnectionRow } from './tables';

export async function fetchShopItems(context: ServerContext, connection: ConnectionRow): Promise<ShopItem[]> {
  const items: ShopItem[] = [];
  for await (const { products } of createShopClient(context, connection).listProducts()) {
    items.push(...products.map((product) => createShopItem(connection, product)));
  }
  return items;
}

/** An item is left unchanged when it has no product, or when the connection's location never stocked that product. */
export async function getStockChanges(
  db: Database,
  { id, fulfillmentLocationId: locationId }: ConnectionRow,
  items: readonly ShopItem[],
): Promise<(StockChange & StockUpdate)[]> {
  const titleItems = items.filter((item) => item.sku === null).map((item) => ({ ...item, sourceSku: null }));
  const matches = await matchProducts(db, id, [...items, ...titleItems]);
  const newDemand = db
    .select({ productId: orderLines.productId, qty: sum(orderLines.qty).as('new_order_qty') })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .where(and(eq(orders.status, 'new'), eq(orders.fulfillmentLocationId, locationId)))
    .groupBy(orderLines.productId)
    .as('new_demand');
  // One statement, so that an order that is being confirmed counts exactly once.
  const levels = await db
    .select({
      productId: stockLevels.productId,
      onHand: stockLevels.onHand,
      reserved: stockLevels.reserved,
      newOrderQty: newDemand.qty,
    })
    .from(stockLevels)
    .leftJoin(newDemand, eq(newDemand.productId, stockLevels.productId))
    .where(
      and(
        eq(stockLevels.locationId, locationId),
        matchAny(
          stockLevels.productId,
          [...matches.values()].map((match) => match.productId),
        ),
      ),
    );
  const levelsByProductId = new Map(levels.map((level) => [level.productId, level]));

  return items.flatMap((item) => {
    const match =
      matches.get(getSourceItemKey({ ...item, sourceSku: item.sku })) ?? matches.get(getSourceItemKey(item));
    const level = match && levelsByProductId.get(match.productId);
    if (!level) return [];
    const qty = getSellableQty(getAvailableQty(level), Number(level.newOrderQty), match.quantityMultiplier);
    const { productId, variationId, sourceSku: sku, name, stockQty: shopQty } = item;
    return qty === shopQty ? [] : { productId, variationId, sku, name, shopQty, qty };
  });
}

/** Returns the problem of the items that the shop refused. */
async function sendStock(context: ServerContext, connection: ConnectionRow): Promise<ImportProblem | null> {
  const items = await fetchShopItems(context, connection);
  if ((await getStockChanges(context.db, connection, items)).length === 0) return null;

  // The shop has already deducted the orders that arrived since the last fetch; sending stock would undo that.
  const { errors } = await fetchOrders({ ...context, actor: null }, [connection]);
  const fetchError = errors.find((error) => error.code !== 'unusable_order');
  if (fetchError) return fetchError;

  const { failures } = await createShopClient(context, connection).updateStock(
    await getStockChanges(context.db, connection, items),
  );
  if (failures.length === 0) return null;
  const itemIds = failures
    .slice(0, 10)
    .map((failure) => failure.variationId ?? failure.productId)
    .join(', ');
  return {
    code: 'connection_failed',
    detail: `shop refused stock_quantity of items ${itemIds}`,
    data: { code: 'stock_refused', value: itemIds },
  };
}

/** Throws after a failed request, so that the job is retried. */
export async function writeBackStock(context: ServerContext, connectionId: string): Promise<void> {
  const connection = await getConnectionRow(context.db, connectionId);
  if (!connection.isWriteBackEnabled || connection.isPaused) return;

  function reportProblem(problem: ImportProblem | null): Promise<void> {
    return runTransaction(context, { actor: null }, (tx) =>
      setImportIncident(tx, connection, 'stock_write_back', problem),
    );
  }

  try {
    await reportProblem(await sendStock(context, connection));
  } catch (error) {
    await reportProblem(convertToImportProblem(context, error));
    throw error;
  }
}
