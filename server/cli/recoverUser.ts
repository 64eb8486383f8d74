import { parseArgs } from 'node:util';

import { eq } from 'drizzle-orm';

import type { ChangeEvent } from '@/domain/api/changeEvents';
import { createUserSchema } from '@/domain/users/schemas';
import { createDatabase } from '@/server/db/pool';
import { createChangePublisher } from '@/server/events/changePublisher';
import { requireRecord } from '@/server/http/problems';
import { parseInput } from '@/server/http/requestInput';
import { createLogger } from '@/server/logger';
import type { AuditedTransaction } from '@/server/modules/audit/service';
import { removeAuthenticator } from '@/server/modules/auth/authenticators';
import { findAccount } from '@/server/modules/auth/queries';
import { updateUser } from '@/server/modules/users/service';
import { users } from '@/server/modules/users/tables';

import { readOrGeneratePassword } from './passwordInput';
import { runDatabaseProgram } from './program';

const argumentsSchema = createUserSchema.pick({ username: true, password: true }).partial({ password: true });

await runDatabaseProgram(async (pool) => {
  const { values } = parseArgs({
    options: {
      username: { type: 'string' },
      'reset-password': { type: 'boolean' },
      'password-stdin': { type: 'boolean' },
      'reset-code': { type: 'boolean' },
    },
  });
  const isPasswordReset = values['reset-password'] ?? values['password-stdin'];
  if (!isPasswordReset && !values['reset-code'])
    throw new Error('expected --reset-password, --password-stdin or --reset-code');
  const password = isPasswordReset ? await readOrGeneratePassword(values['password-stdin']) : undefined;
  const { username } = parseInput(argumentsSchema, { ...values, password }, 'arguments');

  const changes: ChangeEvent[] = [];
  await createDatabase(pool).transaction(async (db) => {
    const tx: AuditedTransaction = {
      db,
      actor: null,
      recordChange: (entityType, id) => changes.push({ entityType, id }),
    };
    const { user } = requireRecord(await findAccount(db, eq(users.username, username)), 'user', username);
    if (password !== undefined)
      await updateUser(tx, user.id, { password, isPasswordTemporary: !values['password-stdin'] });
    if (values['reset-code']) await removeAuthenticator(tx, user);
  });
  const publisher = createChangePublisher(pool, createLogger('warn'));
  publisher.publishChanges(changes);
  await publisher.flushChanges();

  if (values['reset-code']) console.log(`Removed the sign-in code of ${username}.`);
  if (isPasswordReset) console.log(`Reset the password of ${username}.`);
  if (isPasswordReset && !values['password-stdin']) console.log(`Password: ${password}`);
});
