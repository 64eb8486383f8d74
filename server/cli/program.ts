import { DrizzleQueryError } from 'drizzle-orm';
import type { Pool } from 'pg';

import { databaseConfigSchema, readConfig } from '@/server/config';
import { createPool } from '@/server/db/pool';
import { convertToProblem } from '@/server/http/errorMapping';
import { createLogger } from '@/server/logger';

function describeError(error: unknown): string {
  const problem = convertToProblem(error);
  if (problem.status < 500) return problem.detail;
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point. A failure prints its cause without a stack trace and exits with code 1. */
export async function runProgram(runMain: () => Promise<void>): Promise<void> {
  try {
    await runMain();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}

/** Runs a command on the database at `DATABASE_URL`. */
export function runDatabaseProgram(runMain: (pool: Pool) => Promise<void>): Promise<void> {
  return runProgram(async () => {
    const pool = createPool(readConfig(databaseConfigSchema), createLogger('warn'));
    await runMain(pool);
    await pool.end();
  });
}
