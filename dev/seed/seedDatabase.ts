import type { ServerContext } from '@/server/context';
import { users } from '@/server/modules/users/tables';

import { seedCompany } from './company';
import { loadSeedContext, type SeedStandIns } from './seedContext';
import { dailySteps, initialSteps } from './steps';

/** The `dev` schema marks a database that the seed created. No other database is ever seeded or reset. */
async function isSeededDatabase({ pool }: ServerContext): Promise<boolean> {
  const { rowCount } = await pool.query(`select from pg_namespace where nspname = 'dev'`);
  return rowCount === 1;
}

/** Seeds an empty database, and adds the day's work to a seeded one. */
export async function seedDatabase(context: ServerContext, standIns: SeedStandIns): Promise<void> {
  const isEmpty = (await context.db.$count(users)) === 0;
  if (isEmpty) {
    await context.pool.query(`
      create schema if not exists dev;
      create table if not exists dev.seeded_dates (date date primary key)`);
    await seedCompany(context);
  } else if (!(await isSeededDatabase(context))) {
    return;
  }

  const seed = await loadSeedContext(context, standIns);
  const { rowCount } = await context.pool.query(
    'insert into dev.seeded_dates values ($1) on conflict do nothing',
    [seed.today],
  );
  for (const runStep of [...(isEmpty ? initialSteps : []), ...(rowCount === 1 ? dailySteps : [])])
    await runStep(seed);
}

export async function resetDatabase(context: ServerContext, standIns: SeedStandIns): Promise<void> {
  if (!(await isSeededDatabase(context)))
    throw new Error('DATABASE_URL names a database that the seed did not create');
  const { rows } = await context.pool.query<{ statement: string }>(`
    select 'truncate ' || string_agg(format('%I.%I', schemaname, tablename), ', ') as statement
    from pg_tables where schemaname in ('public', 'dev')
    union all select format('alter sequence %I restart', sequencename) from pg_sequences where schemaname = 'public'
    union all select 'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'`);
  await context.pool.query(rows.map((row) => row.statement).join(';'));
  await seedDatabase(context, standIns);
}
