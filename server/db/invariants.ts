import { sql, type SQL } from 'drizzle-orm';

import type { Database } from './pool';

const MAX_EXAMPLE_COUNT = 10;

export interface Invariant {
  description: string;
  /** Selects a `record` column that identifies each record which violates the invariant. */
  violationQuery: SQL;
}

interface InvariantResult {
  description: string;
  /** The first records that violate the invariant; empty when it holds. */
  records: string[];
}

/** Checks each invariant in a single statement, so it is safe on a database that is in use. */
export async function verifyInvariants(
  db: Database,
  invariants: readonly Invariant[],
): Promise<InvariantResult[]> {
  const results: InvariantResult[] = [];
  for (const { description, violationQuery } of invariants) {
    const { rows } = await db.execute<{ record: string }>(sql`
      with violations as materialized (${violationQuery})
      select record::text from violations limit ${MAX_EXAMPLE_COUNT}`);
    results.push({ description, records: rows.map((row) => row.record) });
  }
  return results;
}
