import type { Credentials } from '@/domain/auth/schemas';
import type { RequestContext } from '@/server/context';
import { createInputError } from '@/server/http/problems';

import { consumeCode, incorrectCodeError } from './authenticators';
import { verifyPassword } from './passwords';
import { getAccount } from './queries';
import { throttleFailures } from './throttle';

/** Checks the signed-in user's `password` and, if the endpoint takes one, `code`, which an enrolled user must fill. */
export async function reauthenticateUser(
  context: RequestContext,
  { password, code }: Pick<Credentials, 'password' | 'code'>,
): Promise<void> {
  const { db, pool, actor, sessionId } = context;
  const account = await getAccount(db, actor.id);
  const isPasswordCorrect = await throttleFailures(
    pool,
    [{ limit: 'source', key: ['password', sessionId] }],
    () => verifyPassword(password, account.passwordHash),
  );
  if (!isPasswordCorrect)
    throw createInputError([
      { field: 'password', code: 'incorrect_password', detail: 'is not the current password' },
    ]);
  if (code === undefined || (code === '' && !account.authenticator)) return;
  const isCodeCorrect = await throttleFailures(pool, [{ limit: 'accountCode', key: [sessionId] }], () =>
    consumeCode(context, account, code),
  );
  if (!isCodeCorrect) throw createInputError([incorrectCodeError]);
}
