import { sql } from 'drizzle-orm';
import { asyncNoop, Mutex } from 'es-toolkit';

import type { Company } from '@/domain/company/schemas';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { getCompany } from '@/server/modules/company/queries';

import { reportChanges, reportState } from '../tables';
import { deliverySummary, dispatchSummary, orderSummary } from './dailySummaries';
import { purchaseSummary } from './purchaseFills';
import { stockSummary } from './stockHistories';

const summaries = [orderSummary, dispatchSummary, deliverySummary, stockSummary, purchaseSummary];

/** Queues callers before they take a connection, so that a long rebuild cannot exhaust the pool. */
const connectionMutex = new Mutex();

async function rebuildSummaries({ db, runAfterCommit }: Transaction, timeZone: string): Promise<void> {
  await db.delete(reportChanges);
  for (const { table, allRows } of summaries) {
    await db.delete(table);
    await db.execute(sql`insert into ${table} ${allRows}`);
    await db.execute(sql`analyze ${table}`);
    // Otherwise the next report would prune the deleted rows and rewrite every page.
    runAfterCommit(async (context) => void (await context.db.execute(sql`vacuum ${table}`)));
  }
  await db
    .insert(reportState)
    .values({ timeZone })
    .onConflictDoUpdate({ target: reportState.isSingleton, set: { timeZone } });
}

async function refreshSummaries(tx: Transaction, timeZone: string): Promise<void> {
  const { db } = tx;
  const [state] = await db.select().from(reportState);
  if (state?.timeZone !== timeZone) return rebuildSummaries(tx, timeZone);
  for (const summary of summaries) await summary.applyChanges(db);
}

/**
 * Refreshes the summaries and calls `readData` on the same snapshot, in which they agree exactly with
 * their source tables. The transaction's time zone is the company's.
 */
export async function runWithSummaries<Result>(
  context: ServerContext,
  readData: (db: Database, company: Company) => Promise<Result>,
): Promise<Result> {
  await connectionMutex.acquire();
  try {
    return await runTransaction(context, { actor: null }, async (tx) => {
      const { db } = tx;
      // With the default `random_page_cost`, one location's histories are found by reading those of all.
      // `lock table` takes no snapshot, so the snapshot includes what the previous holder committed.
      await db.execute(sql`
        set transaction isolation level repeatable read;
        set local work_mem = '64MB';
        set local random_page_cost = 1.1;
        set local lock_timeout = 0;
        lock table report_state in exclusive mode`);
      const company = await getCompany(db);
      await db.execute(sql`select set_config('timezone', ${company.timeZone}, true)`);
      await refreshSummaries(tx, company.timeZone);
      return readData(db, company);
    });
  } finally {
    connectionMutex.release();
  }
}

/** Returns at once during another refresh, so that waiting calls cannot occupy every job worker. */
export async function refreshIdleSummaries(context: ServerContext): Promise<void> {
  if (!connectionMutex.isLocked) await runWithSummaries(context, asyncNoop);
}
