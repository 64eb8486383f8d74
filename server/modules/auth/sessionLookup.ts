import DataLoader from 'dataloader';
import { and, eq, not, sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';

import { selectJsonObject } from '@/server/db/json';
import type { Database } from '@/server/db/pool';
import { createArrayPlaceholder, defineStatement } from '@/server/db/statements';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { sessions } from './tables';

export const isSessionExpired = sql`(
  ${sessions.lastUsedAt} < now() - interval '7 days' or ${sessions.createdAt} < now() - interval '30 days'
)`;

const sessionObject = selectJsonObject({
  id: sessions.id,
  isRenewalDue: sql<boolean>`${sessions.lastUsedAt} < now() - interval '10 minutes'`,
  isEnrollmentRequired: sql<boolean>`exists (select from company_settings where is_code_required)
    and not exists (select from authenticators where user_id = ${users.id} and is_confirmed)`,
  passwordExpiresAt: users.passwordExpiresAt,
  user: selectJsonObject(userColumns),
});
export type StoredSession = (typeof sessionObject)['_']['type'];

const prepareSessionLookup = defineStatement('select_sessions', (db) =>
  db
    .select({ tokenHash: sessions.tokenHash, session: sessionObject })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${createArrayPlaceholder('tokenHashes', 'text')})`,
        not(isSessionExpired),
      ),
    ),
);

const loadersByDatabase = new WeakMap<Database, DataLoader<string, StoredSession | undefined>>();

/**
 * Returns the unexpired session of `tokenHash`. The requests of one event loop iteration share a query.
 * It starts after all of them arrived and nothing is cached, so no result is stale.
 */
export function findSession(db: Database, tokenHash: string): Promise<StoredSession | undefined> {
  async function selectSessions(tokenHashes: readonly string[]): Promise<(StoredSession | undefined)[]> {
    const rows = await prepareSessionLookup(db).execute({ tokenHashes: uniq(tokenHashes) });
    const rowsByHash = keyBy(rows, (row) => row.tokenHash);
    return tokenHashes.map((hash) => rowsByHash[hash]?.session);
  }

  const loader =
    loadersByDatabase.get(db) ??
    new DataLoader(selectSessions, { cache: false, batchScheduleFn: setImmediate });
  loadersByDatabase.set(db, loader);
  return loader.load(tokenHash);
}
