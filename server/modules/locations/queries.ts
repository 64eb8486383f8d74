import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { ListQuery, Page } from '@/domain/api/pagination';
import type { Location } from '@/domain/locations/schemas';
import { matchSearchTerm, normalizeText } from '@/server/db/conditions';
import type { Database } from '@/server/db/pool';
import { selectPage } from '@/server/http/pagination';
import { createUnknownReferenceError } from '@/server/http/problems';

import { locations } from './tables';

export const locationColumns = omit(getTableColumns(locations), ['ordinal']);

export function listLocations(db: Database, query: ListQuery): Promise<Page<Location>> {
  return selectPage(
    query,
    { columns: { name: locations.name, id: locations.id }, direction: 'asc' },
    (page) =>
      db
        .select(locationColumns)
        .from(locations)
        .where(and(page.cursorCondition, matchSearchTerm(normalizeText(locations.name), query.search)))
        .orderBy(...page.orderBy)
        .limit(page.limit),
  );
}

export async function getLocation(db: Database, locationId: string): Promise<Location> {
  const [location] = await db.select(locationColumns).from(locations).where(eq(locations.id, locationId));
  if (!location) throw createUnknownReferenceError('locationId', locationId);
  return location;
}
