import type { Endpoint } from '@/domain/api/endpoint';
import { accountEndpoints } from '@/domain/auth/accountEndpoints';
import { authEndpoints } from '@/domain/auth/endpoints';
import { hasPermission, type Permission } from '@/domain/auth/permissions';
import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { authenticateToken, type ActiveSession } from '@/server/modules/auth/sessions';

import { ProblemError } from './problems';

/** All that a user may call while their password is temporary or a required authenticator is missing. */
const ACCOUNT_SETUP_ENDPOINTS = new Set<Endpoint>([
  authEndpoints.signOut,
  accountEndpoints.getAccountSecurity,
  accountEndpoints.changePassword,
  accountEndpoints.startEnrollment,
  accountEndpoints.confirmEnrollment,
]);

export function assertPermission({ role }: User, permission: Permission): void {
  if (hasPermission(role, permission)) return;
  throw new ProblemError({
    code: 'permission_denied',
    detail: `role ${role} lacks permission ${permission}`,
  });
}

/** Returns the session that may call `endpoint`, or null if the endpoint is public. */
export async function authorizeRequest(
  db: Database,
  endpoint: Endpoint,
  authorizationHeader: string | undefined,
): Promise<ActiveSession | null> {
  if (endpoint.permission === 'public') return null;
  const [, token] = /^Bearer (\S+)$/i.exec(authorizationHeader ?? '') ?? [];
  if (!token)
    throw new ProblemError({ code: 'unauthenticated', detail: 'Authorization has no bearer token' });
  const session = await authenticateToken(db, token, {
    isAccountSetup: ACCOUNT_SETUP_ENDPOINTS.has(endpoint),
  });
  assertPermission(session.user, endpoint.permission);
  return session;
}
