import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { groupBy, orderBy as sortItems, uniq } from 'es-toolkit';

import {
  getSourceItemKey,
  MAX_MAPPING_COUNT,
  newProductSchema,
  type UnmappedItem,
  type UnmappedItemQuery,
  type UnmappedItems,
} from '@/domain/imports/skuMapping';
import { matchAny, matchFilter } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { getCompany } from '@/server/modules/company/queries';
import { matchScannedProducts } from '@/server/modules/inventory/queries';
import { products } from '@/server/modules/inventory/tables';
import { orders } from '@/server/modules/orders/tables';

import { productReferenceColumns } from './mappingQueries';
import { matchProducts } from './productMatching';
import { getItemHash } from './sourceContent';
import { connections, sourceOrders } from './tables';
import { getWaitingItems, type WaitingItem } from './waitingOrders';

/** Shortens a title to the length of a product name, without dividing a surrogate pair. */
export function convertTitleToName(title: string): string {
  return title
    .replace(/\s+/g, ' ')
    .slice(0, 200)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

/** Returns the unmatched items that an edit at the source would add to a confirmed order. */
async function getPendingItems(db: Database, orderId: string | undefined): Promise<WaitingItem[]> {
  const rows = await db
    .select({
      connectionId: sourceOrders.connectionId,
      content: sourceOrders.pendingContent,
      id: orders.id,
      currency: orders.currency,
    })
    .from(sourceOrders)
    .innerJoin(orders, eq(orders.id, sourceOrders.orderId))
    .where(
      and(
        isNotNull(sourceOrders.pendingContent),
        eq(orders.status, 'confirmed'),
        matchFilter(orders.id, orderId),
      ),
    );
  const items = rows.flatMap(({ content, id, ...row }) =>
    (content?.lines ?? []).map((line) => ({
      ...row,
      ...line,
      orderIds: [id],
      unitPrice: line.unitPrice ?? '0.00',
    })),
  );
  const unmatchedItems: WaitingItem[] = [];
  for (const [connectionId, group] of Object.entries(groupBy(items, (item) => item.connectionId))) {
    const matches = await matchProducts(db, connectionId, group);
    unmatchedItems.push(...group.filter((item) => !matches.has(getSourceItemKey(item))));
  }
  return unmatchedItems;
}

function mergeEqualItems(items: readonly WaitingItem[]): WaitingItem[] {
  return Object.values(groupBy(items, (item) => item.connectionId + getSourceItemKey(item))).flatMap(
    (group) =>
      group
        .slice(0, 1)
        .map((item) => ({ ...item, orderIds: uniq(group.flatMap(({ orderIds }) => orderIds)) })),
  );
}

async function describeItems(db: Database, items: readonly WaitingItem[]): Promise<UnmappedItem[]> {
  if (items.length === 0) return [];
  const names = items.map((item) => convertTitleToName(item.sourceTitle));
  const [company, connectionRows, codeMatches, nameMatches] = await Promise.all([
    getCompany(db),
    db.select({ id: connections.id, name: connections.name }).from(connections),
    matchScannedProducts(
      db,
      items.map((item) => ({ text: item.sourceSku ?? '' })),
    ),
    db
      .select(productReferenceColumns)
      .from(products)
      .where(and(matchAny(products.name, names), isNull(products.archivedAt))),
  ]);
  return items.map((item, itemIndex) => {
    const { connectionId, sourceSku, sourceTitle } = item;
    const itemHash = getItemHash(item);
    const name = convertTitleToName(sourceTitle);
    const codeOwner = codeMatches[itemIndex]?.product;
    const product =
      codeOwner?.archivedAt === null ? codeOwner : nameMatches.find((match) => match.name === name);
    const availableSku = codeOwner ? undefined : newProductSchema.shape.sku.safeParse(sourceSku).data;
    return {
      id: `${connectionId}:${itemHash}`,
      connectionId,
      connectionName: connectionRows.find(({ id }) => id === connectionId)?.name ?? '',
      sourceSku,
      sourceTitle,
      orderCount: item.orderIds.length,
      suggestedProduct: product ? { id: product.id, sku: product.sku, name: product.name } : null,
      proposedProduct: {
        sku: availableSku ?? `ITEM-${itemHash.slice(0, 10).toUpperCase()}`,
        name,
        unitPrice: item.currency === company.currency ? item.unitPrice : '0.00',
      },
    };
  });
}

export async function getUnmappedItems(
  db: Database,
  { orderId, search = '' }: UnmappedItemQuery,
): Promise<UnmappedItems> {
  const itemLists = await Promise.all([
    getWaitingItems(db, matchFilter(orders.id, orderId)),
    getPendingItems(db, orderId),
  ]);
  const words = search.toLowerCase().split(/\s+/);
  const items = mergeEqualItems(itemLists.flat()).filter(({ sourceSku, sourceTitle }) =>
    words.every((word) => `${sourceSku ?? ''} ${sourceTitle}`.toLowerCase().includes(word)),
  );
  const sortedItems = sortItems(items, [(item) => item.orderIds.length, 'sourceTitle'], ['desc', 'asc']);
  return {
    items: await describeItems(db, sortedItems.slice(0, MAX_MAPPING_COUNT)),
    totalCount: items.length,
  };
}
