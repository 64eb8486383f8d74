import { eq, or, sql } from 'drizzle-orm';

import type { ListQuery, Page } from '@/domain/api/pagination';
import type { SkuMapping } from '@/domain/imports/skuMapping';
import { matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { joinIndexLookups, NO_SEARCH, searchPage, type SearchConditions } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';
import { products } from '@/server/modules/inventory/tables';

import { connections, skuMappings } from './tables';

export const productReferenceColumns = { id: products.id, sku: products.sku, name: products.name };

/** Each word can match the mapping or its product, so some word matches the mapping or all match the product. */
function matchMappingSearch(searchTerm: string | undefined): SearchConditions {
  if (!searchTerm) return NO_SEARCH;
  const combinedText = sql`${skuMappings.searchText} || ' ' || ${products.searchText}`;
  const rowCondition = sql`(select ${matchSearchTerm(combinedText, searchTerm)} from products where id = product_id)`;
  const wordConditions = searchTerm.split(/\s+/).map((word) => matchSearchTerm(skuMappings.searchText, word));
  const productCondition = joinIndexLookups(matchIndexedText(products.searchText, searchTerm));
  return {
    indexLookups: [
      { condition: sql`${or(...wordConditions)} and ${rowCondition}` },
      { condition: sql`product_id in (select id from products where ${productCondition})` },
    ],
    rowCondition,
  };
}

export function listSkuMappings(db: Database, query: ListQuery): Promise<Page<SkuMapping>> {
  const { id, connectionId, sourceSku, sourceTitle, quantityMultiplier, createdAt } = skuMappings;
  return selectPage(query, { columns: { createdAt, id }, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      ...matchMappingSearch(query.search),
      scanFactors: [10, 30],
      idColumn: id,
      filterCondition: page.cursorCondition,
      selectRows: (condition) =>
        db
          .select({
            id,
            connectionId,
            connectionName: connections.name,
            sourceSku,
            sourceTitle,
            product: productReferenceColumns,
            quantityMultiplier,
            createdAt,
          })
          .from(skuMappings)
          .innerJoin(connections, eq(connections.id, connectionId))
          .innerJoin(products, eq(products.id, skuMappings.productId))
          .where(condition)
          .orderBy(...page.orderBy)
          .limit(page.limit),
    }),
  );
}
