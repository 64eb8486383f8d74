import { mapValues, pick } from 'es-toolkit';
import pg from 'pg';

import { createTestCompany } from './company';
import type { ApiTarget } from './httpClient';

/**
 * Sets up the test company in `databaseUrl`, which `target` serves. Once that server has stopped, tests copy
 * the database, which costs a fraction of migrating one and hashing its users' passwords.
 */
export async function createCompanyTemplate(target: ApiTarget, databaseUrl: string) {
  const pool = new pg.Pool({ connectionString: databaseUrl });
  const company = await createTestCompany(target, pool).finally(() => pool.end());
  const clients = pick(company, ['manager', 'warehouse', 'driver', 'office']);
  const sessions = mapValues(clients, ({ token, user }) => ({ token, user }));
  return { databaseUrl, location: company.location, sessions };
}

export type CompanyTemplate = Awaited<ReturnType<typeof createCompanyTemplate>>;
