import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import type { Page } from '@/domain/api/pagination';
import type { StocktakeListQuery } from '@/domain/stocktakes/requests';
import type { Stocktake } from '@/domain/stocktakes/schemas';
import { matchFilter, matchSearchTerm } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage, type PageClauses } from '@/server/http/pagination';
import { requireRecord } from '@/server/http/problems';
import { locations } from '@/server/modules/locations/tables';
import { users } from '@/server/modules/users/tables';

import { stocktakes } from './tables';

const closingUsers = alias(users, 'closing_users');

function selectStocktakes(
  db: Database,
  condition: SQL | undefined,
  { orderBy, limit }: Pick<PageClauses, 'orderBy' | 'limit'>,
): Promise<Stocktake[]> {
  return db
    .select({
      ...omit(getTableColumns(stocktakes), ['documentId', 'createdBy', 'closedBy', 'searchText']),
      locationName: locations.name,
      createdByName: users.name,
      closedByName: closingUsers.name,
    })
    .from(stocktakes)
    .innerJoin(locations, eq(locations.id, stocktakes.locationId))
    .innerJoin(users, eq(users.id, stocktakes.createdBy))
    .leftJoin(closingUsers, eq(closingUsers.id, stocktakes.closedBy))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export function listStocktakes(db: Database, query: StocktakeListQuery): Promise<Page<Stocktake>> {
  const { createdAt, id } = stocktakes;
  return selectPage(query, { columns: { createdAt, id }, direction: 'desc' }, (page) => {
    const condition = and(
      page.cursorCondition,
      matchFilter(stocktakes.status, query.status),
      matchFilter(stocktakes.locationId, query.locationId),
      matchSearchTerm(stocktakes.searchText, query.search),
    );
    return selectStocktakes(db, condition, page);
  });
}

export async function getStocktake(db: Database, id: string): Promise<Stocktake> {
  const [stocktake] = await selectStocktakes(db, eq(stocktakes.id, id), { orderBy: [], limit: 1 });
  return requireRecord(stocktake, 'stocktake', id);
}
