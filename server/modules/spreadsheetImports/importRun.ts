import type { Transaction } from '@/server/db/transaction';
import { normalizeName } from '@/server/integrations/tables/header';

import type { ImportReport } from './report';

export interface NamedRecord {
  id: string;
  name: string;
}

/** The state that the batches of one import share. */
export interface ImportRun {
  report: ImportReport;
  /** Returns the locations with this name or id; for null, the import's default location. */
  findLocations: (nameOrId: string | null) => NamedRecord[];
  /** The stored records that earlier rows matched. */
  matchedIds: Set<string>;
  /** The numeric SKUs that the file lists with leading zeros. */
  paddedSkus: ReadonlySet<string>;
}

/** Writes what a planner reported. A dry run does not call it. */
export type BatchWriter = () => Promise<void>;

/** Compares records with the stored data and reports their outcomes, without writing. */
export type BatchPlanner<Item> = (tx: Transaction, records: Item[], run: ImportRun) => Promise<BatchWriter>;

export function filterByName(records: readonly NamedRecord[], nameOrId: string | null): NamedRecord[] {
  const expectedName = nameOrId && normalizeName(nameOrId);
  return records.filter(({ id, name }) => id === nameOrId || normalizeName(name) === expectedName);
}

export function resolveLocation(
  run: ImportRun,
  record: { row: number; location: string | null },
): NamedRecord {
  const [location, otherLocation] = run.findLocations(record.location);
  if (otherLocation) throw run.report.createError(record, 'location', 'ambiguous_reference');
  if (location) return location;
  throw run.report.createError(record, 'location', record.location ? 'unknown_location' : 'missing_value');
}
