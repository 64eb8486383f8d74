import { and, eq } from 'drizzle-orm';

import type { Endpoint } from '@/domain/api/endpoint';
import { idSchema } from '@/domain/common/schemas';
import { ON_BEHALF_OF_HEADER } from '@/domain/sync/headers';
import { queueableEndpoints } from '@/domain/sync/queueableEndpoints';
import type { User } from '@/domain/users/schemas';
import type { Database } from '@/server/db/pool';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { assertPermission } from './authorization';
import { ProblemError } from './problems';
import { getSession, type RouteRequest } from './route';

/** Returns the session's user, or the deactivated user whose queued command a manager is sending. */
export async function getCommandActor(
  db: Database,
  endpoint: Endpoint,
  request: RouteRequest,
): Promise<User> {
  const { user } = getSession(request);
  if (request.onBehalfOfUserId === undefined) return user;
  assertPermission(user, 'commands.apply');

  const authorId = idSchema.safeParse(request.onBehalfOfUserId).data;
  if (authorId && request.idempotency && queueableEndpoints.includes(endpoint)) {
    const [author] = await db
      .select(userColumns)
      .from(users)
      .where(and(eq(users.id, authorId), eq(users.active, false)));
    if (author) {
      if (endpoint.permission !== 'public') assertPermission(author, endpoint.permission);
      return author;
    }
  }
  throw new ProblemError({
    code: 'permission_denied',
    detail: `${ON_BEHALF_OF_HEADER} requires a deactivated user's id, an Idempotency-Key and a queueable command`,
  });
}
