import { sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';

import { defineBatchedOperation } from '@/server/db/batching';
import { selectJsonObject } from '@/server/db/json';
import { createArrayPlaceholder, defineSqlStatement } from '@/server/db/statements';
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

// As a join, it would be planned as a scan of all sessions and users.
const selectSessions = defineSqlStatement<{ hash: string; session: StoredSession | null }>(
  'select_sessions',
  sql`
    select hash, (
      select ${sessionObject} from ${sessions} join ${users} on ${users.id} = ${sessions.userId}
      where ${sessions.tokenHash} = hash and not ${isSessionExpired}
    ) as session
    from unnest(${createArrayPlaceholder('tokenHashes', 'text')}) as hash`,
);

/** Returns the unexpired session of a token's hash. */
export const findSession = defineBatchedOperation(async (db, tokenHashes: readonly string[]) => {
  const rows = await selectSessions(db, { tokenHashes: uniq(tokenHashes) });
  const rowsByHash = keyBy(rows, (row) => row.hash);
  return tokenHashes.map((hash) => rowsByHash[hash]?.session ?? undefined);
});
