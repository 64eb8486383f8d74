import { and, eq, isNotNull, sum } from 'drizzle-orm';

import { getSellableQty, type StockChange } from '@/domain/imports/shopSync';
import { getSourceItemKey } from '@/domain/imports/skuMapping';
import type { ImportProblem } from '@/domain/imports/summary';
import { getAvailableQty } from '@/domain/inventory/stock';
import type { ServerContext } from '@/server/context';
import { matchAny } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { runTransaction } from '@/server/db/transaction';
import type { OnHoldLine } from '@/server/integrations/woocommerce/orders';
import type { StockUpdate } from '@/server/integrations/woocommerce/writeBack';
import { stockLevels } from '@/server/modules/inventory/tables';
import { orderLines, orders } from '@/server/modules/orders/tables';

import { getConnectionRow } from './connectionQueries';
import { fetchOrders } from './importRuns';
import { setImportIncident } from './incidents';
import { matchProducts, type ProductMatch } from './productMatching';
import { createShopItem, type ShopItem } from './shopProducts';
import { convertToImportProblem, createShopClient } from './sources';
import { sourceOrders, type ConnectionRow } from './tables';

interface ShopStock {
  items: ShopItem[];
  onHoldLines: OnHoldLine[];
}

export async function fetchShopStock(context: ServerContext, connection: ConnectionRow): Promise<ShopStock> {
  const client = createShopClient(context, connection);
  const items: ShopItem[] = [];
  for await (const { products } of client.listProducts()) {
    items.push(...products.map((product) => createShopItem(connection, product)));
  }
  return { items, onHoldLines: await client.listOnHoldLines() };
}

/** Returns each item's product, by the id of the variation or product in the shop. */
async function matchShopItems(
  db: Database,
  connectionId: string,
  items: readonly ShopItem[],
): Promise<Map<number, ProductMatch>> {
  const titleItems = items.filter((item) => item.sku === null).map((item) => ({ ...item, sourceSku: null }));
  const matches = await matchProducts(db, connectionId, [...items, ...titleItems]);
  return new Map(
    items.flatMap((item) => {
      const match =
        matches.get(getSourceItemKey({ ...item, sourceSku: item.sku })) ??
        matches.get(getSourceItemKey(item));
      return match ? [[item.variationId ?? item.productId, match]] : [];
    }),
  );
}

/** Sums the units by product id. An order that was imported before it went on hold is counted as that order. */
async function sumOnHoldUnits(
  db: Database,
  connectionId: string,
  onHoldLines: readonly OnHoldLine[],
  matches: ReadonlyMap<number, ProductMatch>,
): Promise<Map<string, number>> {
  const sourceIds = onHoldLines.map((line) => line.sourceId);
  const importedRows = await db
    .select({ sourceId: sourceOrders.sourceId })
    .from(sourceOrders)
    .where(
      and(
        eq(sourceOrders.connectionId, connectionId),
        matchAny(sourceOrders.sourceId, sourceIds),
        isNotNull(sourceOrders.orderId),
      ),
    );
  const importedIds = new Set(importedRows.map((row) => row.sourceId));
  const qtyByProductId = new Map<string, number>();
  for (const { sourceId, itemId, qty } of onHoldLines) {
    const match = matches.get(itemId);
    if (!match || importedIds.has(sourceId)) continue;
    const { productId, quantityMultiplier } = match;
    qtyByProductId.set(productId, (qtyByProductId.get(productId) ?? 0) + qty * quantityMultiplier);
  }
  return qtyByProductId;
}

/** An item is left unchanged when it has no product, or when the connection's location never stocked that product. */
export async function getStockChanges(
  db: Database,
  { id, fulfillmentLocationId: locationId }: ConnectionRow,
  { items, onHoldLines }: ShopStock,
): Promise<(StockChange & StockUpdate)[]> {
  const matches = await matchShopItems(db, id, items);
  const onHoldQtyByProductId = await sumOnHoldUnits(db, id, onHoldLines, matches);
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
    const match = matches.get(item.variationId ?? item.productId);
    const level = match && levelsByProductId.get(match.productId);
    if (!level) return [];
    const unreservedQty = Number(level.newOrderQty) + (onHoldQtyByProductId.get(level.productId) ?? 0);
    const qty = getSellableQty(getAvailableQty(level), unreservedQty, match.quantityMultiplier);
    const { productId, variationId, sourceSku: sku, name, stockQty: shopQty } = item;
    return qty === shopQty ? [] : { productId, variationId, sku, name, shopQty, qty };
  });
}

/** Returns the problem of the items that the shop refused. */
async function sendStock(context: ServerContext, connection: ConnectionRow): Promise<ImportProblem | null> {
  const shopStock = await fetchShopStock(context, connection);
  if ((await getStockChanges(context.db, connection, shopStock)).length === 0) return null;

  // The shop has already deducted the orders that arrived since the last fetch; sending stock would undo that.
  const { errors } = await fetchOrders({ ...context, actor: null }, [connection]);
  const fetchError = errors.find((error) => error.code !== 'unusable_order');
  if (fetchError) return fetchError;

  const { failures } = await createShopClient(context, connection).updateStock(
    await getStockChanges(context.db, connection, shopStock),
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
