import { eq } from 'drizzle-orm';

import type { Credentials, Session } from '@/domain/auth/schemas';
import type { User } from '@/domain/users/schemas';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/pool';
import { runTransaction } from '@/server/db/transaction';
import { ProblemError } from '@/server/http/problems';
import { userColumns } from '@/server/modules/users/queries';
import { users } from '@/server/modules/users/tables';

import { verifyPassword } from './passwords';
import { createSession } from './sessions';
import { throttleSignIn } from './throttle';

async function verifyCredentials(db: Database, { username, password }: Credentials): Promise<User> {
  const [account] = await db
    .select({ user: userColumns, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.username, username));
  const isPasswordCorrect = await verifyPassword(password, account?.passwordHash);
  if (account && isPasswordCorrect) return account.user;
  throw new ProblemError({ code: 'invalid_credentials', detail: 'username or password is incorrect' });
}

export async function signIn(
  context: ServerContext,
  credentials: Credentials,
  clientAddress: string,
): Promise<Session> {
  const user = await throttleSignIn(context.pool, { username: credentials.username, clientAddress }, () =>
    verifyCredentials(context.db, credentials),
  );
  if (!user.active)
    throw new ProblemError({ code: 'account_disabled', detail: `user ${user.id} is deactivated` });
  const token = await runTransaction(context, { actor: user }, (tx) => createSession(tx, user.id));
  return { token, user };
}
