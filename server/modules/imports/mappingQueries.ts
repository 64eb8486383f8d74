import { eq } from 'drizzle-orm';

import type { ListQuery, Page } from '@/domain/api/pagination';
import type { SkuMapping } from '@/domain/imports/skuMapping';
import type { Database } from '@/server/db/pool';
import { searchPage } from '@/server/db/search';
import { matchIndexedText } from '@/server/db/textSearch';
import { selectPage } from '@/server/http/pagination';
import { products } from '@/server/modules/inventory/tables';

import { connections, mappingSearchText, skuMappings } from './tables';

export const productReferenceColumns = { id: products.id, sku: products.sku, name: products.name };

export function listSkuMappings(db: Database, query: ListQuery): Promise<Page<SkuMapping>> {
  const { id, connectionId, sourceSku, sourceTitle, quantityMultiplier, createdAt } = skuMappings;
  return selectPage(query, { columns: { createdAt, id }, direction: 'desc' }, (page) =>
    searchPage(db, page, {
      ...matchIndexedText(mappingSearchText, query.search),
      scanFactors: [10],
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
